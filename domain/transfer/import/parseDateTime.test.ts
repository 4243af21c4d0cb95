import { parseDate, parseTimeOfDay, parseTimeZone } from './parseDateTime';

test.each([
  '2026-08-04',
  '2026/8/4',
  '20260804',
  'Aug 4, 2026',
  'Tuesday, August 4th, 2026',
  '4 de ago de 2026',
  'mar, 4 ago. 2026',
  '04-Aug-26',
  '4.8.2026',
  '04/08/26',
])('parses the date %s', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe(Date.parse('2026-08-04'));
});

test('parses a numeric date month first', () => {
  expect(parseDate('4/8/2026', 'monthFirst')).toBe(Date.parse('2026-04-08'));
});

test('reads a high two-digit year in the 1900s', () => {
  expect(parseDate('4/8/87', 'dayFirst')).toBe(Date.parse('1987-08-04'));
});

test.each(['2026-02-30', '4/13/2026', 'Aug 4', 'August 2026', '4/8/202', '46238', 'Total'])(
  'returns null for the date %s',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);

test.each([
  ['12:15 AM', '00:15:00'],
  ['12:15 PM', '12:15:00'],
  ['7:40 p. m.', '19:40:00'],
  ['6am', '06:00:00'],
  ['15:10:30', '15:10:30'],
  ['19h05', '19:05:00'],
  ['630', '06:30:00'],
  ['18.45', '18:45:00'],
])('parses the time %s as %s', (text, expectedTime) => {
  expect(parseTimeOfDay(text).sinceMidnightMs).toBe(Date.parse(`1970-01-01T${expectedTime}Z`));
});

test.each(['25:00', '13:00 PM', '7:61', '7', 'dusk'])('returns null for the time %s', (text) => {
  expect(parseTimeOfDay(text)).toBeNull();
});

test.each([
  ['America/New York', 'America/New_York'],
  ['UTC-5', '-05:00'],
  ['+0530', '+05:30'],
  ['Z', 'UTC'],
  ['CST', null],
  ['Mars/Olympus', null],
  ['+99:00', null],
])('parses the time zone %s as %s', (text, expectedTimeZone) => {
  expect(parseTimeZone(text)).toBe(expectedTimeZone);
});
