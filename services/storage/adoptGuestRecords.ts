import { GUEST_ID, type StoredRecord, type SyncedRecord } from '../../domain/records';
import type { KeyValueStorage } from './keyValueStorage';
import { createRecordStorage, type RecordKind } from './recordStorage';

type AdoptableRecord = StoredRecord & Partial<SyncedRecord>;

/**
 * Moves the guest's records of one kind to uid. The copies are written before the originals are
 * removed, so an interrupted move loses nothing and is completed by the next call.
 */
export async function adoptGuestRecords<T extends AdoptableRecord>(
  storage: KeyValueStorage,
  uid: string,
  kind: RecordKind<T>,
): Promise<void> {
  const guestStorage = createRecordStorage(storage, GUEST_ID, kind);
  const { records: guestRecords } = await guestStorage.readAll();
  if (guestRecords.length === 0) return;

  const accountStorage = createRecordStorage(storage, uid, kind);
  const { records: accountRecords } = await accountStorage.readAll();
  const updatedAtById = new Map(accountRecords.map(({ id, updatedAt = 0 }) => [id, updatedAt]));
  const newerRecords = guestRecords.filter(
    ({ id, updatedAt = 0 }) => updatedAt > (updatedAtById.get(id) ?? -Infinity),
  );
  await accountStorage.write(newerRecords.map((record) => assignOwner(record, uid)));
  await guestStorage.remove(guestRecords.map(({ id }) => id));
}

function assignOwner<T extends AdoptableRecord>(record: T, uid: string): T {
  if (record.syncState) return { ...record, userId: uid, syncState: 'pending' };
  return record.userId ? { ...record, userId: uid } : record;
}
