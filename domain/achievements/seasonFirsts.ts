import type { Catch } from '../catches';
import { getSpeciesKey } from '../log/speciesRecords';
import { getSeason } from '../season';
import { toWallClockDate } from '../time';
import type { SeasonBadge } from './badges';

const MONTHS_PER_SEASON = 3;

/** Numbers the seasons consecutively. December shares a number with the next January. */
export function getSeasonNumber({ caughtAt, utcOffsetMinutes }: Catch): number {
  const date = toWallClockDate(caughtAt, utcOffsetMinutes);
  return Math.floor((date.getUTCFullYear() * 12 + date.getUTCMonth() + 1) / MONTHS_PER_SEASON);
}

/** defaultLat gives the hemisphere of a record that has no position. */
export function getSeasonBadge(record: Catch, defaultLat: number): SeasonBadge {
  const monthIndex = toWallClockDate(record.caughtAt, record.utcOffsetMinutes).getUTCMonth();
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
