import { useTranslation } from 'react-i18next';

import type { ExportedDocument } from '../../services/documents';
import type { ReportProgress } from '../../services/transfer/progress';
import { useToast } from '../useToast';
import { useTask } from './useTask';

export interface Export {
  isRunning: boolean;
  fraction: number;
  startExport(): void;
}

/** Writes a file and opens the share sheet with it. writeDocument returns null to share nothing. */
export function useExport(
  writeDocument: (reportProgress: ReportProgress) => Promise<ExportedDocument<unknown> | null>,
): Export {
  const { t } = useTranslation('transfer');
  const showToast = useToast();
  const task = useTask<void>();
  const isRunning = task.status === 'running';

  async function startExport(): Promise<void> {
    if (isRunning) return;
    const { status } = await task.run(async (reportProgress) => {
      const document = await writeDocument(reportProgress);
      await reportProgress(1);
      await document?.openShareSheet();
    });
    if (status === 'failed') showToast({ message: t('exportFailed') });
  }

  return { isRunning, fraction: task.fraction, startExport };
}
