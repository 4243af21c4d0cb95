import type { PlaceTable } from './placeTable';
import { addSynonyms, countDistinctiveLetters, createSearchText, splitWords } from './placeWords';

const PREFIX_LENGTH = 2;

export interface PlaceIndex {
  table: PlaceTable;
  /** For each row; see createSearchText. */
  nameTexts: string[];
  /** For each row; see countDistinctiveLetters. */
  letterCounts: Uint8Array;
  /** For each area of the table. */
  areaTexts: string[];
  /** The rows whose name has a word that starts with each two-letter prefix. */
  rowsByPrefix: Map<string, number[]>;
}

export function createPlaceIndex(table: PlaceTable): PlaceIndex {
  const nameTexts: string[] = [];
  const letterCounts = new Uint8Array(table.names.length);
  const rowsByPrefix = new Map<string, number[]>();

  table.names.forEach((name, row) => {
    const words = splitWords(name);
    const searchWords = addSynonyms(words);
    nameTexts.push(createSearchText(searchWords));
    letterCounts[row] = countDistinctiveLetters(words);
    for (const word of searchWords) {
      const prefix = word.slice(0, PREFIX_LENGTH);
      const rows = rowsByPrefix.get(prefix);
      if (!rows) rowsByPrefix.set(prefix, [row]);
      else if (rows.at(-1) !== row) rows.push(row);
    }
  });

  const areaTexts = table.areas.map(({ name, aliases }) =>
    createSearchText(splitWords(`${name} ${aliases}`)),
  );
  return { table, nameTexts, letterCounts, areaTexts, rowsByPrefix };
}

/** Returns a small superset of the rows whose name matches every one of words. */
export function findCandidateRows(index: PlaceIndex, words: readonly string[]): readonly number[] {
  const rowLists = words
    .filter((word) => word.length >= PREFIX_LENGTH)
    .map((word) => index.rowsByPrefix.get(word.slice(0, PREFIX_LENGTH)) ?? []);
  return rowLists.sort((a, b) => a.length - b.length)[0] ?? [];
}
