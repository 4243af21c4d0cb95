import {
  buildCatchAt,
  buildCatchOn,
  sortNewestFirst,
  TIME_ZONES,
  toDayNumber,
} from '../../tests/support/logFactories';
import { findNextMilestone, listAchievements, listUnlocked } from './achievements';
import { getBadgeId } from './badges';

const TODAY_NUMBER = toDayNumber('2026-06-15');
const COMMON_SPECIES_IDS = [
  'bluegill',
  'pumpkinseed',
  'yellow-perch',
  'rock-bass',
  'black-crappie',
];

function buildAchievements(catches, defaultLat = 45) {
  return listAchievements(sortNewestFirst(catches), TODAY_NUMBER, defaultLat);
}

function findAchievement(catches, badgeId, defaultLat?) {
  return buildAchievements(catches, defaultLat).find(({ badge }) => getBadgeId(badge) === badgeId);
}

function listUnlockedIds(catches) {
  return listUnlocked(buildAchievements(catches)).map(({ badge }) => getBadgeId(badge));
}

const buildOnDates = (...dates) => dates.map((date) => buildCatchOn(date));
const buildSpecies = (speciesIds) =>
  speciesIds.map((speciesId, index) => buildCatchOn(`2026-05-0${2 * index + 1}`, { speciesId }));

test('an empty log has no badges', () => {
  expect(listUnlockedIds([])).toEqual([]);
});

test('a streak badge is unlocked by the first catch of the day that completes it', () => {
  const catches = [
    ...buildOnDates('2026-06-01', '2026-06-02', '2026-06-03'),
    buildCatchAt('2026-06-03T18:00'),
  ];

  expect(findAchievement(catches, 'streak-3').unlockedAt).toBe(catches[2].caughtAt);
});

test('a later streak does not change when the badge was unlocked', () => {
  const catches = buildOnDates(
    '2025-06-01',
    '2025-06-02',
    '2025-06-03',
    '2026-06-01',
    '2026-06-02',
    '2026-06-03',
  );

  expect(findAchievement(catches, 'streak-3').unlockedAt).toBe(catches[2].caughtAt);
});

test('progress toward a streak badge counts the current streak, not the longest', () => {
  const catches = buildOnDates('2026-06-01', '2026-06-02', '2026-06-03', '2026-06-15');

  expect(findAchievement(catches, 'streak-7').progress).toEqual({ count: 1, target: 7 });
});

test('a species milestone is unlocked by the species that reaches it', () => {
  const catches = buildSpecies(COMMON_SPECIES_IDS);

  expect(findAchievement(catches, 'species-5').earningCatches).toEqual([catches[4]]);
});

test('correcting a wrong species withdraws the badges that it earned', () => {
  const [wrongCatch, ...otherCatches] = buildSpecies([
    'sailfish',
    ...COMMON_SPECIES_IDS.slice(0, 4),
  ]);

  const idsBefore = listUnlockedIds([wrongCatch, ...otherCatches]);
  const idsAfter = listUnlockedIds([{ ...wrongCatch, speciesId: 'bluegill' }, ...otherCatches]);

  expect(idsBefore.filter((id) => !idsAfter.includes(id))).toEqual(['species-5', 'tier-legendary']);
});

test('an unidentified fish earns no species, season or tier badge', () => {
  expect(listUnlockedIds([buildCatchOn('2026-06-01', { speciesId: null })])).toEqual([]);
});

test('each species earns a season badge once a year', () => {
  const catches = [
    ...buildOnDates('2025-07-01', '2026-06-01', '2026-06-05'),
    buildCatchOn('2026-06-09', { speciesId: 'bluegill' }),
  ];

  expect(findAchievement(catches, 'seasonFirst-summer').earningCatches).toEqual([
    catches[3],
    catches[1],
    catches[0],
  ]);
});

test('December and the next January are one winter', () => {
  const catches = buildOnDates('2025-01-10', '2025-12-20', '2026-01-10');

  expect(findAchievement(catches, 'seasonFirst-winter').earningCatches).toEqual([
    catches[1],
    catches[0],
  ]);
});

test.each(TIME_ZONES)('a season starts at local midnight in %s', (timeZone) => {
  const catches = ['2026-05-31T23:59', '2026-06-01T00:00'].map((localTime) =>
    buildCatchAt(localTime, { timeZone }),
  );

  expect(findAchievement(catches, 'seasonFirst-summer').earningCatches).toEqual([catches[1]]);
});

test.each([
  ['its own latitude', -37, 45],
  ['the default latitude', null, -37],
])('a January catch is a summer catch when %s is southern', (_source, lat, defaultLat) => {
  const catches = [buildCatchOn('2026-01-10', { lat })];

  expect(findAchievement(catches, 'seasonFirst-summer', defaultLat).earningCatches).toEqual(
    catches,
  );
});

test('the next milestone is the one with the least to go', () => {
  const achievements = buildAchievements(buildSpecies(COMMON_SPECIES_IDS.slice(0, 4)));

  expect(findNextMilestone(achievements).badge).toEqual({ kind: 'species', target: 5 });
});
