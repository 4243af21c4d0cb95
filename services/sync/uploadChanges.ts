import { splitIntoBatches } from '../../domain/batches';
import type { SyncedKind, SyncedRecord, SyncFailureReason } from '../../domain/records';
import {
  toCatchDocument,
  toTackleDocument,
  toTombstoneDocument,
  type SyncDocument,
} from '../../domain/sync/syncDocuments';
import { MediaRefusedError } from '../media/mediaStore';
import type { RecordCollection } from '../storage/recordCollection';
import { mergeDocuments } from './mergeDocuments';
import { throwIfAborted, type SyncContext } from './syncContext';
import { uploadDocument } from './uploadDocument';

const BATCH_SIZE = 40;
/** Photos share a weak signal, where many parallel uploads would all time out. */
const PHOTO_BATCH_SIZE = 2;
/** A run continues past a few failing records, so that they cannot block the others. */
const MAX_ERROR_COUNT = 6;
const REFUSAL_CODES: unknown[] = ['permission-denied', 'invalid-argument'];

export function listPendingRecords<T extends SyncedRecord>(records: RecordCollection<T>): T[] {
  return records.getState().records.filter(({ syncState }) => syncState === 'pending');
}

/** Uploads the pending records and tombstones of kind. Rejects if any of them stays pending. */
export async function uploadChanges(context: SyncContext, kind: SyncedKind): Promise<void> {
  const errors: unknown[] = [];
  for (const batch of listBatches(context, kind)) {
    if (errors.length >= MAX_ERROR_COUNT) break;
    const winners = await Promise.all(
      batch.map(async (document) => {
        try {
          return [await uploadDocument(context, kind, document)];
        } catch (error) {
          const reason = getFailureReason(error);
          if (reason) await markFailed(context, kind, document, reason);
          else errors.push(error);
          return [];
        }
      }),
    );
    await mergeDocuments(context, kind, winners.flat());
  }
  if (errors.length > 0) throw errors[0];
}

function listBatches(context: SyncContext, kind: SyncedKind): SyncDocument[][] {
  const documents = [
    ...listPendingRecords(context.tombstones)
      .filter((tombstone) => tombstone.kind === kind)
      .map(toTombstoneDocument),
    ...(kind === 'catches'
      ? listPendingRecords(context.catches).map(toCatchDocument)
      : listPendingRecords(context.tackleItems).map(toTackleDocument)),
  ];
  return [
    ...splitIntoBatches(
      documents.filter(({ fields }) => !fields?.photoKey),
      BATCH_SIZE,
    ),
    ...splitIntoBatches(
      documents.filter(({ fields }) => fields?.photoKey),
      PHOTO_BATCH_SIZE,
    ),
  ];
}

/** Returns null for an error that a retry can fix, such as being offline. */
function getFailureReason(error: unknown): SyncFailureReason | null {
  if (error instanceof MediaRefusedError) return 'photoRefused';
  return REFUSAL_CODES.includes(Object(error).code) ? 'recordRefused' : null;
}

async function markFailed(
  context: SyncContext,
  kind: SyncedKind,
  { id, updatedAt, fields }: SyncDocument,
  syncFailureReason: SyncFailureReason,
): Promise<void> {
  throwIfAborted(context);
  const records: RecordCollection<SyncedRecord> = fields ? context[kind] : context.tombstones;
  await records.update(id, (record) =>
    record.updatedAt === updatedAt ? { ...record, syncState: 'failed', syncFailureReason } : record,
  );
}

export async function retryFailedRecords(records: RecordCollection<SyncedRecord>): Promise<void> {
  await records.transact((recordsById) => ({
    savedRecords: [...recordsById.values()]
      .filter(({ syncState }) => syncState === 'failed')
      .map((record) => ({ ...record, syncState: 'pending', syncFailureReason: null })),
  }));
}
