import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExport } from '../../hooks/transfer/useExport';
import { useServices } from '../../hooks/useServices';
import { exportBackup, readLastOwnerId } from '../../services/transfer/exportDocuments';
import { Button } from '../ui/Button';

/** Shares a backup read straight from storage, for a screen that has no stores. */
export function RescueBackupButton(): ReactElement {
  const { t } = useTranslation('transfer');
  const { documents, storage, photoFiles } = useServices();
  const { isRunning, fraction, startExport } = useExport(async (reportProgress) => {
    const ownerId = await readLastOwnerId(storage);
    return exportBackup(
      documents,
      { storage, photoFiles, ownerId, time: Date.now() },
      reportProgress,
    );
  });
  const label = isRunning
    ? t('backup.rescueProgress', { percent: Math.round(fraction * 100) })
    : t('backup.rescue');
  return (
    <Button
      variant="secondary"
      icon="export-variant"
      label={label}
      isLoading={isRunning}
      onPress={startExport}
    />
  );
}
