import type { ProductTarget } from '../../domain/catalogue/products';
import { readTable } from './readTable';

const TARGETS = readTable('targets.model-labelled.tsv', ['labels', 'water', 'scope', 'species']);

/** Maps the source's fish names to species ids. Throws if the target table lacks one of `labels`. */
export function findTarget(labels: readonly string[]): ProductTarget {
  const hasLabel = (row: { labels: string }, label: string): boolean =>
    row.labels.split('|').includes(label);

  const unknownLabel = labels.find((label) => !TARGETS.some((row) => hasLabel(row, label)));
  if (unknownLabel) throw new Error(`targets.model-labelled.tsv lacks "${unknownLabel}"`);

  const rows = TARGETS.filter((row) => labels.some((label) => hasLabel(row, label)));
  return {
    species: [...new Set(rows.flatMap((row) => row.species.split(' ')))].filter(Boolean),
    isSaltwater: rows.some((row) => row.water === 'salt'),
    isGeneral: rows.some((row) => row.scope === 'general'),
  };
}
