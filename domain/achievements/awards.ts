import { findSpecies } from '../../data/species';
import type { Catch } from '../catches';
import { buildSpeciesRecords, getSpeciesKey, type SpeciesRecords } from '../log/speciesRecords';
import { SPECIES_BADGES, STREAK_BADGES, type Badge } from './badges';
import { getSeasonBadge, getSeasonNumber } from './seasonFirsts';
import { getLongestDayCount, listStreaks } from './streaks';

/** Something that one catch adds to the log. */
export type Award =
  | { kind: 'newSpecies'; speciesCount: number }
  | { kind: 'personalBest'; lengthCm: number; previousLengthCm: number | null }
  | Badge;

/** Returns what the log has with record and lacks without it, the most notable award first. */
export function listAwards(record: Catch, catches: readonly Catch[], defaultLat: number): Award[] {
  const otherCatches = catches.filter(({ id }) => id !== record.id);
  const streakBadges = listStreakBadges(record, otherCatches);
  const speciesKey = getSpeciesKey(record);
  if (speciesKey === null) return streakBadges;

  const speciesRecords = buildSpeciesRecords(otherCatches);
  const speciesRecord = speciesRecords.get(speciesKey);
  const seasonNumber = getSeasonNumber(record);
  const isSeasonFirst = !otherCatches.some(
    (other) => getSpeciesKey(other) === speciesKey && getSeasonNumber(other) === seasonNumber,
  );
  return [
    ...(speciesRecord
      ? listPersonalBestAwards(record, speciesRecord.personalBest?.lengthCm ?? null)
      : listNewSpeciesAwards(record, speciesRecords)),
    ...streakBadges,
    ...(isSeasonFirst ? [getSeasonBadge(record, defaultLat)] : []),
  ];
}

function listStreakBadges(record: Catch, otherCatches: readonly Catch[]): Badge[] {
  const previousDayCount = getLongestDayCount(listStreaks(otherCatches));
  const dayCount = getLongestDayCount(listStreaks([record, ...otherCatches]));
  return STREAK_BADGES.filter(({ target }) => previousDayCount < target && target <= dayCount);
}

function listPersonalBestAwards({ lengthCm }: Catch, previousLengthCm: number | null): Award[] {
  const isLongest = lengthCm !== null && lengthCm > (previousLengthCm ?? 0);
  return isLongest ? [{ kind: 'personalBest', lengthCm, previousLengthCm }] : [];
}

function listNewSpeciesAwards(record: Catch, otherSpecies: SpeciesRecords): Award[] {
  const speciesCount = otherSpecies.size + 1;
  const rarity = findSpecies(record.speciesId)?.rarity;
  const isNewTier =
    rarity && [...otherSpecies.keys()].every((key) => findSpecies(key)?.rarity !== rarity);
  return [
    { kind: 'newSpecies', speciesCount },
    ...(isNewTier ? [{ kind: 'tier', rarity } as const] : []),
    ...SPECIES_BADGES.filter(({ target }) => target === speciesCount),
  ];
}
