import { SEASONS, type Season } from '../season';
import { RARITIES, type Rarity } from '../species';

/** Earned by target consecutive days with a catch, or by target different species. */
export interface MilestoneBadge {
  kind: 'streak' | 'species';
  target: number;
}

/** Earned again by the first catch of each species in each year's season. */
export interface SeasonBadge {
  kind: 'seasonFirst';
  season: Season;
}

/** Earned by the first catch of any species of that rarity. */
export interface TierBadge {
  kind: 'tier';
  rarity: Rarity;
}

export type Badge = MilestoneBadge | SeasonBadge | TierBadge;

export const BADGE_KINDS = ['streak', 'species', 'seasonFirst', 'tier'] as const;

export const STREAK_BADGES = [3, 7, 14, 30].map((target): MilestoneBadge => ({
  kind: 'streak',
  target,
}));

export const SPECIES_BADGES = [1, 5, 10, 25, 50, 100].map((target): MilestoneBadge => ({
  kind: 'species',
  target,
}));

export const BADGES: readonly Badge[] = [
  ...STREAK_BADGES,
  ...SPECIES_BADGES,
  ...SEASONS.map((season): SeasonBadge => ({ kind: 'seasonFirst', season })),
  ...RARITIES.map((rarity): TierBadge => ({ kind: 'tier', rarity })),
];

export function getBadgeId(badge: Badge): string {
  if (badge.kind === 'seasonFirst') return `${badge.kind}-${badge.season}`;
  if (badge.kind === 'tier') return `${badge.kind}-${badge.rarity}`;
  return `${badge.kind}-${badge.target}`;
}
