import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createOwnerStores } from '../../store/createStores';
import { buildCatchRecord, CATCH_TIME } from '../../tests/support/buildCatchRecord';
import { deleteSyncedRecord, reconcileTombstones, restoreSyncedRecord } from './deleteSyncedRecord';

const record = buildCatchRecord();

async function createCollection() {
  const storage = createMemoryStorage();
  const { catches, tombstones } = createOwnerStores(storage, 'guest');
  await catches.save(record);
  return { storage, kind: 'catches', records: catches, tombstones };
}

test('an undone deletion is newer than its tombstone, even within one millisecond', async () => {
  const collection = await createCollection();
  await deleteSyncedRecord(collection, record, CATCH_TIME);
  const [tombstone] = collection.tombstones.getState().records;

  await restoreSyncedRecord(collection, record, CATCH_TIME);

  expect(collection.records.getState().records[0].updatedAt).toBeGreaterThan(tombstone.updatedAt);
});

test('a deletion killed after its tombstone was written is completed', async () => {
  const collection = await createCollection();
  vi.spyOn(collection.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
  await expect(deleteSyncedRecord(collection, record, CATCH_TIME)).rejects.toThrow('Killed');

  await reconcileTombstones(collection);

  expect(collection.records.getState().records).toEqual([]);
});

test('an undo killed before its tombstone was removed keeps the record', async () => {
  const collection = await createCollection();
  await deleteSyncedRecord(collection, record, CATCH_TIME);
  vi.spyOn(collection.storage, 'multiRemove').mockRejectedValueOnce(new Error('Killed'));
  await expect(restoreSyncedRecord(collection, record, CATCH_TIME)).rejects.toThrow('Killed');

  await reconcileTombstones(collection);

  expect(collection.records.getState().records).toHaveLength(1);
  expect(collection.tombstones.getState().records).toEqual([]);
});
