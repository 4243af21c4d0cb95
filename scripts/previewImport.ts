import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { object, string } from 'yup';

import type { Catch } from '../domain/catches';
import { GUEST_ID } from '../domain/records';
import type { ImportChoices } from '../domain/transfer/import/detectLayout';
import { DATE_ORDERS } from '../domain/transfer/import/parseDateTime';
import { isRowSkipped } from '../domain/transfer/import/warnings';
import { TransferError } from '../domain/transfer/transferError';
import { hasTimeOfDay } from '../domain/transfer/unknownTime';
import { UNIT_SYSTEMS } from '../domain/units';
import { createI18n } from '../locales/i18n';
import {
  previewImport,
  readCsvDocument,
  type ImportPreview,
} from '../services/transfer/previewImport';
import { openFileDocument } from './openFileDocument';

const USAGE =
  'Usage: npm run --silent import:preview -- FILE [--units metric|imperial] [--date-order dayFirst|monthFirst]';
const choicesSchema = object({
  units: string().oneOf(UNIT_SYSTEMS).label('--units'),
  dateOrder: string().oneOf(DATE_ORDERS).label('--date-order'),
});

const t = createI18n().getFixedT('en', 'transfer');

function parseArguments(): { path: string; choices: ImportChoices } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { units: { type: 'string' }, 'date-order': { type: 'string' } },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  return {
    // npm runs a script in the project's root, and sets INIT_CWD to the caller's directory.
    path: resolve(process.env.INIT_CWD ?? '.', path),
    choices: choicesSchema.validateSync({ units: values.units, dateOrder: values['date-order'] }),
  };
}

/** Returns the fields of record that come from the file. */
function describeCatch(record: Catch, spotName: string | null): object {
  const { speciesId, customSpeciesName, timeZone, lengthCm, weightKg, isReleased, lure } = record;
  const { lat, lon, waterTempC, depthM, conditions, notes } = record;
  return {
    speciesId,
    customSpeciesName,
    caughtAt: new Date(record.caughtAt).toISOString(),
    hasTimeOfDay: hasTimeOfDay(record),
    timeZone,
    lengthCm,
    weightKg,
    isReleased,
    lure,
    spotName,
    lat,
    lon,
    waterTempC,
    depthM,
    conditions,
    notes,
  };
}

/** The app asks the open questions. Here each becomes a warning that names the assumption made. */
function listFileWarnings({ layout, openQuestions, unplacedSpotNames }: ImportPreview): object[] {
  const assumedUnits = layout.columns
    .filter((column) => column.isUnitAmbiguous)
    .map(({ header, unit }) => `${header} as ${unit?.symbol}`);
  const messages = {
    dateColumn: 'No column holds the date, so no row was read. Name that column "Date".',
    dateOrder: `"${layout.ambiguousDate}" is ambiguous and was read ${layout.dateOrder}. Pass --date-order.`,
    units: `The file states no unit. Read ${assumedUnits.join(', ')}. Pass --units.`,
  };
  return [
    ...openQuestions.map((code) => ({ code, message: messages[code] })),
    ...unplacedSpotNames.map((name) => ({
      code: 'unplacedSpot',
      message: `The spot "${name}" has no coordinates and was left out.`,
    })),
  ];
}

async function printPreview(): Promise<void> {
  const { path, choices } = parseArguments();
  const preview = await previewImport({
    table: await readCsvDocument(openFileDocument(path)),
    choices,
    savedRecords: { catches: [], spots: [], tackleItems: [] },
    defaultUnits: 'metric',
    ownerId: GUEST_ID,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    time: Date.now(),
    createId: randomUUID,
  });

  const spotNamesById = new Map(preview.spots.map(({ id, name }) => [id, name]));
  const catches = preview.catches.map((record) =>
    describeCatch(record, spotNamesById.get(record.spotId ?? '') ?? null),
  );
  const rowWarnings = preview.warnings.map((warning) => ({
    ...warning,
    isRowSkipped: isRowSkipped(warning),
    message: `${t('problems.row', { ...warning })}: ${t(`warnings.${warning.code}`, { ...warning })}`,
  }));
  console.log(
    JSON.stringify({ catches, warnings: [...listFileWarnings(preview), ...rowWarnings] }, null, 2),
  );
}

printPreview().catch((error: Error) => {
  console.error(
    error instanceof TransferError
      ? t(`errors.${error.code}.message`, { rowNumber: error.rowNumber })
      : error.message,
  );
  process.exitCode = 1;
});
