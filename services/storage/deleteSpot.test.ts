import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { createStorageEntries } from '../../dev/seed/createStorageEntries';
import { GUEST_ID } from '../../domain/records';
import { createOwnerStores } from '../../store/createStores';
import { deleteSpot, finishSpotDeletions } from './deleteSpot';

const records = createSampleRecords();
const [deletedSpot, ...otherSpots] = records.spots;

const EXPECTED_VALUES = new Map(
  createStorageEntries({
    records: {
      ...records,
      spots: otherSpots,
      catches: records.catches.map((record) =>
        record.spotId === deletedSpot.id ? { ...record, spotId: null } : record,
      ),
    },
  }),
);

/** Returns a view of storage in which the app is killed after writeCount writes. */
function interruptStorage(storage, writeCount) {
  let remainingCount = writeCount;
  const limitWrites = (write) => (argument) =>
    remainingCount-- > 0 ? write(argument) : Promise.reject(new Error('Killed'));
  return {
    ...storage,
    multiSet: limitWrites(storage.multiSet),
    multiRemove: limitWrites(storage.multiRemove),
  };
}

test('a deletion removes the spot and changes only the spotId of its catches', async () => {
  const storage = createMemoryStorage(createStorageEntries({ records }));
  await deleteSpot(createOwnerStores(storage, GUEST_ID), deletedSpot.id);
  expect(storage.values).toEqual(EXPECTED_VALUES);
});

test.each([1, 2, 3])(
  'a deletion killed after write %i finishes at the next launch',
  async (writeCount) => {
    const storage = createMemoryStorage(createStorageEntries({ records }));
    const interruptedStores = createOwnerStores(interruptStorage(storage, writeCount), GUEST_ID);
    await expect(deleteSpot(interruptedStores, deletedSpot.id)).rejects.toThrow('Killed');

    await finishSpotDeletions(createOwnerStores(storage, GUEST_ID));

    expect(storage.values).toEqual(EXPECTED_VALUES);
  },
);

test('a launch with no pending deletion does not read the catches', async () => {
  const stores = createOwnerStores(
    createMemoryStorage(createStorageEntries({ records })),
    GUEST_ID,
  );
  await finishSpotDeletions(stores);
  expect(stores.catches.getState().status).toBe('loading');
});
