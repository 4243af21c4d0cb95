export class TimeoutError extends Error {}

/** Rejects with a TimeoutError after timeoutMs. The operation itself is not cancelled. */
export function withTimeout<T>(operation: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new TimeoutError(`Operation exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
