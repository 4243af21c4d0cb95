import { findLureTypeId, parseCoordinate } from './parseCells';

test.each(['-93.51', '−93,51', '-9.351e1', '93.51 W', 'W 93° 30.6', `93° 30' 36" W`, '-93°30′36″'])(
  'parses the coordinate %s',
  (text) => {
    expect(parseCoordinate(text)).toBeCloseTo(-93.51, 9);
  },
);

test.each(['near the dam', "93° 75'", 'Infinity'])('returns null for the coordinate %s', (text) => {
  expect(parseCoordinate(text)).toBeNull();
});

test.each([
  ['White spinnerbait', 'spinnerbait'],
  ['Red lipless crankbait', 'lipless-crankbait'],
  ['Nightcrawler', null],
])('finds the type of the lure %s', (name, expectedId) => {
  expect(findLureTypeId(name)).toBe(expectedId);
});
