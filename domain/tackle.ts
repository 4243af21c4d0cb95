import type { CatchLure } from './catches';
import type { LureTypeId } from './lures';
import type { SyncedRecord } from './records';

/** An owned lure. Its catch count and last use are derived from the catches that refer to it. */
export interface TackleItem extends SyncedRecord {
  lureProductId: string | null;
  /** The product's brand and model, or the angler's own name, so that lists need no catalogue. */
  name: string;
  lureTypeId: LureTypeId;
  /** A colour name as the maker or the angler writes it. matchColorPattern gives its pattern. */
  color: string;
  quantity: number;
  addedAt: number;
}

export function toCatchLure({ name, lureTypeId, color }: TackleItem): CatchLure {
  return { name, lureTypeId, color };
}
