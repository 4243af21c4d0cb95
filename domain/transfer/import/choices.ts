import type { SpeciesChoice } from '../../log/speciesRecords';
import type { ImportChoices, ImportLayout } from './detectLayout';
import type { ImportField } from './fields';
import type { FileUnit } from './measurementUnits';

export type ImportQuestion = 'dateColumn' | 'dateOrder' | 'units';

/** Returns what the file leaves open and choices does not answer. */
export function listOpenQuestions(
  { columns, ambiguousDate }: ImportLayout,
  choices: ImportChoices,
): ImportQuestion[] {
  if (!columns.some(({ field }) => field === 'date')) return ['dateColumn'];
  const questions: ImportQuestion[] = [];
  if (ambiguousDate !== null && !choices.dateOrder) questions.push('dateOrder');
  if (columns.some(({ isUnitAmbiguous }) => isUnitAmbiguous) && !choices.units)
    questions.push('units');
  return questions;
}

/** Returns choices with field moved to the column at columnIndex. Notes can have several columns. */
export function assignField(
  choices: ImportChoices,
  { columns }: ImportLayout,
  columnIndex: number,
  field: ImportField | null,
): ImportChoices {
  const previousColumn =
    field === 'notes' ? undefined : columns.find((column) => column.field === field);
  return {
    ...assignUnit(choices, columnIndex, undefined),
    fields: {
      ...choices.fields,
      ...(previousColumn && { [previousColumn.index]: null }),
      [columnIndex]: field,
    },
  };
}

export function assignUnit(
  choices: ImportChoices,
  columnIndex: number,
  unit: FileUnit | undefined,
): ImportChoices {
  return { ...choices, columnUnits: { ...choices.columnUnits, [columnIndex]: unit } };
}

export function assignSpecies(
  choices: ImportChoices,
  name: string,
  species: SpeciesChoice,
): ImportChoices {
  return { ...choices, species: new Map(choices.species).set(name.toLowerCase(), species) };
}
