import { buildCatchOn, sortNewestFirst } from '../../tests/support/logFactories';
import { convertToMetric } from '../units';
import { buildSpeciesRecords } from './speciesRecords';
import { listTrophies } from './trophies';

const buildTrophies = (catches) =>
  listTrophies(buildSpeciesRecords(sortNewestFirst(catches)), 'imperial');
const listTrophyCatches = (catches) => buildTrophies(catches).map(({ record }) => record);

const SHORT_WALLEYE = buildCatchOn('2026-06-01', { lengthCm: 40, weightKg: 9 });
const LONG_WALLEYE = buildCatchOn('2026-06-02', { lengthCm: 60, weightKg: 2 });

test('lists the longest fish of each species, the longest first', () => {
  const bluegill = buildCatchOn('2026-06-03', { speciesId: 'bluegill', lengthCm: 20 });

  expect(listTrophyCatches([SHORT_WALLEYE, LONG_WALLEYE, bluegill])).toEqual([
    LONG_WALLEYE,
    bluegill,
  ]);
});

test('an equally long later fish does not replace the personal best', () => {
  expect(listTrophyCatches([LONG_WALLEYE, buildCatchOn('2026-06-09', { lengthCm: 60 })])).toEqual([
    LONG_WALLEYE,
  ]);
});

test('correcting a wrong species gives the personal best back to the next longest fish', () => {
  const correctedCatch = { ...LONG_WALLEYE, speciesId: 'sauger' };

  expect(listTrophyCatches([SHORT_WALLEYE, correctedCatch])).toEqual([
    correctedCatch,
    SHORT_WALLEYE,
  ]);
});

test.each([{ lengthCm: null }, { speciesId: null }])('a catch with %j is no trophy', (fields) => {
  expect(listTrophyCatches([{ ...LONG_WALLEYE, ...fields }])).toEqual([]);
});

test('a fish as long as the displayed trophy length reaches it', () => {
  const lengthCm = convertToMetric('length', 23, 'imperial');

  const [trophy] = buildTrophies([
    buildCatchOn('2026-06-01', { speciesId: 'largemouth-bass', lengthCm }),
  ]);

  expect(trophy.trophyLengthCm).toBe(lengthCm);
});
