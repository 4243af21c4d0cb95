import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupFlow } from '../../hooks/transfer/useBackup';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { BackupCountStrip } from './BackupCountStrip';
import { TaskProgress } from './TaskProgress';
import { TransferFailure } from './TransferFailure';

export function BackupSheet({ flow }: { flow: BackupFlow }): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Sheet isOpen={flow.isOpen} title={t('backup.title')} onClose={flow.closeBackup}>
      <BackupStep {...flow} />
    </Sheet>
  );
}

function BackupStep({
  task,
  startBackup,
  shareBackup,
  confirmSaved,
  closeBackup,
}: BackupFlow): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const { status, result: document } = task;
  if (status === 'failed') {
    return (
      <TransferFailure
        error={task.error}
        fallbackCode="exportFailed"
        action={{ label: t('common:retry'), onPress: startBackup }}
      />
    );
  }
  if (status === 'running' || !document) {
    return (
      <>
        <TaskProgress label={t('backup.progress')} fraction={task.fraction} />
        <Button variant="secondary" label={t('common:cancel')} onPress={closeBackup} />
      </>
    );
  }

  const { counts, missingPhotoCount } = document.summary;
  return (
    <>
      <BackupCountStrip counts={counts} />
      {missingPhotoCount > 0 && (
        <Notice
          tone="trophy"
          icon="image-off-outline"
          message={t('backup.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <Column gap="xs">
        <Text variant="bodyStrong">{t('backup.question')}</Text>
        <Text color="textMuted">{t('backup.advice')}</Text>
      </Column>
      <Column gap="sm">
        <Button icon="check" label={t('backup.confirm')} onPress={confirmSaved} />
        <Button
          variant="secondary"
          icon="export-variant"
          label={t('backup.shareAgain')}
          onPress={() => shareBackup(document)}
        />
      </Column>
    </>
  );
}
