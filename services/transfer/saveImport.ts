import { createTombstone } from '../../domain/records';
import type { ImportPlan, SavedRecords } from '../../domain/transfer/import/planImport';
import { reportError } from '../reportError';
import { reconcileTombstones } from '../storage/deleteSyncedRecord';
import {
  loadLog,
  saveAbsentRecords,
  supersedeTombstone,
  type LogCollections,
} from './logCollections';

export async function readSavedRecords(log: LogCollections): Promise<SavedRecords> {
  await loadLog(log);
  return {
    catches: log.catches.getState().records,
    spots: log.spots.getState().records,
    tackleItems: log.tackleItems.getState().records,
  };
}

/** Saves the spots, then all catches in one write. A failed call can be repeated. */
export async function saveImport(
  log: LogCollections,
  { catches, spots }: ImportPlan,
  time: number,
): Promise<void> {
  await saveAbsentRecords(log.spots, spots);
  await saveAbsentRecords(
    log.catches,
    catches.map((record) => supersedeTombstone(log, record, time)),
  );
  // The import is complete; a superseded tombstone that remains is removed at the next start.
  await reconcileCatches(log).catch(reportError);
}

/** Deletes what saveImport saved. */
export async function undoImport(
  log: LogCollections,
  { catches, spots }: ImportPlan,
  time: number,
): Promise<void> {
  const { recordsById } = log.catches.getState();
  const savedCatches = catches.flatMap(({ id }) => recordsById.get(id) ?? []);
  await log.tombstones.saveAll(
    savedCatches.map((record) => createTombstone('catches', record, time)),
  );
  await reconcileCatches(log);
  await log.spots.transact(() => ({ removedIds: spots.map(({ id }) => id) }));
}

function reconcileCatches({ catches, tombstones }: LogCollections): Promise<void> {
  return reconcileTombstones({ kind: 'catches', records: catches, tombstones });
}
