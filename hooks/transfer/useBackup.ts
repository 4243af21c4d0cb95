import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportedDocument } from '../../services/documents';
import { reportError } from '../../services/reportError';
import { exportBackup } from '../../services/transfer/exportDocuments';
import type { BackupSummary } from '../../services/transfer/writeBackup';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';
import { useStores } from '../useStores';
import { useToast } from '../useToast';
import { useTask, type TaskState } from './useTask';

type BackupDocument = ExportedDocument<BackupSummary>;

export interface BackupFlow {
  savedAt: number | null;
  isOpen: boolean;
  task: TaskState<BackupDocument>;
  startBackup(): void;
  shareBackup(document: BackupDocument): void;
  /** Records the time. The share sheet does not report whether the file was saved, so the angler does. */
  confirmSaved(): void;
  closeBackup(): void;
}

export function useBackup(): BackupFlow {
  const { t } = useTranslation('transfer');
  const { documents, storage, photoFiles } = useServices();
  const { ownerId, lastBackup } = useStores();
  const { savedAt } = useStoredValue(lastBackup).value;
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const task = useTask<BackupDocument>();

  function shareBackup(document: BackupDocument): void {
    document.openShareSheet().catch((error: unknown) => {
      reportError(error);
      showToast({ message: t('shareFailed') });
    });
  }

  async function startBackup(): Promise<void> {
    setIsOpen(true);
    const source = { storage, photoFiles, ownerId, time: Date.now() };
    const { result } = await task.run((reportProgress) =>
      exportBackup(documents, source, reportProgress),
    );
    if (result) shareBackup(result);
  }

  function closeBackup(): void {
    setIsOpen(false);
    task.cancel();
  }

  function confirmSaved(): void {
    lastBackup.update({ savedAt: Date.now() }).catch(reportError);
    closeBackup();
  }

  return { savedAt, isOpen, task, startBackup, shareBackup, confirmSaved, closeBackup };
}
