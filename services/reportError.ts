/** Logs an error that the app recovers from. This is where a crash reporter would be called. */
export function reportError(error: unknown): void {
  console.warn(error);
}
