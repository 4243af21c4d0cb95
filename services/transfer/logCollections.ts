import type { Catch } from '../../domain/catches';
import type { CatchDraft } from '../../domain/catchForm/formValues';
import type { IdentificationRequest } from '../../domain/identificationRequests';
import {
  markEdited,
  type StoredRecord,
  type SyncedRecord,
  type Tombstone,
} from '../../domain/records';
import type { Spot } from '../../domain/spots';
import type { TackleItem } from '../../domain/tackle';
import type { RecordCollection } from '../storage/recordCollection';

/** One owner's records, into which a backup or a CSV file is merged. */
export interface LogCollections {
  ownerId: string;
  catches: RecordCollection<Catch>;
  spots: RecordCollection<Spot>;
  tackleItems: RecordCollection<TackleItem>;
  tombstones: RecordCollection<Tombstone>;
  drafts: RecordCollection<CatchDraft>;
  identifications: RecordCollection<IdentificationRequest>;
}

export async function loadLog({
  catches,
  spots,
  tackleItems,
  tombstones,
  drafts,
  identifications,
}: LogCollections): Promise<void> {
  await Promise.all(
    [catches, spots, tackleItems, tombstones, drafts, identifications].map((collection) =>
      collection.load(),
    ),
  );
}

/** Saves those of records whose id is not in collection. */
export async function saveAbsentRecords<T extends StoredRecord>(
  collection: RecordCollection<T>,
  records: readonly T[],
): Promise<void> {
  await collection.transact((recordsById) => ({
    savedRecords: records.filter(({ id }) => !recordsById.has(id)),
  }));
}

/** Returns record as edited after its deletion, if it has one, so that it wins on every device. */
export function supersedeTombstone<T extends SyncedRecord>(
  { tombstones }: LogCollections,
  record: T,
  time: number,
): T {
  const tombstone = tombstones.getState().recordsById.get(record.id);
  return tombstone ? markEdited({ ...record, updatedAt: tombstone.updatedAt }, time) : record;
}
