import {
  COLOR_PATTERN_IDS,
  LURE_CATEGORIES,
  LURE_CONDITIONS,
  LURE_DEPTHS,
  LURE_TYPE_IDS,
  TECHNIQUES,
} from '../domain/lures';
import { getColorPattern } from './colorPatterns';
import { getLureType, LURE_TYPES } from './lureTypes';
import { findSpecies } from './species';

function findIdsWhere(predicate) {
  return LURE_TYPES.filter(predicate).map(({ id }) => id);
}

test('has one record for each id, in order', () => {
  expect(LURE_TYPES.map(({ id }) => id)).toEqual(LURE_TYPE_IDS);
});

test('returns a record by its id', () => {
  expect(getLureType('ned-rig').name).toBe('Ned Rig');
});

test.each(['name', 'castTip', 'retrieveTip', 'action', 'idealConditions', 'whenToUse'])(
  'has 64 distinct values of %s',
  (field) => {
    expect(new Set(LURE_TYPES.map((lureType) => lureType[field])).size).toBe(64);
  },
);

test.each([
  ['category', LURE_CATEGORIES],
  ['illustrationAsset', LURE_TYPE_IDS],
  ['depth', LURE_DEPTHS],
  ['techniques', TECHNIQUES],
  ['conditions', LURE_CONDITIONS],
  ['colorPatternIds', COLOR_PATTERN_IDS],
])('uses exactly the vocabulary of %s', (field, vocabulary) => {
  expect(new Set(LURE_TYPES.flatMap((lureType) => lureType[field]))).toEqual(new Set(vocabulary));
});

test('lists target fish for every type except the squid jig', () => {
  expect(findIdsWhere(({ species }) => species.length === 0)).toEqual(['squid-jig']);
});

test('lists only known species', () => {
  expect(findIdsWhere(({ species }) => species.some((id) => findSpecies(id) === null))).toEqual([]);
});

test('includes the default pattern in the patterns of every type', () => {
  expect(
    findIdsWhere((lureType) => !lureType.colorPatternIds.includes(lureType.defaultColorPatternId)),
  ).toEqual([]);
});

test.each(['natural', 'bright'])('offers every type in a %s pattern', (tone) => {
  const hasTone = (patternId) => getColorPattern(patternId).tone === tone;
  expect(findIdsWhere(({ colorPatternIds }) => !colorPatternIds.some(hasTone))).toEqual([]);
});
