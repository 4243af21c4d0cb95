import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

/** Reads a delimited file with a header row. Throws if a row is malformed or a column is missing. */
export function readRows<Column extends string>(
  path: string,
  delimiter: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  const { data, errors, meta } = Papa.parse<Record<Column, string>>(readFileSync(path, 'utf8'), {
    delimiter,
    header: true,
    skipEmptyLines: true,
  });
  const missingColumns = columns.filter((column) => !meta.fields?.includes(column));
  if (missingColumns.length > 0)
    throw new Error(`${path} has no column ${missingColumns.join(', ')}`);
  const [error] = errors;
  if (error) throw new Error(`${path}, row index ${error.row}: ${error.message}`);
  return data;
}

/** Reads a tab-separated file from the tables directory. */
export function readTable<Column extends string>(
  fileName: string,
  columns: readonly Column[],
): Record<Column, string>[] {
  return readRows(join(__dirname, 'tables', fileName), '\t', columns);
}

/** Reads a table whose `pattern` column holds regular expressions, and compiles them with `flags`. */
export function readRules<Column extends string>(
  fileName: string,
  columns: readonly Column[],
  flags = 'i',
): (Record<Column, string> & { regex: RegExp })[] {
  return readTable(fileName, [...columns, 'pattern']).map((row) => ({
    ...row,
    regex: new RegExp(row.pattern, flags),
  }));
}
