import { removeAccents } from './removeAccents';
import type { UnitSystem } from './units';

export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 30;
const SEARCH_NAME_MAX_LENGTH = 90;

/** The fields of users/{uid} that only functions write. */
export interface Entitlement {
  isPro: boolean;
  /** Null until the first subscription; in the past once the last one has ended. */
  proExpiresAt: number | null;
}

/** The public document users/{uid}. The entitlement fields are absent until a purchase. */
export interface ProfileDocument extends Partial<Entitlement> {
  displayName: string;
  searchName: string;
  units: UnitSystem;
  createdAt: number;
}

/** The part of the signed-in user's ProfileDocument that the phone keeps for offline use. */
export interface Profile extends Entitlement {
  displayName: string;
  createdAt: number;
}

/** Returns displayName in lower case without accents or repeated spaces, for prefix queries. */
export function toSearchName(displayName: string): string {
  return removeAccents(displayName)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, SEARCH_NAME_MAX_LENGTH);
}

/** Returns the name of a user who has not chosen one. It is public, so it reveals no identity. */
export function createDefaultDisplayName(uid: string): string {
  return `Angler ${uid.slice(0, 4).toUpperCase()}`;
}

export function createProfileDocument(
  displayName: string,
  units: UnitSystem,
  time: number,
): ProfileDocument {
  return { displayName, searchName: toSearchName(displayName), units, createdAt: time };
}

export function toProfile(document: ProfileDocument): Profile {
  const { displayName, createdAt, isPro = false, proExpiresAt = null } = document;
  return { displayName, createdAt, isPro, proExpiresAt };
}

export function isProActive(entitlement: Partial<Entitlement> | null, time: number): boolean {
  return entitlement?.isPro === true && time < (entitlement.proExpiresAt ?? 0);
}
