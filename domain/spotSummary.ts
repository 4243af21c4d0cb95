import type { Catch, CatchLure } from './catches';
import { groupBy } from './groups';
import { countCatchesBy } from './log/catchGroups';
import { getSpeciesKey } from './log/speciesRecords';

export interface SpotSummary {
  speciesCount: number;
  longestLengthCm: number | null;
  topSpeciesId: string | null;
  /** The lure that made the most catches. */
  bestLure: { lure: CatchLure; catchCount: number } | null;
}

export function groupCatchesBySpot(catches: readonly Catch[]): ReadonlyMap<string, Catch[]> {
  return groupBy(catches, ({ spotId }) => spotId);
}

/** Summarises one spot's catches, given newest first. A tie goes to the most recent. */
export function summarizeSpot(catches: readonly Catch[]): SpotSummary {
  const speciesGroups = countCatchesBy(catches, getSpeciesKey);
  const [lureGroup] = countCatchesBy(catches, ({ lure }) => lure && `${lure.name}\n${lure.color}`);
  const lure = lureGroup?.example.lure;
  const longestLengthCm = catches.reduce((max, { lengthCm }) => Math.max(max, lengthCm ?? 0), 0);
  return {
    speciesCount: speciesGroups.length,
    longestLengthCm: longestLengthCm > 0 ? longestLengthCm : null,
    topSpeciesId: speciesGroups[0]?.example.speciesId ?? null,
    bestLure: lure ? { lure, catchCount: lureGroup.count } : null,
  };
}
