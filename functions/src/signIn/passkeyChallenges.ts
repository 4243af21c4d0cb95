import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { MINUTE_MS } from '../../../domain/time';
import type { SignInCaller } from './signInCaller';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

interface ChallengeDocument {
  uid: string | null;
  expiresAt: number;
}

function getReference(firestore: Firestore, challenge: string): DocumentReference {
  return firestore.collection('passkeyChallenges').doc(Buffer.from(challenge).toString('hex'));
}

export async function saveChallenge(
  firestore: Firestore,
  { uid, time }: SignInCaller,
  challenge: string,
): Promise<void> {
  const expiresAt = time + CHALLENGE_LIFETIME_MS;
  await getReference(firestore, challenge).set({ uid, expiresAt } satisfies ChallengeDocument);
}

/** Deletes challenge, and returns whether it was issued to this caller and has not expired. */
export function consumeChallenge(
  firestore: Firestore,
  { uid, time }: SignInCaller,
  challenge: string,
): Promise<boolean> {
  const reference = getReference(firestore, challenge);
  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as ChallengeDocument | undefined;
    transaction.delete(reference);
    return stored?.uid === uid && stored.expiresAt > time;
  });
}
