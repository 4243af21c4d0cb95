import { matchColorPattern } from '../../data/colorPatterns';
import type { SimilarProduct } from '../recognition';
import type { Catalogue } from './catalogue';
import { createProductId, type LureProduct } from './products';
import { compactText } from './text';

export const CLOSEST_PRODUCT_COUNT = 5;

export interface IdentifiedLure {
  /** The types that the lure may be, the most likely first. */
  lureTypeIds: readonly string[];
  colorPatternId: string | null;
  /** Products with similar photos. Brand and model are spelled as in the source data. */
  similarProducts: readonly SimilarProduct[];
}

function findBySourceName(
  products: readonly LureProduct[],
  { brand, model }: SimilarProduct,
): LureProduct | undefined {
  const normalizedModel = model.normalize('NFKC');
  const id = createProductId(brand, normalizedModel);
  const idPrefix = createProductId(brand, '');
  const modelKey = compactText(normalizedModel);
  // An original name includes the source's brand only if that is not the product's brand.
  const distributorName = `${brand} ${normalizedModel}`;

  return products.find(({ id: productId, originalNames }) =>
    productId.startsWith(idPrefix)
      ? productId === id || originalNames.some((name) => compactText(name) === modelKey)
      : originalNames.includes(distributorName),
  );
}

/**
 * Returns up to CLOSEST_PRODUCT_COUNT products of the lure's types: those with similar photos,
 * then those sold in its colour pattern, then the best known.
 */
export function findClosestProducts(
  { products }: Catalogue,
  { lureTypeIds, colorPatternId, similarProducts }: IdentifiedLure,
): LureProduct[] {
  const candidates = lureTypeIds.flatMap((lureTypeId) =>
    products.filter((product) => product.lureTypeId === lureTypeId),
  );
  const closest = new Set(
    [...similarProducts]
      .sort((left, right) => right.similarity - left.similarity)
      .flatMap((similarProduct) => findBySourceName(candidates, similarProduct) ?? []),
  );

  function addCandidates(isEligible: (product: LureProduct) => boolean): void {
    for (const candidate of candidates) {
      if (closest.size >= CLOSEST_PRODUCT_COUNT) return;
      if (isEligible(candidate)) closest.add(candidate);
    }
  }

  if (colorPatternId !== null)
    addCandidates(({ colors }) =>
      colors.some((color) => matchColorPattern(color) === colorPatternId),
    );
  addCandidates(() => true);
  return [...closest].slice(0, CLOSEST_PRODUCT_COUNT);
}
