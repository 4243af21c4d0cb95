import { findSpecies } from '../../data/species';
import { getCatchDayNumber, type Catch } from '../catches';
import { buildSpeciesRecords } from '../log/speciesRecords';
import { BADGES, type Badge, type MilestoneBadge } from './badges';
import { getSeasonBadge, listSeasonFirsts } from './seasonFirsts';
import { getCurrentDayCount, listStreaks, type Streak } from './streaks';

/** The state of one badge. It is never stored, so correcting a catch corrects it. */
export interface Achievement {
  badge: Badge;
  /** The catches that earned the badge, newest first. Only a season badge has several. */
  earningCatches: Catch[];
  /** The time of the earliest earning catch, or null while the badge is locked. */
  unlockedAt: number | null;
  /** Set for a milestone that is still locked. */
  progress: { count: number; target: number } | null;
}

/** Returns the first catch of the day on which a streak first reached dayCount. */
function listStreakCatches(
  catches: readonly Catch[],
  streaks: readonly Streak[],
  dayCount: number,
): Catch[] {
  const firstStreak = streaks.findLast((streak) => streak.dayCount >= dayCount);
  if (!firstStreak) return [];
  const dayNumber = firstStreak.firstDayNumber + dayCount - 1;
  return catches.filter((record) => getCatchDayNumber(record) === dayNumber).slice(-1);
}

/** Returns one achievement for each badge. catches is sorted newest first. */
export function listAchievements(
  catches: readonly Catch[],
  todayNumber: number,
  defaultLat: number,
): Achievement[] {
  const streaks = listStreaks(catches);
  const seasonFirsts = listSeasonFirsts(catches);
  const speciesFirsts = [...buildSpeciesRecords(catches).values()]
    .map(({ firstCatch }) => firstCatch)
    .sort((a, b) => a.caughtAt - b.caughtAt);
  const counts: Record<MilestoneBadge['kind'], number> = {
    streak: getCurrentDayCount(streaks, todayNumber),
    species: speciesFirsts.length,
  };

  function listEarningCatches(badge: Badge): Catch[] {
    switch (badge.kind) {
      case 'streak':
        return listStreakCatches(catches, streaks, badge.target);
      case 'species':
        return speciesFirsts.slice(badge.target - 1, badge.target);
      case 'seasonFirst':
        return seasonFirsts.filter(
          (record) => getSeasonBadge(record, defaultLat).season === badge.season,
        );
      case 'tier':
        return speciesFirsts
          .filter(({ speciesId }) => findSpecies(speciesId)?.rarity === badge.rarity)
          .slice(0, 1);
    }
  }

  return BADGES.map((badge) => {
    const earningCatches = listEarningCatches(badge);
    const unlockedAt = earningCatches.at(-1)?.caughtAt ?? null;
    const isLockedMilestone = 'target' in badge && unlockedAt === null;
    const progress = isLockedMilestone ? { count: counts[badge.kind], target: badge.target } : null;
    return { badge, earningCatches, unlockedAt, progress };
  });
}

/** Returns the unlocked achievements, the most recently unlocked first. */
export function listUnlocked(achievements: readonly Achievement[]): Achievement[] {
  return achievements
    .filter(({ unlockedAt }) => unlockedAt !== null)
    .sort((a, b) => Number(b.unlockedAt) - Number(a.unlockedAt));
}

/** Returns the locked milestone with the fewest days or species to go. */
export function findNextMilestone(achievements: readonly Achievement[]): Achievement | null {
  const getRemainingCount = ({ progress }: Achievement): number =>
    progress ? progress.target - progress.count : 0;
  const [nextMilestone] = achievements
    .filter(({ progress }) => progress !== null)
    .sort((a, b) => getRemainingCount(a) - getRemainingCount(b));
  return nextMilestone ?? null;
}
