import type { Catch, CatchLure } from './catches';

export interface SpotSummary {
  speciesCount: number;
  longestLengthCm: number | null;
  topSpeciesId: string | null;
  /** The lure that made the most catches. */
  bestLure: { lure: CatchLure; catchCount: number } | null;
}

/** Groups catches by key in their given order, leaving out those whose key is null. */
function groupCatches(
  catches: readonly Catch[],
  getKey: (record: Catch) => string | null,
): Map<string, Catch[]> {
  const groups = new Map<string, Catch[]>();
  for (const record of catches) {
    const key = getKey(record);
    if (key === null) continue;
    const group = groups.get(key) ?? [];
    group.push(record);
    groups.set(key, group);
  }
  return groups;
}

function findLargestGroup(groups: Map<string, Catch[]>): Catch[] {
  return [...groups.values()].reduce((a, b) => (b.length > a.length ? b : a), []);
}

export function groupCatchesBySpot(catches: readonly Catch[]): ReadonlyMap<string, Catch[]> {
  return groupCatches(catches, ({ spotId }) => spotId);
}

/** Summarises one spot's catches, given newest first. A tie goes to the most recent. */
export function summarizeSpot(catches: readonly Catch[]): SpotSummary {
  const bySpecies = groupCatches(catches, (record) => record.speciesId ?? record.customSpeciesName);
  const byLure = groupCatches(catches, ({ lure }) => lure && `${lure.name}\n${lure.color}`);
  const bestLureCatches = findLargestGroup(byLure);
  const lure = bestLureCatches[0]?.lure;
  const longestLengthCm = catches.reduce((max, { lengthCm }) => Math.max(max, lengthCm ?? 0), 0);
  return {
    speciesCount: bySpecies.size,
    longestLengthCm: longestLengthCm > 0 ? longestLengthCm : null,
    topSpeciesId: findLargestGroup(bySpecies)[0]?.speciesId ?? null,
    bestLure: lure ? { lure, catchCount: bestLureCatches.length } : null,
  };
}
