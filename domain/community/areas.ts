import { sumBy } from '../arithmetic';
import type { LureTypeId } from '../lures';
import type { Position } from '../position';
import { getDayNumber } from '../time';
import { getPostArea, toKnownLureTypeId, type PostContent, type PostLocation } from './posts';

export const RECENT_DAY_COUNT = 30;

/** The number of visible posts of one species on one lure type on one day. */
export interface CatchTally {
  caughtDay: number;
  speciesId: string | null;
  lureTypeId: LureTypeId | null;
  catchCount: number;
}

/** The recent posts at one rounded position, as anonymous counts that a function maintains. */
export interface AreaActivity extends PostLocation {
  lastCaughtDay: number;
  tallies: CatchTally[];
}

/** The 0.1° square centred on lat and lon, as the Spots map draws it. */
export interface CommunityArea extends Position {
  id: string;
  catchCount: number;
  topSpeciesId: string | null;
}

interface RankedCount<Id> {
  id: Id;
  catchCount: number;
}

/** A species with the lure types that caught it, most catches first. */
export interface Tactic {
  speciesId: string;
  catchCount: number;
  lureTypes: RankedCount<LureTypeId>[];
}

export function getAreaId({ roundedLat, roundedLon }: PostLocation): string {
  return `${roundedLat.toFixed(1)}_${roundedLon.toFixed(1)}`;
}

/** Returns the day number of the first of the RECENT_DAY_COUNT days that end at time. */
export function getFirstRecentDay(time: number): number {
  return getDayNumber(time, 0) - RECENT_DAY_COUNT + 1;
}

export function selectRecentTallies(tallies: CatchTally[], time: number): CatchTally[] {
  const firstRecentDay = getFirstRecentDay(time);
  return tallies.filter(({ caughtDay }) => caughtDay >= firstRecentDay);
}

export function tallyPosts(posts: PostContent[]): CatchTally[] {
  const talliesByKey = new Map<string, CatchTally>();
  for (const { caughtDay, speciesId, lure } of posts) {
    const lureTypeId = lure?.lureTypeId ?? null;
    const key = JSON.stringify([caughtDay, speciesId, lureTypeId]);
    const catchCount = (talliesByKey.get(key)?.catchCount ?? 0) + 1;
    talliesByKey.set(key, { caughtDay, speciesId, lureTypeId, catchCount });
  }
  return [...talliesByKey.values()];
}

/** Sums tallies by id, largest first. Tallies whose id is null are left out. */
function rankTallies<Id extends string>(
  tallies: CatchTally[],
  getId: (tally: CatchTally) => Id | null,
): RankedCount<Id>[] {
  const countsById = new Map<Id, number>();
  for (const tally of tallies) {
    const id = getId(tally);
    if (id !== null) countsById.set(id, (countsById.get(id) ?? 0) + tally.catchCount);
  }
  return [...countsById]
    .map(([id, catchCount]) => ({ id, catchCount }))
    .sort((a, b) => b.catchCount - a.catchCount || (a.id < b.id ? -1 : 1));
}

/** Returns what has been catching what in activities during the recent days that end at time. */
export function rankTactics(activities: AreaActivity[], time: number): Tactic[] {
  const tallies = activities.flatMap((activity) => selectRecentTallies(activity.tallies, time));
  return rankTallies(tallies, (tally) => tally.speciesId).map(({ id, catchCount }) => {
    const speciesTallies = tallies.filter((tally) => tally.speciesId === id);
    const lureTypes = rankTallies(speciesTallies, (tally) => toKnownLureTypeId(tally.lureTypeId));
    return { speciesId: id, catchCount, lureTypes };
  });
}

export function toCommunityArea(activity: AreaActivity, time: number): CommunityArea {
  const tallies = selectRecentTallies(activity.tallies, time);
  return {
    id: getAreaId(activity),
    ...getPostArea(activity),
    catchCount: sumBy(tallies, (tally) => tally.catchCount),
    topSpeciesId: rankTallies(tallies, (tally) => tally.speciesId)[0]?.id ?? null,
  };
}
