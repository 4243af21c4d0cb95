import type { User } from 'firebase/auth';
import { doc, onSnapshot, runTransaction, type Firestore } from 'firebase/firestore';

import {
  createDefaultDisplayName,
  createProfileDocument,
  toProfile,
  toSearchName,
  type Profile,
  type ProfileDocument,
} from '../../domain/profile';
import type { UnitSystem } from '../../domain/units';
import { reportError } from '../reportError';

export interface ProfileChanges {
  units: UnitSystem;
  displayName?: string;
}

/** Applies changes to users/{uid}, creating it if needed. Rejects offline instead of queueing. */
export function saveProfile(
  firestore: Firestore,
  { uid, metadata }: Pick<User, 'uid' | 'metadata'>,
  { units, displayName: newName }: ProfileChanges,
): Promise<void> {
  const reference = doc(firestore, 'users', uid);
  // When two creations race, the rules treat the second as an update, so createdAt must be equal.
  const createdAt = Date.parse(metadata.creationTime ?? '');
  return runTransaction(firestore, async (transaction) => {
    const stored = (await transaction.get(reference)).data() as ProfileDocument | undefined;
    const displayName = newName ?? stored?.displayName ?? createDefaultDisplayName(uid);
    if (!stored) {
      transaction.set(reference, createProfileDocument(displayName, units, createdAt));
    } else if (stored.displayName !== displayName || stored.units !== units) {
      transaction.update(reference, { displayName, searchName: toSearchName(displayName), units });
    }
  });
}

/** Calls listener with each version of users/{uid}. Returns the unsubscribe function. */
export function observeProfile(
  firestore: Firestore,
  uid: string,
  listener: (profile: Profile) => void,
): () => void {
  return onSnapshot(
    doc(firestore, 'users', uid),
    (snapshot) => {
      if (snapshot.exists()) listener(toProfile(snapshot.data() as ProfileDocument));
    },
    reportError,
  );
}
