import type { Catch } from '../catches';

/** The part of a public profile that the community shows. */
export interface Angler {
  id: string;
  /** Null when the account has no profile, as during its deletion. */
  displayName: string | null;
}

export interface AnglerProfile extends Angler {
  createdAt: number;
  isPro: boolean;
  postCount: number;
  followerCount: number;
  followeeCount: number;
}

export interface SuggestedAngler extends Angler {
  latestPost: Pick<Catch, 'speciesId' | 'customSpeciesName'>;
  isNearby: boolean;
}

/** Returns the first character of each of the first two words, without splitting an emoji. */
export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
