/** Reports a fraction from 0 to 1 between steps of a long task. Rejects if the task is cancelled. */
export type ReportProgress = (fraction: number) => Promise<void>;

const MAX_BLOCKING_MS = 80;

/** Returns a ReportProgress that yields the JavaScript thread, so that the screen stays responsive. */
export function createProgressReporter(
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): ReportProgress {
  let lastYieldTime = 0;
  return async (fraction) => {
    if (!signal.aborted && Date.now() - lastYieldTime >= MAX_BLOCKING_MS) {
      onProgress(fraction);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (signal.aborted) throw new Error('The task was cancelled');
  };
}
