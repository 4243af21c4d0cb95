import { strToU8, unzipSync, zipSync } from 'fflate';

import { createMemoryReader } from '../../dev/fakes/createFakeDocuments';
import { createBackupArchive } from '../../dev/seed/createBackupArchive';
import { readBackup } from '../../services/transfer/readBackup';
import { writeBackup } from '../../services/transfer/writeBackup';
import { buildCatchRecord } from '../support/buildCatchRecord';
import { createPhone, listRecords, NOW, restoreArchive } from '../support/createPhone';

const RECORDS_PATH = 'records/catches-1.jsonl';
const photo = strToU8('photo contents');
const record = buildCatchRecord({ photoKey: 'a.jpg' });
const state = { records: { catches: [record] }, photos: { 'a.jpg': photo } };
const archive = await createBackupArchive(state);
const entries = unzipSync(archive);

const readArchive = (bytes) => readBackup(createMemoryReader(bytes));
const zipWith = (changedEntries) => zipSync({ ...entries, ...changedEntries });

function corruptText(text) {
  const bytes = Buffer.from(archive);
  bytes[bytes.indexOf(text)] ^= 1;
  return bytes;
}

describe('writing', () => {
  async function backUpPhone(phone, onChunk = () => {}) {
    return writeBackup({ ...phone, ownerId: phone.log.ownerId, time: NOW }, onChunk);
  }

  test('writes each photo before reading the next', async () => {
    const phone = createPhone({
      records: { catches: [record, buildCatchRecord({ id: 'b', photoKey: 'b.jpg' })] },
      photos: { 'a.jpg': photo, 'b.jpg': photo },
    });
    const readBytes = vi.spyOn(phone.photoFiles, 'readBytes');
    const readCounts = [];
    await backUpPhone(
      phone,
      (chunk) => chunk.length === photo.length && readCounts.push(readBytes.mock.calls.length),
    );
    expect(readCounts).toEqual([1, 2]);
  });

  test('leaves out the records and photos of another account', async () => {
    const phone = createPhone({ photos: state.photos });
    phone.storage.values.set('bob/catches/catch-1', JSON.stringify(record));
    expect((await backUpPhone(phone)).counts).toMatchObject({ catches: 0, photos: 0 });
  });

  test('includes guest records that an account has not adopted yet', async () => {
    const phone = createPhone({ account: { uid: 'ada', email: null } });
    phone.storage.values.set('guest/catches/catch-1', JSON.stringify(record));
    expect((await backUpPhone(phone)).counts.catches).toBe(1);
  });

  test('counts a photo that is not on the phone', async () => {
    expect((await backUpPhone(createPhone({ records: state.records }))).missingPhotoCount).toBe(1);
  });

  test('rejects when a chunk cannot be written', async () => {
    const failWrite = () => {
      throw new Error('Disk full');
    };
    await expect(backUpPhone(createPhone(state), failWrite)).rejects.toThrow('Disk full');
  });
});

describe('reading', () => {
  test('returns a photo that contains ZIP signatures intact', async () => {
    const bytes = strToU8('start PK\x07\x08 PK\x03\x04 PK\x01\x02 PK\x05\x06 end');
    const backup = await readArchive(
      await createBackupArchive({ ...state, photos: { 'a.jpg': bytes } }),
    );
    expect(await backup.readPhoto('a.jpg')).toEqual(bytes);
  });

  test('opens a backup that was unzipped and compressed again', async () => {
    expect((await readArchive(zipSync({ 'riffle-backup': entries }))).records.catches).toEqual([
      record,
    ]);
  });
});

describe('refusals', () => {
  test.each(['../a.jpg', 'photos/../../a.jpg', 'photos\\..\\a.jpg', '/a.jpg', 'C:/a.jpg'])(
    'refuses the path %s',
    async (path) => {
      await expect(readArchive(zipWith({ [path]: photo }))).rejects.toMatchObject({
        code: 'unsafeArchive',
      });
    },
  );

  test.each([
    [
      'an extreme compression ratio',
      'unsafeArchive',
      zipWith({ 'photos/b.jpg': new Uint8Array(1_000_000) }),
    ],
    ['a truncated archive', 'damagedArchive', archive.slice(0, -30)],
    ['a damaged manifest', 'damagedArchive', corruptText('riffle-backup')],
    ['a CSV file', 'notBackup', strToU8('Date,Species\n2026-05-02,Northern Pike')],
    ['another ZIP archive', 'notBackup', zipSync({ 'manifest.json': strToU8('{"name":"other"}') })],
    [
      'a later format version',
      'newerBackup',
      zipWith({
        'manifest.json': strToU8(
          '{"format":"riffle-backup","formatVersion":999,"createdAt":0,"recordCount":1}',
        ),
      }),
    ],
  ])('refuses %s', async (_, code, bytes) => {
    await expect(readArchive(bytes)).rejects.toMatchObject({ code });
  });

  test('stops inflating an entry that understates its size', async () => {
    const bytes = Buffer.from(zipWith({ 'photos/b.jpg': new Uint8Array(1_000_000) }));
    const sizeFieldOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100, sizeFieldOffset);
    expect(await (await readArchive(bytes)).readPhoto('b.jpg')).toBeNull();
  });
});

describe('damage', () => {
  test('a damaged photo is counted and its catch is restored', async () => {
    const phone = createPhone();
    const { damagedPhotoCount } = await restoreArchive(phone, corruptText('photo contents'));
    expect({ damagedPhotoCount, catches: listRecords(phone, 'catches') }).toEqual({
      damagedPhotoCount: 1,
      catches: [record],
    });
  });

  test('records that fail their checksum are counted', async () => {
    expect(await readArchive(corruptText('walleye'))).toMatchObject({
      damagedRecordCount: 1,
      records: { catches: [] },
    });
  });

  test.each([
    ['id', '../bob/catches/a'],
    ['photoKey', '../a.jpg'],
    ['caughtAt', 1.5],
    ['updatedAt', 1e18],
    ['lengthCm', '47'],
    ['weightKg', -5],
    ['notes', 'a'.repeat(2001)],
    ['timeZone', 'Mars/Olympus'],
    ['conditions', undefined],
    ['lure', { name: 'Jig', lureTypeId: 'unknown', color: '' }],
    ['sharedArea', { lat: 44.9731, lon: -93.2654 }],
    ['isPro', true],
  ])(
    'a catch with an invalid %s is left out, and the others are read',
    async (fieldName, value) => {
      const lines = [{ ...record, id: 'other', [fieldName]: value }, record].map((item) =>
        JSON.stringify(item),
      );
      expect(
        (await readArchive(zipWith({ [RECORDS_PATH]: [strToU8(lines.join('\n')), { level: 0 }] })))
          .records.catches,
      ).toEqual([record]);
    },
  );
});
