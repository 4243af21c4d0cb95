import { findSpeciesByName, searchSpecies } from '../../data/species';
import { CATCH_LIMITS, type Catch } from '../catches';
import type { Position } from '../position';
import { occursAt } from '../regions';
import type { Species } from '../species';
import { getSpeciesKey, listRecentSpecies, type SpeciesChoice } from './speciesRecords';

export interface SpeciesOption {
  section: 'recent' | 'local' | 'all' | 'typed';
  choice: SpeciesChoice;
}

const MAX_RECENT_COUNT = 6;

function toChoice({ id }: Species): SpeciesChoice {
  return { speciesId: id, customSpeciesName: null };
}

/**
 * Returns each species that matches query once: recent ones, those that occur at position, then
 * the rest. A query that names no known species is itself the last option.
 */
export function listSpeciesOptions(
  query: string,
  catches: readonly Catch[],
  position: Position | null,
): SpeciesOption[] {
  const typedName = query.slice(0, CATCH_LIMITS.maxNameLength).trim();
  const matches = searchSpecies(typedName);
  const recentChoices = listRecentSpecies(catches, MAX_RECENT_COUNT).filter(
    ({ speciesId, customSpeciesName }) =>
      matches.some(({ id }) => id === speciesId) ||
      customSpeciesName?.toLowerCase().includes(typedName.toLowerCase()),
  );
  const isUnknownName = typedName !== '' && findSpeciesByName(typedName) === null;

  const optionsByKey = new Map<string | null, SpeciesOption>();
  function addSection(section: SpeciesOption['section'], choices: SpeciesChoice[]): void {
    for (const choice of choices) {
      const speciesKey = getSpeciesKey(choice);
      if (!optionsByKey.has(speciesKey)) optionsByKey.set(speciesKey, { section, choice });
    }
  }
  addSection('recent', recentChoices);
  addSection(
    'local',
    matches.filter((species) => position && occursAt(species, position)).map(toChoice),
  );
  addSection('all', matches.map(toChoice));
  if (isUnknownName) addSection('typed', [{ speciesId: null, customSpeciesName: typedName }]);
  return [...optionsByKey.values()];
}
