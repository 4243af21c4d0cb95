import { LURE_TYPE_IDS, type LureTypeId } from '../../domain/lures';
import type { MergedListing } from './mergeListings';
import { readRules, readTable } from './readTable';

const MODEL_RULES = readRules('modelTypes.model-labelled.tsv', ['brand', 'lureTypeId']);
const KEYWORD_RULES = readRules('keywordTypes.model-labelled.tsv', ['families', 'lureTypeId']);
const FAMILIES = readTable('families.model-labelled.tsv', ['family', 'defaultType', 'categories']);

export function parseLureTypeId(text: string): LureTypeId {
  const lureTypeId = LURE_TYPE_IDS.find((id) => id === text);
  if (!lureTypeId) throw new Error(`"${text}" is not a lure type id`);
  return lureTypeId;
}

/**
 * Returns the type from the first rule that matches: a rule for the brand's model, a keyword that
 * is valid in the family of the source category, or that category's default. Null if none does.
 */
export function classifyListing({
  brand,
  model,
  sourceCategories,
}: Pick<MergedListing, 'brand' | 'model' | 'sourceCategories'>): LureTypeId | null {
  const { family, defaultType } = FAMILIES.find(({ categories }) =>
    categories.split('|').some((category) => sourceCategories.includes(category)),
  ) ?? { family: 'none', defaultType: '' };
  const rule =
    MODEL_RULES.find((modelRule) => modelRule.brand === brand && modelRule.regex.test(model)) ??
    KEYWORD_RULES.find(
      ({ families, regex }) =>
        (families === '*' || families.split(' ').includes(family)) && regex.test(model),
    );
  const lureTypeId = rule?.lureTypeId ?? defaultType;
  return lureTypeId ? parseLureTypeId(lureTypeId) : null;
}
