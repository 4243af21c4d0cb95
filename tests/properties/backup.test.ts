import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createBackupArchive } from '../../dev/seed/createBackupArchive';
import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { toFormValues } from '../../domain/catchForm/formValues';
import { LURE_TYPE_IDS } from '../../domain/lures';
import { formatCsvRows } from '../../domain/transfer/formatCatchesCsv';
import { TransferError } from '../../domain/transfer/transferError';
import { CLARITIES, COVERS } from '../../domain/water';
import { buildCatchRecord } from '../support/buildCatchRecord';
import { createPhone, listRecords, NOW, restoreArchive } from '../support/createPhone';

// Yielding between runs lets a Vitest worker answer its runner on a slow machine.
fc.configureGlobal({ asyncAfterEach: () => setImmediate() });

const SEED = 5;
const samples = createSampleRecords(2, 'guest', NOW);

const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
const text = fc.string({ unit: 'binary', minLength: 1, maxLength: 20 });
const time = fc.integer({ min: 0, max: NOW });
const lureFields = { name: text, color: text, lureTypeId: fc.constantFrom(...LURE_TYPE_IDS) };
const versionFields = { id: fc.uuid(), updatedAt: time };
const positionFields = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };

const catchWithPhoto = fc
  .record({
    ...versionFields,
    ...positionFields,
    caughtAt: time,
    timeZone: fc.constantFrom('America/Denver', 'Pacific/Chatham', 'Asia/Kolkata', '-05:00'),
    customSpeciesName: fc.option(text),
    lengthCm: fc.option(createNumber(0.1, 700)),
    weightKg: fc.option(createNumber(0.001, 1500)),
    isReleased: fc.option(fc.boolean()),
    lure: fc.option(fc.record(lureFields)),
    notes: text,
    photo: fc.option(fc.uint8Array({ maxLength: 2000 })),
  })
  .map(({ photo, ...fields }) => ({
    photo,
    record: buildCatchRecord({ ...fields, photoKey: photo && `${fields.id}.jpg` }),
  }));
const spot = fc
  .record({
    ...versionFields,
    ...positionFields,
    name: text,
    notes: text,
    clarity: fc.constantFrom(...CLARITIES),
    cover: fc.constantFrom(...COVERS),
  })
  .map((fields) => ({ ...samples.spots[0], ...fields }));
const tackleItem = fc
  .record({ ...versionFields, ...lureFields, quantity: fc.nat(999) })
  .map((fields) => ({ ...samples.tackleItems[0], ...fields }));

const phoneState = fc
  .tuple(
    fc.uniqueArray(catchWithPhoto, { selector: ({ record }) => record.id }),
    fc.array(spot),
    fc.array(tackleItem),
  )
  .map(([catches, spots, tackleItems]) => ({
    records: {
      catches: catches.map(({ record }) => record),
      drafts: catches.slice(0, 1).map(({ record }) => ({
        id: record.id,
        updatedAt: NOW,
        values: toFormValues(record, 'metric'),
      })),
      spots,
      tackleItems,
    },
    photos: Object.fromEntries(
      catches.filter(({ photo }) => photo).map(({ record, photo }) => [record.photoKey, photo]),
    ),
  }));

const catches = samples.catches.map((record) => ({ ...record, photoKey: 'a.jpg' }));
const photo = strToU8('photo contents');
const archive = await createBackupArchive(
  { records: { catches }, photos: { 'a.jpg': photo } },
  NOW,
);

const malformedArchive = fc
  .record({
    original: fc.constantFrom(archive, zipSync(unzipSync(archive))),
    // Distances count from the end, where the central directory is.
    edits: fc.array(fc.tuple(fc.oneof(fc.nat(250), fc.nat()), fc.nat(255)), {
      minLength: 1,
      maxLength: 4,
    }),
    length: fc.oneof(fc.constant(undefined), fc.constant(undefined), fc.nat(archive.length)),
  })
  .map(({ original, edits, length }) => {
    const bytes = original.slice();
    for (const [distance, value] of edits)
      bytes[bytes.length - 1 - (distance % bytes.length)] = value;
    return bytes.slice(0, length);
  });

test('a round trip restores every record and photo bit for bit', async () => {
  const property = fc.asyncProperty(phoneState, async (state) => {
    const phone = createPhone();
    await restoreArchive(phone, await createBackupArchive(state, NOW));
    const original = createPhone(state);
    expect(phone.storage.values).toEqual(original.storage.values);
    expect(phone.photosByKey).toEqual(original.photosByKey);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a malformed archive is refused, or restores only intact records and photos', async () => {
  const property = fc.asyncProperty(
    fc.oneof(malformedArchive, malformedArchive, fc.uint8Array({ maxLength: 200, size: 'max' })),
    async (bytes) => {
      const phone = createPhone();
      await restoreArchive(phone, bytes).catch((error) =>
        expect(error).toBeInstanceOf(TransferError),
      );
      expect(catches).toEqual(expect.arrayContaining(listRecords(phone, 'catches')));
      expect([photo]).toEqual(expect.arrayContaining([...phone.photosByKey.values()]));
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 700 });
});

test('a catch with any JSON in one field is left out, or can be edited and exported', async () => {
  const changedCatch = fc
    .tuple(fc.constantFrom(...Object.keys(catches[0])), fc.jsonValue())
    .map(([name, value]) => ({ ...catches[0], [name]: value }));
  const property = fc.asyncProperty(fc.oneof(changedCatch, fc.jsonValue()), async (value) => {
    const phone = createPhone();
    const entries = {
      ...unzipSync(archive),
      'records/catches-1.jsonl': strToU8(JSON.stringify(value)),
    };
    await restoreArchive(phone, zipSync(entries, { level: 0 }));
    for (const record of listRecords(phone, 'catches')) {
      expect(toFormValues(record, 'metric').length).not.toBe('NaN');
      expect(formatCsvRows([record], { units: 'metric', spotsById: new Map() })).not.toMatch(
        /NaN|\[object/,
      );
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: 300 });
});
