// The fixtures are what release 1.0 wrote. Never regenerate them: when a test here fails, add a
// migration for stored data and for backups.
import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { BACKUP_KINDS } from '../../domain/transfer/backup/manifest';
import { isValidRecord } from '../../domain/transfer/backup/recordSchemas';
import { hasTimeOfDay } from '../../domain/transfer/unknownTime';
import { openSession } from '../../store/openSession';
import { createPhone, listRecords, restoreArchive } from '../support/createPhone';

const ACCOUNT = { uid: 'ada', email: 'ada@example.com' };

const EXPECTED_RECORDS = {
  catches: [
    {
      speciesId: 'largemouth-bass',
      photoKey: 'bass.jpg',
      spotId: 'spot-0',
      lat: 44.962,
      shared: true,
      caption: 'First cast 🎣',
    },
    { customSpeciesName: 'Äsche', timeZone: '+02:00', syncState: 'pending' },
  ],
  spots: [{ id: 'spot-0', name: 'Wayzata Bay weed line', cover: 'weedy' }],
  spotDeletions: [{ id: 'spot-1' }],
  tackleItems: [{ name: 'Z-Man ChatterBait', quantity: 1 }],
  tombstones: [{ id: 'catch-2', kind: 'catches' }],
  drafts: [{ id: 'new', values: { length: '18 1/2' } }],
  identifications: [{ status: 'queued', photo: { photoKey: 'queued.jpg' } }],
};

function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/formatVersion1/${fileName}`, import.meta.url));
}

async function openStoredSession() {
  const entries = Object.entries(JSON.parse(readFixture('storage.json')));
  const storage = createMemoryStorage(entries.map(([key, value]) => [key, JSON.stringify(value)]));
  return (await openSession(storage, 'imperial')).getState();
}

async function readStoredRecords(kind) {
  const store = (await openStoredSession()).stores[kind];
  await store.load();
  return store.getState().records;
}

describe('stored data', () => {
  test('opens as its account, with its settings', async () => {
    const { account, stores } = await openStoredSession();
    expect({ account, ...stores.settings.getState().value }).toMatchObject({
      account: ACCOUNT,
      units: 'metric',
      isOnboarded: true,
    });
  });

  test.each(Object.keys(EXPECTED_RECORDS))('opens its %s', async (kind) => {
    expect(await readStoredRecords(kind)).toMatchObject(EXPECTED_RECORDS[kind]);
  });

  test.each(BACKUP_KINDS)('its %s have every field of the current format', async (kind) => {
    expect(
      (await readStoredRecords(kind)).filter((record) => !isValidRecord(kind, record)),
    ).toEqual([]);
  });

  test('its catch with only a date has no time of day', async () => {
    expect((await readStoredRecords('catches')).map(hasTimeOfDay)).toEqual([true, false]);
  });
});

// A backup over 4 GB uses ZIP64 fields. The second fixture has them at a small size.
describe.each(['backup.zip', 'backup.zip64.zip'])('%s', (fileName) => {
  const phone = createPhone({ account: ACCOUNT });
  beforeAll(() => restoreArchive(phone, readFixture(fileName)));

  test.each(['catches', 'spots', 'tackleItems', 'drafts', 'identifications'])(
    'restores its %s',
    (kind) => {
      expect(listRecords(phone, kind)).toMatchObject(EXPECTED_RECORDS[kind]);
    },
  );

  test('restores its photos', () => {
    expect([...phone.photosByKey.keys()]).toEqual(['bass.jpg', 'queued.jpg']);
  });
});
