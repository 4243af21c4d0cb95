import {
  FIELD_SEPARATOR,
  INDEX_RADIX,
  ROW_SEPARATOR,
  type CompiledCatalogue,
} from '../../domain/catalogue/compiledCatalogue';
import { splitIntoGroups } from '../../domain/groups';
import type { LureTypeId } from '../../domain/lures';
import type { ProductRecord } from './createProducts';

interface Dictionary<Value> {
  values: Value[];
  getIndex(value: Value): number;
}

/** Lists the distinct `occurrences`, the most frequent first so that their indexes are short. */
function createDictionary<Value>(occurrences: readonly Value[]): Dictionary<Value> {
  const values = splitIntoGroups(occurrences, (value) => JSON.stringify(value))
    .sort((left, right) => right.length - left.length)
    .map(([value]) => value);
  const indexes = new Map(values.map((value, index) => [JSON.stringify(value), index]));
  return { values, getIndex: (value) => indexes.get(JSON.stringify(value)) ?? -1 };
}

function joinRows(rows: readonly (readonly string[])[]): string {
  const invalidField = rows
    .flat()
    .find((field) => field.includes(ROW_SEPARATOR) || field.includes(FIELD_SEPARATOR));
  if (invalidField) throw new Error(`"${invalidField}" contains a separator`);
  return rows.map((fields) => fields.join(FIELD_SEPARATOR)).join(ROW_SEPARATOR);
}

export function encodeCatalogue(
  products: readonly ProductRecord[],
  wellKnownIds: string[],
): CompiledCatalogue {
  const colors = createDictionary(products.flatMap((product) => product.colors));
  const targets = createDictionary(products.map(({ target }) => target));
  const getUsage = ({ lureTypeId, target }: ProductRecord): [LureTypeId, number] => [
    lureTypeId,
    targets.getIndex(target),
  ];
  const usages = createDictionary(products.map(getUsage));

  function encodeProduct(product: ProductRecord): string[] {
    const indexes = [usages.getIndex(getUsage(product)), ...product.colors.map(colors.getIndex)];
    return [product.model, ...indexes.map((index) => index.toString(INDEX_RADIX))];
  }

  return {
    wellKnownIds,
    targets: targets.values,
    usageTypeIds: usages.values.map(([lureTypeId]) => lureTypeId),
    usageTargetIndexes: usages.values.map(([, targetIndex]) => targetIndex),
    colors: joinRows(colors.values.map((color) => [color])),
    brands: splitIntoGroups(products, ({ brand, source }) => `${brand}/${source}`).map((group) => ({
      brand: group[0].brand,
      source: group[0].source,
      rows: joinRows(group.map(encodeProduct)),
      originalNames: joinRows(group.map(({ originalNames }) => originalNames)),
    })),
  };
}
