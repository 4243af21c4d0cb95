import { buildCatchAt, TIME_ZONES } from '../../tests/support/logFactories';
import { getCatchDayPart, getCatchHour } from './timeOfDay';

const MINNEAPOLIS = { lat: 44.97, lon: -93.27 };

test.each([...TIME_ZONES, '-05:00'])('a catch at 16:25 in %s is in hour 16', (timeZone) => {
  expect(getCatchHour(buildCatchAt('2026-06-15T16:25', { timeZone }))).toBe(16);
});

test.each([
  ['2026-06-15T05:30', 'dawn'],
  ['2026-06-15T08:00', 'morning'],
  ['2026-06-15T16:30', 'afternoon'],
  ['2026-06-15T19:00', 'evening'],
  ['2026-06-15T21:30', 'dusk'],
  ['2026-12-15T08:00', 'dawn'],
  ['2026-12-15T16:30', 'dusk'],
  ['2026-12-15T19:00', 'night'],
])('%s in Minneapolis is %s', (localTime, expected) => {
  expect(getCatchDayPart(buildCatchAt(localTime, MINNEAPOLIS))).toBe(expected);
});

test.each([
  ['05:30', 'morning'],
  ['21:30', 'evening'],
  ['23:00', 'night'],
])('%s without a position is %s', (clockTime, expected) => {
  expect(getCatchDayPart(buildCatchAt(`2026-06-15T${clockTime}`))).toBe(expected);
});
