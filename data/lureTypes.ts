import type { LureType, LureTypeId } from '../domain/lures';
import lureTypeRecords from './lureTypes.json';

/** In the order of LURE_TYPE_IDS. lureTypes.test.ts validates the JSON against the vocabularies. */
export const LURE_TYPES = lureTypeRecords as readonly LureType[];

const LURE_TYPES_BY_ID = Object.fromEntries(
  LURE_TYPES.map((lureType) => [lureType.id, lureType]),
) as Record<LureTypeId, LureType>;

export function getLureType(id: LureTypeId): LureType {
  return LURE_TYPES_BY_ID[id];
}
