import { COLOR_PATTERNS } from '../data/colorPatterns';
import type { LureTypeId } from './lures';
import { isConfident, type LureIdentification } from './recognition';

export interface LureSuggestion {
  /** Null unless the result is confident. */
  lureTypeId: LureTypeId | null;
  /** The types to offer for one tap: a confident result's family, or else one of each family. */
  optionIds: LureTypeId[];
  /** A colour pattern's name, or "" when unknown. */
  color: string;
}

export function suggestLure(result: LureIdentification | null): LureSuggestion {
  if (!result || result.issue) return { lureTypeId: null, optionIds: [], color: '' };
  const color = COLOR_PATTERNS.find(({ id }) => id === result.colorPatternId)?.name ?? '';
  const families = result.candidates.map(({ lureTypeIds }) => lureTypeIds as LureTypeId[]);
  const [bestFamily = []] = families;
  return isConfident(result)
    ? { lureTypeId: bestFamily[0] ?? null, optionIds: bestFamily, color }
    : { lureTypeId: null, optionIds: families.flatMap((family) => family.slice(0, 1)), color };
}
