import fc from 'fast-check';

import {
  buildCatchAt,
  buildCatchOn,
  sortNewestFirst,
  TIME_ZONES,
  toDate,
} from '../../tests/support/logFactories';
import { groupCatchesByDay } from './catchDays';

const summarizeDays = (days) =>
  days.map(({ dayNumber, catches }) => [toDate(dayNumber), catches.length]);

test.each(TIME_ZONES)('groups catches by their local date in %s', (timeZone) => {
  const catches = ['2026-06-15T23:59', '2026-06-15T00:00', '2026-06-14T23:59'].map((localTime) =>
    buildCatchAt(localTime, { timeZone }),
  );

  expect(summarizeDays(groupCatchesByDay(catches, 30))).toEqual([
    ['2026-06-15', 2],
    ['2026-06-14', 1],
  ]);
});

test('lists a date once after a flight across the date line', () => {
  const catches = sortNewestFirst([
    buildCatchOn('2026-06-14', { timeZone: 'Pacific/Auckland' }),
    buildCatchOn('2026-06-15', { timeZone: 'Pacific/Auckland' }),
    buildCatchAt('2026-06-14T23:00', { timeZone: 'Pacific/Honolulu' }),
  ]);

  expect(summarizeDays(groupCatchesByDay(catches, 30))).toEqual([
    ['2026-06-15', 1],
    ['2026-06-14', 2],
  ]);
});

test('a limited result is the start of the unlimited one', () => {
  const anyCatch = fc
    .tuple(
      fc.integer({ min: 10, max: 19 }),
      fc.constantFrom('00:10', '12:10', '23:50'),
      fc.constantFrom('+14:00', '+00:00', '-12:00'),
    )
    .map(([day, clockTime, timeZone]) => buildCatchAt(`2026-06-${day}T${clockTime}`, { timeZone }));

  fc.assert(
    fc.property(
      fc.array(anyCatch).map(sortNewestFirst),
      fc.integer({ min: 1, max: 5 }),
      (catches, maxDayCount) => {
        expect(groupCatchesByDay(catches, maxDayCount)).toEqual(
          groupCatchesByDay(catches, Infinity).slice(0, maxDayCount),
        );
      },
    ),
    { seed: 56, numRuns: 500 },
  );
});
