import { MINUTE_MS, SECOND_MS } from './time';

const INITIAL_DELAY_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Returns the exponential delay after failureCount failures. jitter, from 0 to 1, halves it at most. */
export function calculateBackoffMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - jitter / 2);
}
