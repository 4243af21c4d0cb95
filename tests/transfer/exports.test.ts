import Papa from 'papaparse';

import { createSampleRecords } from '../../dev/seed/createSampleRecords';
import { MINUTE_MS } from '../../domain/time';
import { formatCsvHeader, formatCsvRows } from '../../domain/transfer/formatCatchesCsv';
import { formatSpotsGpx } from '../../domain/transfer/formatSpotsGpx';
import { buildCatchRecord } from '../support/buildCatchRecord';
import { createPhone, NOW, previewCsv } from '../support/createPhone';

const records = createSampleRecords(12, 'guest', NOW);
const FORMULAS = ['=1+1', '+1', '-2 below', '@SUM(A1)', '=A1\nsecond line', "'=quoted"];

function formatCsv(catches, units = 'imperial') {
  const options = { units, spotsById: new Map(records.spots.map((spot) => [spot.id, spot])) };
  return formatCsvHeader(options) + formatCsvRows(catches, options);
}

function exportRow(fields) {
  const record = buildCatchRecord({ caughtAt: Date.parse('2026-06-14T11:05Z'), ...fields });
  return Papa.parse(formatCsv([record]), { header: true }).data[0];
}

describe('CSV', () => {
  test.each([...FORMULAS, '\t=1', ' =1'])('escapes the text %j', (notes) => {
    expect(exportRow({ notes }).Notes).toBe(`'${notes}`);
  });

  test.each(FORMULAS)('imports the escaped text %j as it was', async (notes) => {
    expect((await previewCsv(formatCsv([buildCatchRecord({ notes })]))).catches[0].notes).toBe(
      notes,
    );
  });

  test('leaves a negative number a number', () => {
    expect(exportRow({ lat: 45, lon: -93.25 }).Longitude).toBe('-93.25');
  });

  test('writes the time in the time zone of the catch', () => {
    expect(exportRow({ timeZone: '-05:00' })).toMatchObject({
      Date: '2026-06-14',
      Time: '06:05',
      'Time Zone': 'UTC-05:00',
    });
  });

  test('writes no time for a catch that has none', async () => {
    const { catches } = await previewCsv('Date,Fish\n2026-05-02,Pike');
    expect(exportRow(catches[0]).Time).toBe('');
  });

  test.each(['imperial', 'metric'])(
    'an export in %s units imports on another phone',
    async (units) => {
      const preview = await previewCsv(formatCsv(records.catches, units), {
        timeZone: 'Asia/Tokyo',
      });
      const expectedCatches = records.catches.map(
        ({ id, speciesId, timeZone, lure, lat, lon, notes, isReleased, ...record }) => ({
          id,
          speciesId,
          timeZone,
          lure,
          lat,
          lon,
          notes,
          isReleased,
          caughtAt: record.caughtAt - (record.caughtAt % MINUTE_MS),
          lengthCm: expect.closeTo(record.lengthCm),
          waterTempC: expect.closeTo(record.waterTempC),
          conditions: { pressureHpa: expect.closeTo(record.conditions.pressureHpa, 1) },
        }),
      );
      expect(preview).toMatchObject({ catches: expectedCatches, warnings: [], openQuestions: [] });
    },
  );

  test('the import recognises every exported column', async () => {
    const { layout } = await previewCsv(formatCsv(records.catches));
    expect(layout.columns.filter(({ field }) => field === null)).toEqual([]);
  });

  test('importing an export into its own log adds nothing', async () => {
    const preview = await previewCsv(formatCsv(records.catches), {
      phone: createPhone({ records }),
    });
    expect(preview).toMatchObject({ catches: [], spots: [] });
  });
});

describe('GPX', () => {
  const formatSpot = (fields) =>
    formatSpotsGpx([{ ...records.spots[0], ...fields }], () => 'Clear');

  test('writes coordinates without an exponent', () => {
    expect(formatSpot({ lat: 1e-7, lon: -93.522 })).toContain(
      '<wpt lat="0.0000001" lon="-93.5220000">',
    );
  });

  test('keeps markup in a name as text', () => {
    expect(formatSpot({ name: 'Tom & </name>\u0007' })).toContain(
      '<name>Tom &amp; &lt;/name&gt;</name>',
    );
  });
});
