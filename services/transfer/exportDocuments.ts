import moment from 'moment';

import { splitIntoBatches } from '../../domain/batches';
import type { Catch } from '../../domain/catches';
import { GUEST_ID } from '../../domain/records';
import type { Spot } from '../../domain/spots';
import {
  formatCsvHeader,
  formatCsvRows,
  type CsvOptions,
} from '../../domain/transfer/formatCatchesCsv';
import { formatSpotsGpx } from '../../domain/transfer/formatSpotsGpx';
import type { DocumentService, ExportedDocument } from '../documents';
import {
  DEVICE_ID,
  getValueKey,
  parseStoredJson,
  type KeyValueStorage,
} from '../storage/keyValueStorage';
import type { ReportProgress } from './progress';
import { writeBackup, type BackupSource, type BackupSummary } from './writeBackup';

const CSV_BATCH_SIZE = 250;

function createFileName(subject: string, extension: string): string {
  return `riffle-${subject}-${moment().format('YYYY-MM-DD')}.${extension}`;
}

export function exportBackup(
  documents: DocumentService,
  source: BackupSource,
  reportProgress?: ReportProgress,
): Promise<ExportedDocument<BackupSummary>> {
  return documents.writeDocument(
    { name: createFileName('backup', 'zip'), mimeType: 'application/zip' },
    (writeChunk) => writeBackup(source, writeChunk, reportProgress),
  );
}

export function exportCatches(
  documents: DocumentService,
  catches: readonly Catch[],
  options: CsvOptions,
  reportProgress?: ReportProgress,
): Promise<ExportedDocument> {
  return documents.writeDocument(
    { name: createFileName('catches', 'csv'), mimeType: 'text/csv' },
    async (writeChunk) => {
      const encoder = new TextEncoder();
      const batches = splitIntoBatches(catches, CSV_BATCH_SIZE);
      writeChunk(encoder.encode(formatCsvHeader(options)));
      for (const [index, batch] of batches.entries()) {
        await reportProgress?.(index / batches.length);
        writeChunk(encoder.encode(formatCsvRows(batch, options)));
      }
    },
  );
}

export function exportSpots(
  documents: DocumentService,
  spots: readonly Spot[],
  describeWater: (spot: Spot) => string,
): Promise<ExportedDocument> {
  return documents.writeDocument(
    { name: createFileName('spots', 'gpx'), mimeType: 'application/gpx+xml' },
    async (writeChunk) =>
      writeChunk(new TextEncoder().encode(formatSpotsGpx(spots, describeWater))),
  );
}

/** Returns the owner of the last session without opening it. */
export async function readLastOwnerId(storage: KeyValueStorage): Promise<string> {
  const session = Object(parseStoredJson(await storage.getItem(getValueKey(DEVICE_ID, 'session'))));
  return session.account?.uid ?? GUEST_ID;
}
