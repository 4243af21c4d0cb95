import type { Accuracy } from './outcomes';

/** Named rows of named figures. */
export type Figures = Record<string, Record<string, number>>;

export interface Report {
  summary: Figures;
  byLabel: Record<string, Accuracy>;
}

export function printFigures(title: string, figures: Figures): void {
  const roundValues = (row: Record<string, number>): Record<string, number> =>
    Object.fromEntries(
      Object.entries(row).map(([name, value]) => [name, Number(value.toFixed(3))]),
    );
  console.log(title);
  console.table(
    Object.fromEntries(Object.entries(figures).map(([name, row]) => [name, roundValues(row)])),
  );
}
