import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

/** Returns the UUID that marks a purchase as uid's. The App Store accepts no other form of id. */
export function getAccountToken(firestore: Firestore, uid: string): Promise<string> {
  const reference = firestore.collection('billingAccounts').doc(uid);
  return firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    if (stored.exists) return stored.get('accountToken') as string;
    const accountToken = randomUUID();
    transaction.create(reference, { accountToken });
    return accountToken;
  });
}

/** Returns the uid that accountToken was issued to, or null if that account was deleted. */
export async function findTokenOwner(
  firestore: Firestore,
  accountToken: string,
): Promise<string | null> {
  const { docs } = await firestore
    .collection('billingAccounts')
    .where('accountToken', '==', accountToken)
    .get();
  return docs[0]?.id ?? null;
}
