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

/** An angler to follow, with the species of their newest post. */
export interface SuggestedAngler extends Angler {
  speciesId: string | null;
  isNearby: boolean;
}
