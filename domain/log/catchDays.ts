import { getCatchDayNumber, type Catch } from '../catches';

export interface CatchDay {
  dayNumber: number;
  catches: Catch[];
}

/** UTC offsets span 26 hours, so an earlier catch can be dated up to two days after a later one. */
const MAX_DATE_INVERSION_DAYS = 2;

/**
 * Groups catches, sorted newest first, by the date in each catch's own time zone. Returns the
 * newest maxDayCount days, and reads no further than it must.
 */
export function groupCatchesByDay(catches: readonly Catch[], maxDayCount: number): CatchDay[] {
  const daysByNumber = new Map<number, CatchDay>();
  let oldestDayNumber = Infinity;
  for (const record of catches) {
    const dayNumber = getCatchDayNumber(record);
    if (daysByNumber.size < maxDayCount) oldestDayNumber = Math.min(oldestDayNumber, dayNumber);
    if (dayNumber < oldestDayNumber - MAX_DATE_INVERSION_DAYS) break;

    const day = daysByNumber.get(dayNumber) ?? { dayNumber, catches: [] };
    day.catches.push(record);
    daysByNumber.set(dayNumber, day);
  }
  return [...daysByNumber.values()].sort((a, b) => b.dayNumber - a.dayNumber).slice(0, maxDayCount);
}
