import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreFlow } from '../../hooks/transfer/useRestore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { BackupCountStrip } from './BackupCountStrip';
import { RestoreReview } from './RestoreReview';
import { TaskProgress } from './TaskProgress';
import { TransferFailure } from './TransferFailure';

export function RestoreSheet({ flow }: { flow: RestoreFlow }): ReactElement {
  const { t } = useTranslation('transfer');
  return (
    <Sheet isOpen={flow.isOpen} title={t('data.restore')} onClose={flow.closeRestore}>
      <RestoreStep {...flow} />
    </Sheet>
  );
}

function RestoreStep({
  readTask,
  writeTask,
  pickBackup,
  confirmRestore,
  closeRestore,
}: RestoreFlow): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const isWriting = writeTask.status !== 'idle';
  const task = isWriting ? writeTask : readTask;

  if (task.status === 'failed') {
    const action = { label: t(isWriting ? 'common:retry' : 'chooseAnother'), onPress: pickBackup };
    return (
      <TransferFailure
        error={task.error}
        fallbackCode={isWriting ? 'restoreFailed' : 'readFailed'}
        action={action}
      />
    );
  }
  if (writeTask.result) {
    const { counts, damagedPhotoCount } = writeTask.result;
    return (
      <>
        <EmptyState
          icon="check-bold"
          title={t('restore.doneTitle')}
          message={t('restore.doneMessage')}
        />
        <BackupCountStrip counts={counts} />
        {damagedPhotoCount > 0 && (
          <Notice
            tone="trophy"
            icon="image-off-outline"
            message={t('restore.damagedPhotos', { count: damagedPhotoCount })}
          />
        )}
        <Button label={t('common:done')} onPress={closeRestore} />
      </>
    );
  }
  if (task.status === 'done' && readTask.result) {
    return (
      <RestoreReview plans={readTask.result} onConfirm={confirmRestore} onClose={closeRestore} />
    );
  }
  return (
    <>
      <TaskProgress
        label={t(isWriting ? 'restore.progress' : 'restore.reading')}
        fraction={task.fraction}
      />
      <Button variant="secondary" label={t('common:cancel')} onPress={closeRestore} />
    </>
  );
}
