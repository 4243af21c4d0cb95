import { LURE_TYPES } from '../../data/lureTypes';
import { decodeCatalogue, type CatalogueEntry, type CompiledCatalogue } from './compiledCatalogue';
import type { LureProduct } from './products';
import { compactText } from './text';
import { createWordIndex, type WordIndex } from './wordIndex';

export interface Catalogue {
  /** Well-known lures first, then by brand and model. */
  products: readonly LureProduct[];
  productsById: ReadonlyMap<string, LureProduct>;
  /** In the order of `products`. */
  entries: readonly CatalogueEntry[];
  /** Each product's brand, model and original names without word breaks, for substring search. */
  compactNames: readonly string[];
  /** Indexes into `products` by brand and model. */
  nameIndex: WordIndex;
  /** Indexes into LURE_TYPES by type name. */
  typeIndex: WordIndex;
  /** Indexes into `products` for each element of LURE_TYPES. */
  productIndexesByType: readonly (readonly number[])[];
}

export function createCatalogue(compiled: CompiledCatalogue): Catalogue {
  const entries = decodeCatalogue(compiled);
  const products = entries.map(({ product }) => product);
  const productsById = new Map<string, LureProduct>();
  const productIndexesByType = new Map(LURE_TYPES.map(({ id }) => [id, [] as number[]]));

  products.forEach((product, productIndex) => {
    productsById.set(product.id, product);
    productIndexesByType.get(product.lureTypeId)?.push(productIndex);
  });

  return {
    products,
    productsById,
    entries,
    compactNames: products.map(({ id, originalNames }) =>
      originalNames.reduce((text, name) => `${text} ${compactText(name)}`, id),
    ),
    nameIndex: createWordIndex(products.map(({ brand, model }) => `${brand} ${model}`)),
    // Anglers type both "spinnerbait" and "spinner bait".
    typeIndex: createWordIndex(LURE_TYPES.map(({ name }) => name.replace('bait', '-bait'))),
    productIndexesByType: [...productIndexesByType.values()],
  };
}
