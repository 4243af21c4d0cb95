import type { Catch } from '../catches';
import { DAY_MS, getDayNumber, HOUR_MS, MINUTE_MS } from '../time';

/**
 * The local time of a catch imported with a date and no time. The extra millisecond distinguishes
 * it from a catch at noon.
 */
export const UNKNOWN_TIME_OF_DAY_MS = 12 * HOUR_MS + 1;

/** Returns false for a catch of which only the date is known. */
export function hasTimeOfDay({
  caughtAt,
  utcOffsetMinutes,
}: Pick<Catch, 'caughtAt' | 'utcOffsetMinutes'>): boolean {
  const midnight = getDayNumber(caughtAt, utcOffsetMinutes) * DAY_MS - utcOffsetMinutes * MINUTE_MS;
  return caughtAt - midnight !== UNKNOWN_TIME_OF_DAY_MS;
}
