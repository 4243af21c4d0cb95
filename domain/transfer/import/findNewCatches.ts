import { sumBy } from '../../arithmetic';
import type { Catch } from '../../catches';
import { getSpeciesKey } from '../../log/speciesRecords';
import { MINUTE_MS } from '../../time';
import { TransferError } from '../transferError';
import { IMPORT_LIMITS } from './limits';
import type { RowCatch } from './parseRow';

/**
 * Returns one RowCatch, with a unique id, for each fish that is not in the log. Each logged catch
 * accounts for one fish, so two identical fish stay two.
 */
export function findNewCatches(
  rowCatches: readonly RowCatch[],
  loggedCatches: readonly Catch[],
): RowCatch[] {
  const fishById = assignIds(rowCatches);

  // An equal id finds a catch that was edited after its import. Equal content finds one that was
  // logged by hand or imported from a file with another layout.
  const loggedCounts = new Map<string, number>();
  for (const record of loggedCatches) {
    if (!fishById.delete(record.id)) addCount(loggedCounts, getContentKey(record), 1);
  }
  return [...fishById.values()].filter(
    ({ record }) => addCount(loggedCounts, getContentKey(record), -1) < 0,
  );
}

export function countFish(rowCatches: readonly RowCatch[]): number {
  return sumBy(rowCatches, ({ quantity }) => quantity);
}

/** Repeats each row by its quantity, and numbers the fish that share a row id. */
function assignIds(rowCatches: readonly RowCatch[]): Map<string, RowCatch> {
  if (countFish(rowCatches) > IMPORT_LIMITS.maxRowCount) {
    throw new TransferError(
      'tooManyRows',
      `The quantities add up to over ${IMPORT_LIMITS.maxRowCount}`,
    );
  }
  const fishById = new Map<string, RowCatch>();
  const occurrenceCounts = new Map<string, number>();
  for (const rowCatch of rowCatches) {
    const { record, exportedId, quantity } = rowCatch;
    for (let index = 0; index < quantity; index++) {
      let id = exportedId;
      while (id === null || fishById.has(id))
        id = `${record.id}-${addCount(occurrenceCounts, record.id, 1)}`;
      fishById.set(id, { ...rowCatch, quantity: 1, record: { ...record, id } });
    }
  }
  return fishById;
}

/** Returns the new count. */
function addCount(counts: Map<string, number>, key: string, increment: number): number {
  const count = (counts.get(key) ?? 0) + increment;
  counts.set(key, count);
  return count;
}

/** The local minute, species, and size to 1 cm and 0.1 kg, which survive a change of units. */
function getContentKey(record: Catch): string {
  const localMinute = Math.floor(record.caughtAt / MINUTE_MS) + record.utcOffsetMinutes;
  return [
    localMinute,
    getSpeciesKey(record),
    record.lengthCm?.toFixed(0),
    record.weightKg?.toFixed(1),
  ].join('/');
}
