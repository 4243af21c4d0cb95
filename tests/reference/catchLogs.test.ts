import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function runPreview(fileName) {
  const path = join(process.env.REFERENCE_DIRECTORY, 'catch-logs', fileName);
  const env = { ...process.env, TZ: 'America/Denver' };
  return JSON.parse(
    execFileSync('npm', ['run', '--silent', 'import:preview', '--', path], {
      env,
      encoding: 'utf8',
    }),
  );
}

const matchDate = (date) => expect.stringContaining(date);

test('imports an Anglers’ Log export', () => {
  expect(runPreview('anglers_log.csv')).toMatchObject({
    catches: [
      {
        speciesId: 'walleye',
        lengthCm: 46.99,
        weightKg: expect.closeTo(1.021, 3),
        caughtAt: '2026-06-14T11:05:00.000Z',
      },
      ...Array(3).fill({ speciesId: 'bluegill' }),
      { speciesId: 'channel-catfish', lengthCm: 61, weightKg: 2.4, notes: '=night bite' },
    ],
    warnings: [],
  });
});

test('imports a spreadsheet with semicolons and a title row', () => {
  expect(runPreview('semicolon_title_row.csv')).toMatchObject({
    catches: [
      { speciesId: 'northern-pike', lengthCm: 82.5, caughtAt: matchDate('2026-05-17') },
      { speciesId: 'zander', weightKg: 1.45, caughtAt: matchDate('2026-06-03') },
    ],
    warnings: [],
  });
});

test('imports a US spreadsheet and reports its impossible longitude', () => {
  expect(runPreview('us_spreadsheet.csv')).toMatchObject({
    catches: [
      { speciesId: 'largemouth-bass', lengthCm: 43.18 },
      { customSpeciesName: 'Pickerel', caughtAt: matchDate('2025-08-03') },
      { customSpeciesName: 'Creek Chub', lat: null, lon: null },
    ],
    warnings: [{ rowNumber: 4, column: 'Longitude', value: '-790.9' }],
  });
});
