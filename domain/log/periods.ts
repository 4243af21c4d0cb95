import type { Catch } from '../catches';
import { DAY_MS, toWallClockDate } from '../time';

export type Period =
  | { kind: 'lastDays'; dayCount: number }
  | { kind: 'year'; year: number }
  | { kind: 'month'; year: number; monthIndex: number };

export const MONTHS_PER_YEAR = 12;

const RECENT_DAY_COUNTS = [7, 30, 90];

/** Returns the month of the catch, in its own time zone, as a count of months since year 0. */
export function getMonthNumber({ caughtAt, utcOffsetMinutes }: Catch): number {
  const date = toWallClockDate(caughtAt, utcOffsetMinutes);
  return date.getUTCFullYear() * MONTHS_PER_YEAR + date.getUTCMonth();
}

/** Returns the recent periods, then each year that has catches followed by its months that do. */
export function listPeriods(catches: readonly Catch[]): Period[] {
  const months = [...new Set(catches.map(getMonthNumber))]
    .sort((a, b) => b - a)
    .map((monthNumber) => ({
      kind: 'month' as const,
      year: Math.floor(monthNumber / MONTHS_PER_YEAR),
      monthIndex: monthNumber % MONTHS_PER_YEAR,
    }));
  return [
    ...RECENT_DAY_COUNTS.map((dayCount): Period => ({ kind: 'lastDays', dayCount })),
    ...months.flatMap((month, index): Period[] =>
      month.year === months[index - 1]?.year
        ? [month]
        : [{ kind: 'year', year: month.year }, month],
    ),
  ];
}

/** Returns the day numbers of period. endDayNumber is exclusive. */
export function getDayRange(
  period: Period,
  todayNumber: number,
): [startDayNumber: number, endDayNumber: number] {
  // A catch made in a time zone ahead of the phone's can be dated tomorrow.
  if (period.kind === 'lastDays') return [todayNumber - period.dayCount + 1, Infinity];

  const getFirstDayNumber = (monthIndex: number): number =>
    Date.UTC(period.year, monthIndex) / DAY_MS;
  return period.kind === 'year'
    ? [getFirstDayNumber(0), getFirstDayNumber(MONTHS_PER_YEAR)]
    : [getFirstDayNumber(period.monthIndex), getFirstDayNumber(period.monthIndex + 1)];
}
