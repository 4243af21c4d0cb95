import type { Position } from '../domain/position';
import { occursAt } from '../domain/regions';
import type { LookAlike, Species } from '../domain/species';
import lookAlikePairs from './lookAlikes.json';
import speciesRecords from './species.json';

function listLookAlikes(id: string): LookAlike[] {
  return lookAlikePairs
    .filter(({ speciesIds }) => speciesIds.includes(id))
    .flatMap(({ speciesIds, howToTell }) =>
      speciesIds
        .filter((speciesId) => speciesId !== id)
        .map((speciesId) => ({ speciesId, howToTell })),
    );
}

/** Every species, with those of one group adjacent. */
export const SPECIES: readonly Species[] = speciesRecords.map(
  (record) => ({ ...record, lookAlikes: listLookAlikes(record.id) }) as Species,
);

/** Removes case, accents, spaces and punctuation: "Large-Mouth" becomes "largemouth". */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const SPECIES_BY_ID = new Map(SPECIES.map((species) => [species.id, species]));

/** Sorted by id, which is the common name in kebab case. */
const SEARCH_ENTRIES = SPECIES.map((species) => ({
  species,
  names: [species.commonName, species.scientificName, ...species.aliases].map(normalizeName),
  commonNameWords: species.id.split('-'),
})).sort((first, second) => (first.species.id < second.species.id ? -1 : 1));

const SPECIES_BY_NAME = new Map(
  SEARCH_ENTRIES.flatMap(({ species, names }) => names.map((name) => [name, species] as const)),
);

export function findSpecies(id: string | null): Species | null {
  return id === null ? null : (SPECIES_BY_ID.get(id) ?? null);
}

/**
 * Resolves an id, common name, scientific name or alias. Returns null for a name that several
 * species share, such as "bass".
 */
export function findSpeciesByName(name: string): Species | null {
  return SPECIES_BY_NAME.get(normalizeName(name)) ?? null;
}

/** Returns the species that occur at position, or none outside the listed regions. */
export function findSpeciesAt(position: Position): Species[] {
  return SPECIES.filter((species) => occursAt(species, position));
}

/**
 * Returns the exact match, then species with a common-name word that starts with query, then those
 * with any name that contains it. An empty query returns every species in alphabetical order.
 */
export function searchSpecies(query: string): Species[] {
  const text = normalizeName(query);
  const matches = [
    ...SEARCH_ENTRIES.filter(({ names }) => names.includes(text)),
    ...SEARCH_ENTRIES.filter(({ commonNameWords }) =>
      commonNameWords.some((word) => word.startsWith(text)),
    ),
    ...SEARCH_ENTRIES.filter(({ names }) => names.some((name) => name.includes(text))),
  ];
  return [...new Set(matches)].map(({ species }) => species);
}
