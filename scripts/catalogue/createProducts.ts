import {
  createProductId,
  type LureProduct,
  type ProductTarget,
} from '../../domain/catalogue/products';
import { splitIntoGroups } from '../../domain/groups';
import { classifyListing, parseLureTypeId } from './classifyListing';
import { findTarget } from './findTarget';
import { mergeListings, type MergedListing, type SourceRow } from './mergeListings';
import { readTable } from './readTable';

/** A product before its id, species, techniques and conditions are derived. */
export interface ProductRecord extends Pick<
  LureProduct,
  'brand' | 'model' | 'lureTypeId' | 'colors' | 'originalNames' | 'source'
> {
  target: ProductTarget;
}

function createListedProduct(listing: MergedListing): ProductRecord {
  const { brand, model, colors, originalNames, sourceSpecies } = listing;
  const lureTypeId = classifyListing(listing);
  if (!lureTypeId)
    throw new Error(`modelTypes.model-labelled.tsv has no rule for "${brand} ${model}"`);
  // The source assigns fish to many squid jigs by brand, although they catch none.
  const target = findTarget(lureTypeId === 'squid-jig' ? [] : sourceSpecies);
  return { brand, model, lureTypeId, colors, originalNames, source: 'listing', target };
}

function readStaples(): ProductRecord[] {
  return readTable('staples.model-labelled.tsv', [
    'brand',
    'model',
    'lureTypeId',
    'targets',
    'otherName',
  ]).map(({ brand, model, lureTypeId, targets, otherName }) => ({
    brand,
    model,
    lureTypeId: parseLureTypeId(lureTypeId),
    colors: [],
    originalNames: otherName ? [otherName] : [],
    source: 'staple',
    target: findTarget(targets.split('|').filter(Boolean)),
  }));
}

function sortProducts(products: ProductRecord[]): ProductRecord[] {
  const brandRanks = new Map(
    readTable('wellKnownBrands.model-labelled.tsv', ['brand']).map(({ brand }, rank) => [
      brand,
      rank,
    ]),
  );
  const getRank = ({ brand, source }: ProductRecord): number =>
    brandRanks.get(brand) ?? brandRanks.size + (source === 'staple' ? 0 : 1);
  const { compare } = new Intl.Collator('en', { numeric: true });
  return products.sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      compare(left.brand, right.brand) ||
      compare(left.model, right.model),
  );
}

/** Returns the products of `rows` and the staples, the well-known brands first. */
export function createProducts(rows: readonly SourceRow[]): ProductRecord[] {
  const products = [...mergeListings(rows).map(createListedProduct), ...readStaples()];
  const duplicate = splitIntoGroups(products, ({ brand, model }) =>
    createProductId(brand, model),
  ).find((group) => group.length > 1)?.[0];
  if (duplicate)
    throw new Error(`More than one product is named "${duplicate.brand} ${duplicate.model}"`);
  return sortProducts(products);
}
