import type { Catch } from '../../catches';
import type { SpeciesChoice } from '../../log/speciesRecords';
import type { Spot } from '../../spots';
import type { TackleItem } from '../../tackle';
import { countFish, findNewCatches } from './findNewCatches';
import { linkRecords, type LinkedRecords } from './linkRecords';
import type { ImportContext, ParsedRow, RowCatch } from './parseRow';
import type { ImportWarning } from './warnings';

export interface SavedRecords {
  catches: readonly Catch[];
  spots: readonly Spot[];
  tackleItems: readonly TackleItem[];
}

/** A name in the file that belongs to no listed species, with the species that it is imported as. */
export interface UnknownSpecies extends SpeciesChoice {
  name: string;
  catchCount: number;
}

export interface ImportPlan extends LinkedRecords {
  /** Fish in the file that are already in the log. */
  duplicateCount: number;
  /** The most frequent first. */
  unknownSpecies: UnknownSpecies[];
  warnings: ImportWarning[];
}

/** Returns the records that importing parsedRows adds to savedRecords, in the file's order. */
export function planImport(
  parsedRows: readonly ParsedRow[],
  savedRecords: SavedRecords,
  context: ImportContext,
): ImportPlan {
  const rowCatches = parsedRows.flatMap(({ rowCatch }) => rowCatch ?? []);
  const newCatches = findNewCatches(rowCatches, savedRecords.catches);
  return {
    ...linkRecords(newCatches, savedRecords, context),
    duplicateCount: countFish(rowCatches) - newCatches.length,
    unknownSpecies: listUnknownSpecies(newCatches),
    warnings: parsedRows.flatMap(({ warnings }) => warnings),
  };
}

function listUnknownSpecies(rowCatches: readonly RowCatch[]): UnknownSpecies[] {
  const speciesByName = new Map<string, UnknownSpecies>();
  for (const { unknownSpeciesName: name, record } of rowCatches) {
    if (name === null) continue;
    const catchCount = (speciesByName.get(name.toLowerCase())?.catchCount ?? 0) + 1;
    speciesByName.set(name.toLowerCase(), {
      name,
      catchCount,
      speciesId: record.speciesId,
      customSpeciesName: record.customSpeciesName,
    });
  }
  return [...speciesByName.values()].sort((a, b) => b.catchCount - a.catchCount);
}
