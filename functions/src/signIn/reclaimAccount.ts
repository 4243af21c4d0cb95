import { randomBytes } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/**
 * Hands an account whose email was never verified to the person who has just proved that they own
 * the address. Whoever registered it loses the password, the linked providers and every session.
 */
export async function reclaimAccount(
  { auth, firestore }: { auth: Auth; firestore: Firestore },
  user: UserRecord,
  time: number,
): Promise<void> {
  // The security rules use this document to refuse ID tokens that have not expired yet.
  await firestore.collection('reclaimedAccounts').doc(user.uid).set({ reclaimedAt: time });
  await auth.updateUser(user.uid, {
    password: randomBytes(32).toString('base64'),
    providersToUnlink: user.providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== 'password'),
  });
  await auth.revokeRefreshTokens(user.uid);
  // Set last, so that the next sign-in repeats all the steps if one of them failed.
  await auth.updateUser(user.uid, { emailVerified: true });
}
