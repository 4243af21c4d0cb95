import { useCallback, useEffect, useRef, useState } from 'react';

import { TransferError } from '../../domain/transfer/transferError';
import { reportError } from '../../services/reportError';
import { createProgressReporter, type ReportProgress } from '../../services/transfer/progress';

export interface TaskState<Result> {
  status: 'idle' | 'running' | 'done' | 'failed';
  fraction: number;
  /** The result of the last finished run. It stays while the task runs again. */
  result?: Result;
  error?: unknown;
}

/** signal aborts on the next run, on cancel, on reset and on unmount. */
type Work<Result> = (reportProgress: ReportProgress, signal: AbortSignal) => Promise<Result>;

export interface Task<Result> extends TaskState<Result> {
  /** Cancels the current run and starts work. Resolves to the final state, and never rejects. */
  run(work: Work<Result>): Promise<TaskState<Result>>;
  /** Cancels the current run and keeps the state, which a closing sheet still shows. */
  cancel(): void;
  /** Cancels the current run and clears the state. */
  reset(): void;
}

const IDLE_STATE = { status: 'idle', fraction: 0 } as const;

/** Tracks a cancellable task with progress. It needs no query client, so the crash screen can use it. */
export function useTask<Result>(): Task<Result> {
  const [state, setState] = useState<TaskState<Result>>(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);
  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  async function run(work: Work<Result>): Promise<TaskState<Result>> {
    cancel();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const setFraction = (fraction: number): void =>
      setState(({ result }) => ({ status: 'running', fraction, result }));

    setFraction(0);
    const finalState = await work(createProgressReporter(signal, setFraction), signal).then(
      (result): TaskState<Result> => ({ status: 'done', fraction: 1, result }),
      (error): TaskState<Result> => ({ status: 'failed', fraction: 0, error }),
    );
    if (signal.aborted) return IDLE_STATE;
    if (finalState.error && !(finalState.error instanceof TransferError))
      reportError(finalState.error);
    setState(finalState);
    return finalState;
  }

  function reset(): void {
    cancel();
    setState(IDLE_STATE);
  }

  return { ...state, run, cancel, reset };
}
