import { getCatchDayNumber, type Catch } from '../catches';

/** Consecutive calendar days that each have a catch, dated in the catch's own time zone. */
export interface Streak {
  firstDayNumber: number;
  dayCount: number;
}

/** Returns the streaks newest first. */
export function listStreaks(catches: readonly Catch[]): Streak[] {
  // Catches sorted by time are not sorted by date when their time zones differ.
  const dayNumbers = [...new Set(catches.map(getCatchDayNumber))].sort((a, b) => b - a);
  const streaks: Streak[] = [];
  for (const dayNumber of dayNumbers) {
    const streak = streaks[streaks.length - 1];
    if (streak?.firstDayNumber === dayNumber + 1) {
      streak.firstDayNumber = dayNumber;
      streak.dayCount++;
    } else {
      streaks.push({ firstDayNumber: dayNumber, dayCount: 1 });
    }
  }
  return streaks;
}

export function getLongestDayCount(streaks: readonly Streak[]): number {
  return streaks.reduce((longestDayCount, { dayCount }) => Math.max(longestDayCount, dayCount), 0);
}

/** A streak that ended yesterday is still current, because today can extend it. */
export function getCurrentDayCount(streaks: readonly Streak[], todayNumber: number): number {
  const [streak] = streaks;
  return streak && streak.firstDayNumber + streak.dayCount >= todayNumber ? streak.dayCount : 0;
}
