import { compactText, JAPANESE_PATTERN } from '../../domain/catalogue/text';
import { splitIntoGroups, type Group } from '../../domain/groups';
import { cleanColor } from './cleanColor';
import { cleanName, type CleanName } from './cleanName';

export const SOURCE_COLUMNS = [
  'brand',
  'model',
  'colour',
  'source_category',
  'source_species',
] as const;
export type SourceRow = Record<(typeof SOURCE_COLUMNS)[number], string>;

/** All that the source says about one product, under any spelling. */
export interface MergedListing extends CleanName {
  /** The source's spellings of the model, after the source's brand if that is not the maker. */
  originalNames: string[];
  sourceCategories: string[];
  sourceSpecies: string[];
}

/** The rows that share one spelling of brand and model. */
interface Listing extends CleanName {
  originalName: string;
  rows: SourceRow[];
}

/** A size within a model name, with any buoyancy code: "70", "3.8", "F160", "110SP", "85F/92F". */
const SIZE_PATTERN = / F?\d[\d.]*[A-Z]{0,3}(\/\S+)?( (F|S|SP|SS))?(?= |$)/g;

function removeDuplicateNames(names: string[]): string[] {
  return splitIntoGroups(names, compactText).map(([name]) => name);
}

/** Returns a key that is equal for the spellings of one model. */
function createMergeKey({ brand, model }: Pick<CleanName, 'brand' | 'model'>): string {
  const words = model
    .toLowerCase()
    .replace(/\bii\b/g, '2')
    .replace(/^the /, '')
    .replace(/(?<=head|jig|grub|worm|tube|spoon|wiggler)s\b/g, '');
  const modelKey = compactText(words)
    .replaceAll('claw', 'craw')
    .replaceAll('hawg', 'hog')
    .replaceAll('vibe', 'vib');
  return `${brand}/${modelKey}`;
}

/** Returns a key that is equal for all spellings and sizes of one model. */
export function createModelKey({ brand, model }: Pick<CleanName, 'brand' | 'model'>): string {
  return createMergeKey({ brand, model: model.replace(SIZE_PATTERN, '') });
}

function hasSize({ model }: Listing): boolean {
  return model.search(SIZE_PATTERN) >= 0;
}

/** A model that is listed without a size and with only one size is a single product. */
function mergeSingleSize(sizeGroups: Group<Group<Listing>>): Group<Listing>[] {
  if (sizeGroups.filter(([listing]) => hasSize(listing)).length > 1) return sizeGroups;
  const [firstGroup, ...otherGroups] = sizeGroups.sort(
    ([left], [right]) => Number(hasSize(left)) - Number(hasSize(right)),
  );
  return [[...firstGroup, ...otherGroups.flat()]];
}

/** Prefers more word breaks, then the maker's own spelling over a translation. */
function scoreSpelling({ model, originalName }: Listing): number {
  return model.split(/\W+(?=\w)/).length * 2 + (JAPANESE_PATTERN.test(originalName) ? 0 : 1);
}

function createListing(rows: Group<SourceRow>): Listing | null {
  const [{ brand, model }] = rows;
  const name = cleanName(brand, model);
  if (!name) return null;
  const isMaker = compactText(brand) === compactText(name.brand);
  return { ...name, originalName: (isMaker ? model : `${brand} ${model}`).normalize('NFKC'), rows };
}

/** Names the product after the first of `listings`. */
function mergeGroup(listings: Group<Listing>): MergedListing {
  const [{ brand, model }] = listings;
  const rows = listings.flatMap((listing) => listing.rows);
  const sourceColors = new Set([
    ...rows.map((row) => row.colour),
    ...listings.flatMap((listing) => listing.colors),
  ]);
  return {
    brand,
    model,
    colors: removeDuplicateNames([...sourceColors].flatMap((color) => cleanColor(color) ?? [])),
    originalNames: removeDuplicateNames([
      model,
      ...listings.map((listing) => listing.originalName),
    ]).slice(1),
    sourceCategories: [...new Set(rows.flatMap((row) => row.source_category.split('|')))].filter(
      Boolean,
    ),
    sourceSpecies: [...new Set(rows.flatMap((row) => row.source_species.split('|')))].filter(
      Boolean,
    ),
  };
}

/** Translates `rows`, drops those that are not lures, and merges the rest by brand and model. */
export function mergeListings(rows: readonly SourceRow[]): MergedListing[] {
  const listings = splitIntoGroups(rows, ({ brand, model }) => `${brand}/${model}`).flatMap(
    (group) => createListing(group) ?? [],
  );
  const spellingGroups = splitIntoGroups(listings, createMergeKey).map((group) =>
    group.sort((left, right) => scoreSpelling(right) - scoreSpelling(left)),
  );
  return splitIntoGroups(spellingGroups, ([listing]) => createModelKey(listing))
    .flatMap(mergeSingleSize)
    .map(mergeGroup);
}
