import { splitIntoBatches } from '../../domain/batches';
import { listOpenQuestions, type ImportQuestion } from '../../domain/transfer/import/choices';
import {
  detectLayout,
  type ImportChoices,
  type ImportLayout,
} from '../../domain/transfer/import/detectLayout';
import {
  createRowParser,
  type ImportContext,
  type ParsedRow,
} from '../../domain/transfer/import/parseRow';
import {
  planImport,
  type ImportPlan,
  type SavedRecords,
} from '../../domain/transfer/import/planImport';
import { checkFileSize, readTable, type Table } from '../../domain/transfer/import/readTable';
import type { UnitSystem } from '../../domain/units';
import type { PickedDocument } from '../documents';
import type { ReportProgress } from './progress';

export interface ImportRequest extends ImportContext {
  table: Table;
  choices: ImportChoices;
  savedRecords: SavedRecords;
  /** Assumed in the preview while a question is open. */
  defaultUnits: UnitSystem;
}

export interface ImportPreview extends ImportPlan {
  layout: ImportLayout;
  openQuestions: ImportQuestion[];
}

const ROW_BATCH_SIZE = 100;

/** Throws a TransferError for an unusable file, and does not open one that is too large. */
export async function readCsvDocument(document: PickedDocument): Promise<Table> {
  checkFileSize(document.byteCount ?? 0);
  const reader = await document.openReader();
  try {
    checkFileSize(reader.byteCount);
    return readTable(await reader.readBytes(0, reader.byteCount));
  } finally {
    reader.close();
  }
}

/** Returns how the table is read and what importing it would add. It writes nothing. */
export async function previewImport(
  request: ImportRequest,
  reportProgress?: ReportProgress,
): Promise<ImportPreview> {
  const { table, choices, savedRecords, defaultUnits, ...context } = request;
  const layout = detectLayout(table, choices, defaultUnits);
  const openQuestions = listOpenQuestions(layout, choices);
  const rows = openQuestions.includes('dateColumn') ? [] : table.rows;

  const parseRow = createRowParser(layout, choices, context);
  const parsedRows: ParsedRow[] = [];
  for (const batch of splitIntoBatches(rows, ROW_BATCH_SIZE)) {
    await reportProgress?.(parsedRows.length / rows.length);
    parsedRows.push(...batch.map(parseRow));
  }
  return { ...planImport(parsedRows, savedRecords, context), layout, openQuestions };
}
