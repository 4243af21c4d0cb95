import { findSpecies } from '../../data/species';
import type { Catch } from '../catches';
import { convertFromMetric, convertToMetric, type UnitSystem } from '../units';
import type { SpeciesRecords } from './speciesRecords';

/** The personal best of one species. */
export interface Trophy {
  record: Catch;
  lengthCm: number;
  /** The length that counts as a trophy. Null for a species outside the species list. */
  trophyLengthCm: number | null;
}

/** Rounds an approximate length from the species list to a whole number of inches or centimetres. */
export function roundToWholeUnits(lengthCm: number, units: UnitSystem): number {
  return convertToMetric('length', Math.round(convertFromMetric('length', lengthCm, units)), units);
}

/** Returns one trophy for each species that has a length, the longest first. */
export function listTrophies(speciesRecords: SpeciesRecords, units: UnitSystem): Trophy[] {
  return [...speciesRecords.values()]
    .flatMap(({ personalBest: record }) => {
      if (!record?.lengthCm) return [];
      const species = findSpecies(record.speciesId);
      const trophyLengthCm = species && roundToWholeUnits(species.trophyLengthCm, units);
      return { record, lengthCm: record.lengthCm, trophyLengthCm };
    })
    .sort((a, b) => b.lengthCm - a.lengthCm);
}
