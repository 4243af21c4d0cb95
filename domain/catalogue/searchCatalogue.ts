import type { LureCondition, LureTypeId, Technique } from '../lures';
import type { Catalogue } from './catalogue';
import { matchQuery } from './matchQuery';
import type { LureProduct, LureUsage } from './products';

/** A null field matches every product. */
export interface CatalogueFilters {
  speciesId: string | null;
  technique: Technique | null;
  condition: LureCondition | null;
  lureTypeId: LureTypeId | null;
}

type FilterName = keyof CatalogueFilters;

/** For each filter, the result count that each of its options would give. Zero counts are absent. */
export type OptionCounts = Record<FilterName, ReadonlyMap<string, number>>;

export const NO_FILTERS: CatalogueFilters = {
  speciesId: null,
  technique: null,
  condition: null,
  lureTypeId: null,
};

function matchesFilters(
  usage: LureUsage,
  { speciesId, technique, condition, lureTypeId }: CatalogueFilters,
): boolean {
  return (
    (lureTypeId === null || usage.lureTypeId === lureTypeId) &&
    (technique === null || usage.techniques.includes(technique)) &&
    (condition === null || usage.conditions.includes(condition)) &&
    (speciesId === null || usage.species.includes(speciesId))
  );
}

/** Returns the products that match `query` and all `filters`, the best match first. */
export function searchCatalogue(
  catalogue: Catalogue,
  query: string,
  filters: CatalogueFilters = NO_FILTERS,
): LureProduct[] {
  return matchQuery(catalogue, query)
    .filter(({ usage }) => matchesFilters(usage, filters))
    .map(({ product }) => product);
}

/** Counts each filter's options under `query` and the other three filters. */
export function countFilterOptions(
  catalogue: Catalogue,
  query: string,
  filters: CatalogueFilters,
): OptionCounts {
  const productCounts = new Map<LureUsage, number>();
  for (const { usage } of matchQuery(catalogue, query))
    productCounts.set(usage, (productCounts.get(usage) ?? 0) + 1);

  function countOptions(
    filterName: FilterName,
    getOptions: (usage: LureUsage) => readonly string[],
  ): Map<string, number> {
    const otherFilters = { ...filters, [filterName]: null };
    const counts = new Map<string, number>();
    productCounts.forEach((productCount, usage) => {
      if (!matchesFilters(usage, otherFilters)) return;
      for (const option of getOptions(usage))
        counts.set(option, (counts.get(option) ?? 0) + productCount);
    });
    return counts;
  }

  return {
    speciesId: countOptions('speciesId', ({ species }) => species),
    technique: countOptions('technique', ({ techniques }) => techniques),
    condition: countOptions('condition', ({ conditions }) => conditions),
    lureTypeId: countOptions('lureTypeId', ({ lureTypeId }) => [lureTypeId]),
  };
}
