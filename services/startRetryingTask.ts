import { calculateBackoffMs } from '../domain/backoff';
import type { NetworkMonitor } from './deviceTypes';
import { reportError } from './reportError';

export interface RetryingTask {
  /** Runs the task now, or once more after the current run. */
  requestRun(): void;
  stop(): void;
}

/**
 * Runs task now and on each reconnection, never while offline and never twice at once. A failed
 * run is repeated with exponential backoff. stop aborts the signal that task receives.
 */
export function startRetryingTask(
  network: NetworkMonitor,
  task: (signal: AbortSignal) => Promise<void>,
): RetryingTask {
  const controller = new AbortController();
  let isRunning = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runTask(): Promise<void> {
    isRunning = true;
    try {
      while (isRunRequested && network.isOnline() && !controller.signal.aborted) {
        isRunRequested = false;
        await task(controller.signal);
      }
      failureCount = 0;
    } catch (error) {
      if (controller.signal.aborted) return;
      reportError(error);
      retryTimer = setTimeout(requestRun, calculateBackoffMs(++failureCount, Math.random()));
    } finally {
      isRunning = false;
    }
  }

  function requestRun(): void {
    clearTimeout(retryTimer);
    isRunRequested = true;
    if (!isRunning) void runTask();
  }

  const unsubscribe = network.subscribe(requestRun);
  requestRun();
  return {
    requestRun,
    stop() {
      controller.abort();
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}
