import { DAY_MS } from '../time';
import { rankTactics, tallyPosts, toCommunityArea } from './areas';

const TODAY = 20_000;
const NOW = TODAY * DAY_MS;

function createActivity(...tallies) {
  return {
    roundedLat: 44.9,
    roundedLon: -93.6,
    tallies: tallies.map(([speciesId, lureTypeId, catchCount, ageInDays = 0]) => ({
      speciesId,
      lureTypeId,
      catchCount,
      caughtDay: TODAY - ageInDays,
    })),
  };
}

test('tallies posts by day, species and lure type', () => {
  const post = { caughtDay: TODAY, speciesId: 'walleye', lure: { lureTypeId: 'jerkbait' } };

  expect(tallyPosts([post, { ...post, lure: null }, post])).toEqual([
    { caughtDay: TODAY, speciesId: 'walleye', lureTypeId: 'jerkbait', catchCount: 2 },
    { caughtDay: TODAY, speciesId: 'walleye', lureTypeId: null, catchCount: 1 },
  ]);
});

test('ranks species by their catches across areas', () => {
  const activities = [
    createActivity(['bluegill', null, 3], ['walleye', null, 2]),
    createActivity(['walleye', null, 2]),
  ];

  expect(rankTactics(activities, NOW)).toEqual([
    { speciesId: 'walleye', catchCount: 4, lureTypes: [] },
    { speciesId: 'bluegill', catchCount: 3, lureTypes: [] },
  ]);
});

test('ranks the lure types of a species by their catches of that species', () => {
  const activity = createActivity(
    ['walleye', 'crankbait', 1],
    ['walleye', 'jerkbait', 2],
    ['sauger', 'crankbait', 2],
  );

  expect(rankTactics([activity], NOW)[0].lureTypes).toEqual([
    { id: 'jerkbait', catchCount: 2 },
    { id: 'crankbait', catchCount: 1 },
  ]);
});

test('counts exactly 30 days, including today', () => {
  const activity = createActivity(['walleye', null, 1, 29], ['walleye', null, 5, 30]);

  expect(rankTactics([activity], NOW)[0].catchCount).toBe(1);
});

test('counts unlisted species on the map without naming one as the top species', () => {
  const activity = createActivity([null, null, 5], ['walleye', null, 1]);

  expect(toCommunityArea(activity, NOW)).toMatchObject({ catchCount: 6, topSpeciesId: 'walleye' });
});
