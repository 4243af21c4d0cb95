import { getColorPattern } from '../../data/colorPatterns';
import type { ColorPatternId, LureType } from '../lures';
import type { Clarity } from '../water';

/** The bright patterns that stay visible furthest in muddy water. */
const FLUORESCENT_PATTERN_IDS: readonly ColorPatternId[] = ['chartreuse', 'firetiger', 'orange'];

/** Warm, white and dark patterns, which contrast with tea-coloured water. */
const STAINED_WATER_PATTERN_IDS: readonly ColorPatternId[] = [
  'gold',
  'perch',
  'red-craw',
  'orange',
  'pink',
  'red-head',
  'pearl-white',
  'black-blue',
  'junebug',
];

export function isColorSuitable(colorPatternId: ColorPatternId, clarity: Clarity): boolean {
  const { tone } = getColorPattern(colorPatternId);
  if (clarity === 'clear') return tone === 'natural';
  if (clarity === 'muddy') return tone === 'bright';
  return tone === 'bright' || STAINED_WATER_PATTERN_IDS.includes(colorPatternId);
}

/** Returns the best pattern for clarity among those in which lureType is commonly sold. */
export function selectColorPattern(lureType: LureType, clarity: Clarity | null): ColorPatternId {
  if (clarity === null) return lureType.defaultColorPatternId;
  const preferredIds = {
    clear: lureType.colorPatternIds,
    stained: STAINED_WATER_PATTERN_IDS,
    muddy: FLUORESCENT_PATTERN_IDS,
  }[clarity];
  const suitableIds = lureType.colorPatternIds.filter((id) => isColorSuitable(id, clarity));
  return (
    suitableIds.find((id) => preferredIds.includes(id)) ??
    suitableIds[0] ??
    lureType.defaultColorPatternId
  );
}
