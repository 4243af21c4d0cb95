import type { Catch } from '../catches';

export type SpeciesChoice = Pick<Catch, 'speciesId' | 'customSpeciesName'>;

/** An angler's history with one species. */
export interface SpeciesRecord {
  speciesKey: string;
  catchCount: number;
  firstCatch: Catch;
  /** The longest catch; the earliest of equally long ones. Null if no catch has a length. */
  personalBest: Catch | null;
}

/** Keyed by getSpeciesKey, with the most recently caught species first. */
export type SpeciesRecords = ReadonlyMap<string, SpeciesRecord>;

const RECENT_CATCH_COUNT = 200;

/** Returns speciesId, a case-insensitive key of customSpeciesName, or null if both are null. */
export function getSpeciesKey({ speciesId, customSpeciesName }: SpeciesChoice): string | null {
  return speciesId ?? (customSpeciesName ? `custom:${customSpeciesName.toLowerCase()}` : null);
}

/** catches is sorted newest first. Unidentified fish belong to no species. */
export function buildSpeciesRecords(catches: readonly Catch[]): SpeciesRecords {
  const speciesRecords = new Map<string, SpeciesRecord>();
  catches.forEach((record) => {
    const speciesKey = getSpeciesKey(record);
    if (speciesKey === null) return;

    let speciesRecord = speciesRecords.get(speciesKey);
    if (!speciesRecord) {
      speciesRecord = { speciesKey, catchCount: 0, firstCatch: record, personalBest: null };
      speciesRecords.set(speciesKey, speciesRecord);
    }
    speciesRecord.catchCount++;
    speciesRecord.firstCatch = record;
    const bestLengthCm = speciesRecord.personalBest?.lengthCm ?? 0;
    if (record.lengthCm !== null && record.lengthCm >= bestLengthCm)
      speciesRecord.personalBest = record;
  });
  return speciesRecords;
}

/** Returns up to maxCount distinct species of the newest catches, the most recent first. */
export function listRecentSpecies(catches: readonly Catch[], maxCount: number): SpeciesChoice[] {
  return [...buildSpeciesRecords(catches.slice(0, RECENT_CATCH_COUNT)).values()]
    .slice(0, maxCount)
    .map(({ firstCatch: { speciesId, customSpeciesName } }) => ({ speciesId, customSpeciesName }));
}
