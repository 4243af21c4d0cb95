import type { Catch } from '../catches';
import { getMonthNumber, MONTHS_PER_YEAR } from '../log/periods';
import { getSpeciesKey } from '../log/speciesRecords';
import { getSeason } from '../season';
import type { SeasonBadge } from './badges';

const MONTHS_PER_SEASON = 3;

/** Numbers the seasons consecutively. December shares a number with the next January. */
export function getSeasonNumber(record: Catch): number {
  return Math.floor((getMonthNumber(record) + 1) / MONTHS_PER_SEASON);
}

/** defaultLat gives the hemisphere of a record that has no position. */
export function getSeasonBadge(record: Catch, defaultLat: number): SeasonBadge {
  const monthIndex = getMonthNumber(record) % MONTHS_PER_YEAR;
  return { kind: 'seasonFirst', season: getSeason(monthIndex, record.lat ?? defaultLat) };
}

/** Returns the earliest catch of each species in each season. catches is sorted newest first. */
export function listSeasonFirsts(catches: readonly Catch[]): Catch[] {
  const firstCatches = new Map<string, Catch>();
  for (const record of catches) {
    const speciesKey = getSpeciesKey(record);
    if (speciesKey !== null) firstCatches.set(`${getSeasonNumber(record)} ${speciesKey}`, record);
  }
  return [...firstCatches.values()].sort((a, b) => b.caughtAt - a.caughtAt);
}
