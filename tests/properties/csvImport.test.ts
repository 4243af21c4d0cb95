import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import Papa from 'papaparse';

import { isValidRecord } from '../../domain/transfer/backup/recordSchemas';
import { isRowSkipped } from '../../domain/transfer/import/warnings';
import { TransferError } from '../../domain/transfer/transferError';
import { createPhone, importCsv, previewCsv } from '../support/createPhone';

// Yielding between runs lets a Vitest worker answer its runner on a slow machine.
fc.configureGlobal({ asyncAfterEach: () => setImmediate() });

const SEED = 5;

const VALID_CELLS = {
  Date: '6/14/2026',
  Time: '6:05 AM',
  'Time Zone': 'America/Chicago',
  Species: 'Walleye',
  Length: '18 ½ in',
  Weight: '2 lbs 4 oz',
  oz: '3',
  Bait: 'Jig',
  Spot: 'Reef',
  Latitude: '46.25',
  Longitude: '-93.65',
  Depth: '12',
  'Water Temp': '64°F',
  Pressure: '1,013 MB',
  'Riffle ID': 'a1',
  Notes: 'Slow, "steady"',
};

/** Returns an arbitrary of text with a few characters replaced. */
function createEditedText(text) {
  const insertion = fc.oneof(
    fc.constantFrom(...'",;\n\r\t-/.:09e½\0', '9'.repeat(400)),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  return fc
    .array(fc.tuple(fc.nat(text.length), fc.nat(3), insertion), { maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (result, [index, length, inserted]) =>
          result.slice(0, index) + inserted + result.slice(index + length),
        text,
      ),
    );
}

const malformedRow = fc.record(
  Object.fromEntries(
    Object.entries(VALID_CELLS).map(([header, cell]) => [
      header,
      fc.oneof(fc.constant(cell), createEditedText(cell)),
    ]),
  ),
);
const malformedRows = fc.array(malformedRow, { minLength: 1, maxLength: 4 });
const malformedFile = fc.oneof(
  malformedRows.map((rows) => Papa.unparse(rows)),
  createEditedText(Papa.unparse([VALID_CELLS, VALID_CELLS])),
  fc.uint8Array(),
);

test('a malformed file is refused, or yields only valid records', async () => {
  const property = fc.asyncProperty(malformedFile, (content) =>
    previewCsv(content).then(
      ({ catches, spots }) =>
        catches.every((record) => isValidRecord('catches', record)) &&
        spots.every((spot) => isValidRecord('spots', spot)),
      (error) => error instanceof TransferError,
    ),
  );
  await fc.assert(property, { seed: SEED, numRuns: 400 });
});

test('each row becomes a catch or is listed as left out', async () => {
  const property = fc.asyncProperty(malformedRows, async (rows) => {
    const { catches, warnings } = await previewCsv(Papa.unparse(rows));
    expect(catches.length + warnings.filter(isRowSkipped).length).toBe(rows.length);
  });
  await fc.assert(property, { seed: SEED, numRuns: 200 });
});

test('importing any file twice adds nothing', async () => {
  const property = fc.asyncProperty(malformedRows, async (rows) => {
    const phone = createPhone();
    await importCsv(phone, Papa.unparse(rows));
    expect(await importCsv(phone, Papa.unparse(rows))).toMatchObject({ catches: [], spots: [] });
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
