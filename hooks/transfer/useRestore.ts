import { useState } from 'react';

import { readBackup } from '../../services/transfer/readBackup';
import {
  planRestore,
  restoreBackup,
  type RestorePlan,
  type RestoreSummary,
} from '../../services/transfer/restoreBackup';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { useDocumentPicker } from './useDocumentPicker';
import { useTask, type TaskState } from './useTask';

export interface RestorePlans {
  withoutDeleted: RestorePlan;
  withDeleted: RestorePlan;
}

export interface RestoreFlow {
  isOpen: boolean;
  readTask: TaskState<RestorePlans>;
  writeTask: TaskState<RestoreSummary>;
  pickBackup(): void;
  confirmRestore(plan: RestorePlan): void;
  closeRestore(): void;
}

export function useRestore(): RestoreFlow {
  const { photoFiles, haptics } = useServices();
  const target = { log: useStores(), photoFiles };
  const pickDocument = useDocumentPicker();
  const [isOpen, setIsOpen] = useState(false);
  const readTask = useTask<RestorePlans>();
  const writeTask = useTask<RestoreSummary>();

  async function pickBackup(): Promise<void> {
    const document = await pickDocument();
    if (!document) return;
    writeTask.reset();
    setIsOpen(true);
    await readTask.run(async (reportProgress, signal) => {
      // Photos are read only after the angler confirms, so the file stays open until the sheet closes.
      const reader = await document.openReader();
      if (signal.aborted) reader.close();
      else signal.addEventListener('abort', () => reader.close());

      const backup = await readBackup(reader, reportProgress);
      const time = Date.now();
      return {
        withoutDeleted: await planRestore(target, backup, { includesDeleted: false, time }),
        withDeleted: await planRestore(target, backup, { includesDeleted: true, time }),
      };
    });
  }

  async function confirmRestore(plan: RestorePlan): Promise<void> {
    const { status } = await writeTask.run((reportProgress) =>
      restoreBackup(target, plan, reportProgress),
    );
    if (status === 'done') haptics.playSuccess();
  }

  function closeRestore(): void {
    setIsOpen(false);
    writeTask.cancel();
    readTask.cancel();
  }

  return { isOpen, readTask, writeTask, pickBackup, confirmRestore, closeRestore };
}
