import fc from 'fast-check';

import {
  buildCatchAt,
  buildCatchOn,
  TIME_ZONES,
  toDate,
  toDayNumber,
} from '../../tests/support/logFactories';
import { getCurrentDayCount, getLongestDayCount, listStreaks } from './streaks';

fc.configureGlobal({ seed: 55, numRuns: 150 });

const countLongest = (catches) => getLongestDayCount(listStreaks(catches));

// The 40 days from 1 March contain a clock change in every zone that has one.
const FIRST_DAY_NUMBER = toDayNumber('2026-03-01');
const DAY_COUNT = 40;
const anyEntry = fc.record({
  dayIndex: fc.nat(DAY_COUNT - 1),
  clockTime: fc.constantFrom('00:00', '00:30', '06:15', '13:00', '23:30', '23:59'),
  timeZone: fc.constantFrom(...TIME_ZONES),
});
const anyEntries = fc.array(anyEntry, { maxLength: 50, size: 'max' });

function toCatch({ dayIndex, clockTime, timeZone }) {
  return buildCatchAt(`${toDate(FIRST_DAY_NUMBER + dayIndex)}T${clockTime}`, { timeZone });
}

test.each([
  ['America/Denver', ['2026-03-07T23:59', '2026-03-08T23:30', '2026-03-09T00:01']],
  ['America/Denver', ['2026-10-31T00:01', '2026-11-01T23:59', '2026-11-02T23:59']],
  ['Europe/London', ['2026-03-28T23:59', '2026-03-29T23:30', '2026-03-30T00:01']],
  ['Pacific/Auckland', ['2026-04-04T00:01', '2026-04-05T23:59', '2026-04-06T23:59']],
])('three days across a daylight-saving change in %s are a streak of 3', (timeZone, localTimes) => {
  expect(countLongest(localTimes.map((localTime) => buildCatchAt(localTime, { timeZone })))).toBe(
    3,
  );
});

test.each(TIME_ZONES)(
  'the first and last minute of one day in %s are a streak of 1',
  (timeZone) => {
    const catches = ['2026-06-15T23:59', '2026-06-15T00:00'].map((localTime) =>
      buildCatchAt(localTime, { timeZone }),
    );

    expect(countLongest(catches)).toBe(1);
  },
);

test.each([
  ['2026-06-15', 2],
  ['2026-06-16', 2],
  ['2026-06-17', 0],
])('on %s, a two-day streak that ended on June 15 counts as %d', (today, expected) => {
  const streaks = listStreaks([buildCatchOn('2026-06-15'), buildCatchOn('2026-06-14')]);

  expect(getCurrentDayCount(streaks, toDayNumber(today))).toBe(expected);
});

test('streaks equal the runs of marked days on a calendar', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const calendar = Array(DAY_COUNT).fill(' ');
      for (const { dayIndex } of entries) calendar[dayIndex] = 'x';
      const expected = [...calendar.join('').matchAll(/x+/g)].map((run) => ({
        firstDayNumber: FIRST_DAY_NUMBER + run.index,
        dayCount: run[0].length,
      }));

      expect(listStreaks(entries.map(toCatch))).toEqual(expected.reverse());
    }),
  );
});

test('adding a catch never shortens the longest streak', () => {
  fc.assert(
    fc.property(anyEntries, anyEntry, (entries, addedEntry) => {
      const catches = entries.map(toCatch);
      expect(countLongest([toCatch(addedEntry), ...catches])).toBeGreaterThanOrEqual(
        countLongest(catches),
      );
    }),
  );
});
