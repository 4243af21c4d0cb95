import type { LureCondition, LureType, LureTypeId, Technique } from '../lures';
import { compactText } from './text';

/** What a lure is and what it is for: the fields by which the catalogue is filtered. */
export interface LureUsage {
  lureTypeId: LureTypeId;
  /** Species ids. Empty for lures whose target, such as squid, is not in the species list. */
  species: readonly string[];
  techniques: readonly Technique[];
  conditions: readonly LureCondition[];
}

/** `listing` comes from the source data; `staple` is a well-known lure that the data lacks. */
export type ProductSource = 'listing' | 'staple';

export interface LureProduct extends LureUsage {
  id: string;
  brand: string;
  model: string;
  /** The maker's colour names. Empty if the source lists none. */
  colors: readonly string[];
  /** Other spellings by which the product is found, mostly its Japanese name. */
  originalNames: readonly string[];
  source: ProductSource;
}

/** The fish for which a product is sold. */
export interface ProductTarget {
  species: readonly string[];
  isSaltwater: boolean;
  /** True if the product also suits the usual species of its lure type. */
  isGeneral: boolean;
}

/** Tackle items store this id, so it depends only on the letters and digits of the name. */
export function createProductId(brand: string, model: string): string {
  return `${compactText(brand)}-${compactText(model)}`;
}

export function createLureUsage(lureType: LureType, target: ProductTarget): LureUsage {
  const usesTypeSpecies = target.isGeneral || target.species.length === 0;
  const waterConditions: LureCondition[] = target.isSaltwater ? ['saltwater'] : [];
  return {
    lureTypeId: lureType.id,
    species: [...new Set([...target.species, ...(usesTypeSpecies ? lureType.species : [])])],
    techniques: lureType.techniques,
    conditions: [...new Set([...lureType.conditions, ...waterConditions])],
  };
}
