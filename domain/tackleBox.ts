import { number, object, string } from 'yup';

import type { LureProduct } from './catalogue/products';
import { CATCH_LIMITS, type Catch } from './catches';
import { LURE_TYPE_IDS, type LureType } from './lures';
import { markEdited, type SyncedRecord } from './records';
import type { TackleItem } from './tackle';
import { DAY_MS } from './time';

export const MAX_TACKLE_QUANTITY = 999;
const UNUSED_AFTER_MS = 90 * DAY_MS;

export const TACKLE_FILTERS = ['all', 'topProducers', 'unused'] as const;
export type TackleFilter = (typeof TACKLE_FILTERS)[number];

export type TackleFields = Omit<TackleItem, keyof SyncedRecord | 'addedAt'>;

export const tackleSchema = object({
  name: string().trim().required().max(CATCH_LIMITS.maxNameLength),
  lureTypeId: string().oneOf(LURE_TYPE_IDS).required(),
  color: string().trim().default('').max(CATCH_LIMITS.maxNameLength),
  quantity: number().integer().min(0).required(),
});

/** A tackle item with what its catches say about it. */
export interface TackleEntry {
  item: TackleItem;
  catchCount: number;
  lastUsedAt: number | null;
}

export function listTackleEntries(
  items: readonly TackleItem[],
  catches: readonly Catch[],
): TackleEntry[] {
  const entriesById = new Map<string | null, TackleEntry>(
    items.map((item) => [item.id, { item, catchCount: 0, lastUsedAt: null }]),
  );
  for (const { tackleItemId, caughtAt } of catches) {
    const entry = entriesById.get(tackleItemId);
    if (!entry) continue;
    entry.catchCount += 1;
    entry.lastUsedAt = Math.max(entry.lastUsedAt ?? caughtAt, caughtAt);
  }
  return [...entriesById.values()];
}

export function filterTackleEntries(
  entries: readonly TackleEntry[],
  filter: TackleFilter,
  time: number,
): readonly TackleEntry[] {
  if (filter === 'unused') {
    return entries.filter(
      ({ lastUsedAt }) => lastUsedAt === null || time - lastUsedAt > UNUSED_AFTER_MS,
    );
  }
  if (filter === 'topProducers') {
    return entries
      .filter(({ catchCount }) => catchCount > 0)
      .sort((a, b) => b.catchCount - a.catchCount);
  }
  return entries;
}

/** Returns newItem, or the owned item of the same product and colour with a higher quantity. */
export function mergeWithOwnedItem(
  newItem: TackleItem,
  ownedItems: readonly TackleItem[],
): TackleItem {
  const { lureProductId, color, quantity, addedAt } = newItem;
  const ownedItem =
    lureProductId &&
    ownedItems.find((item) => item.lureProductId === lureProductId && item.color === color);
  return ownedItem
    ? markEdited({ ...ownedItem, quantity: ownedItem.quantity + quantity }, addedAt)
    : newItem;
}

export function toProductFields(
  { id, brand, model, lureTypeId }: LureProduct,
  color: string,
): TackleFields {
  const name = `${brand} ${model}`.slice(0, CATCH_LIMITS.maxNameLength);
  return { lureProductId: id, name, lureTypeId, color, quantity: 1 };
}

export function toTypeFields({ id, name }: LureType, color: string): TackleFields {
  return { lureProductId: null, name, lureTypeId: id, color, quantity: 1 };
}
