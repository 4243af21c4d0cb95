import { findSpecies, SPECIES } from '../../data/species';
import type { Position } from '../position';
import { occursAt } from '../regions';
import { RARITIES, type Rarity, type Species } from '../species';
import type { SpeciesChoice, SpeciesRecords } from './speciesRecords';

export const COLLECTION_SCOPES = ['all', 'local', 'caught', 'uncaught'] as const;
export type CollectionScope = (typeof COLLECTION_SCOPES)[number];

export interface CollectionEntry extends SpeciesChoice {
  speciesKey: string;
  catchCount: number;
}

/** A tier is unlocked once caughtCount is positive. The counts do not depend on the scope. */
export interface Tier {
  rarity: Rarity;
  caughtCount: number;
  speciesCount: number;
  /** The species in scope, caught ones first. */
  entries: CollectionEntry[];
}

export function listTiers(
  speciesRecords: SpeciesRecords,
  scope: CollectionScope,
  position: Position | null,
): Tier[] {
  const isCaught = ({ id }: Species): boolean => speciesRecords.has(id);
  const scopePredicates: Record<CollectionScope, (species: Species) => boolean> = {
    all: () => true,
    local: (species) => position !== null && occursAt(species, position),
    caught: isCaught,
    uncaught: (species) => !isCaught(species),
  };

  return RARITIES.map((rarity) => {
    const tierSpecies = SPECIES.filter((species) => species.rarity === rarity);
    const caughtSpecies = tierSpecies.filter(isCaught);
    const entries = [...caughtSpecies, ...tierSpecies.filter(scopePredicates.uncaught)]
      .filter(scopePredicates[scope])
      .map(({ id }) => ({
        speciesKey: id,
        speciesId: id,
        customSpeciesName: null,
        catchCount: speciesRecords.get(id)?.catchCount ?? 0,
      }));
    return { rarity, caughtCount: caughtSpecies.length, speciesCount: tierSpecies.length, entries };
  });
}

/** Returns the caught species that are outside the species list, and so have no tier. */
export function listCustomEntries(speciesRecords: SpeciesRecords): CollectionEntry[] {
  return [...speciesRecords.values()]
    .filter(({ speciesKey }) => findSpecies(speciesKey) === null)
    .map(({ speciesKey, catchCount, firstCatch }) => ({
      speciesKey,
      speciesId: null,
      customSpeciesName: firstCatch.customSpeciesName,
      catchCount,
    }));
}
