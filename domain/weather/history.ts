import { DAY_MS, HOUR_MS } from '../time';

/** The history lengths that a request may name. Fixed steps share a cache and hide catch dates. */
export const PAST_DAY_COUNTS = [7, 31, 92] as const;
export type PastDayCount = (typeof PAST_DAY_COUNTS)[number];

/** The history that comes with a forecast, from which the water temperature is estimated. */
export const FORECAST_PAST_DAY_COUNT = 7;

// The pressure trend reads the third hour before the hour that contains the time.
const TREND_MARGIN_MS = 4 * HOUR_MS;

/** Returns the shortest history that includes pastTime, or null if it is over 92 days old. */
export function selectPastDayCount(pastTime: number, time: number): PastDayCount | null {
  const ageMs = time - pastTime;
  if (ageMs > 92 * DAY_MS) return null;
  return PAST_DAY_COUNTS.find((dayCount) => ageMs + TREND_MARGIN_MS <= dayCount * DAY_MS) ?? 92;
}
