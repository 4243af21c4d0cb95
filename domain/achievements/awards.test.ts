import { buildCatchOn, sortNewestFirst } from '../../tests/support/logFactories';
import { listAwards } from './awards';

function listAwardsOf(record, otherCatches = []) {
  return listAwards(record, sortNewestFirst([record, ...otherCatches]), 45);
}

const EARLIER_WALLEYE = buildCatchOn('2026-06-01', { lengthCm: 50 });

test('a first catch earns its species, tier, milestone and season', () => {
  expect(listAwardsOf(buildCatchOn('2026-06-15', { speciesId: 'bluegill', lengthCm: 18 }))).toEqual(
    [
      { kind: 'newSpecies', speciesCount: 1 },
      { kind: 'tier', rarity: 'common' },
      { kind: 'species', target: 1 },
      { kind: 'seasonFirst', season: 'summer' },
    ],
  );
});

test('a second species of one rarity does not unlock the tier again', () => {
  const bluegill = buildCatchOn('2026-06-01', { speciesId: 'bluegill' });

  const awards = listAwardsOf(buildCatchOn('2026-06-15', { speciesId: 'pumpkinseed' }), [bluegill]);

  expect(awards.map(({ kind }) => kind)).toEqual(['newSpecies', 'seasonFirst']);
});

test('a longer fish is a personal best', () => {
  expect(listAwardsOf(buildCatchOn('2026-06-15', { lengthCm: 51 }), [EARLIER_WALLEYE])).toEqual([
    { kind: 'personalBest', lengthCm: 51, previousLengthCm: 50 },
  ]);
});

test.each([50, 49, null])('a length of %s against a best of 50 earns nothing', (lengthCm) => {
  expect(listAwardsOf(buildCatchOn('2026-06-15', { lengthCm }), [EARLIER_WALLEYE])).toEqual([]);
});

test('the first catch of a known species in a new season earns the season badge', () => {
  expect(listAwardsOf(buildCatchOn('2026-09-01'), [EARLIER_WALLEYE])).toEqual([
    { kind: 'seasonFirst', season: 'fall' },
  ]);
});

test('a backdated catch that fills a gap earns the streak badge', () => {
  expect(
    listAwardsOf(buildCatchOn('2026-06-02'), [EARLIER_WALLEYE, buildCatchOn('2026-06-03')]),
  ).toEqual([{ kind: 'streak', target: 3 }]);
});

test('a streak badge is not earned twice', () => {
  const otherCatches = ['01', '02', '03', '10', '11'].map((day) => buildCatchOn(`2026-06-${day}`));

  expect(listAwardsOf(buildCatchOn('2026-06-12'), otherCatches)).toEqual([]);
});
