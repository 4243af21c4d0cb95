import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { createProfileDocument } from '../../domain/profile';
import { DAY_MS } from '../../domain/time';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const PRO_DURATION_MS = 365 * DAY_MS;

interface Emulators {
  auth: Auth;
  firestore: Firestore;
}

/** Creates the Auth user and the profile of login, unless the user exists. */
export async function seedAccount({ auth, firestore }: Emulators, login: TestLogin): Promise<void> {
  const { uid, email, password, displayName, isPro } = login;
  const { users } = await auth.getUsers([{ uid }]);
  if (users.length > 0) return;

  const time = Date.now();
  await auth.createUser({ uid, email, password, emailVerified: true });
  await firestore.doc(`users/${uid}`).set({
    ...createProfileDocument(displayName, 'imperial', time),
    ...(isPro && { isPro, proExpiresAt: time + PRO_DURATION_MS }),
  });
}

export async function seedAccounts(emulators: Emulators): Promise<void> {
  await Promise.all(TEST_LOGINS.map((login) => seedAccount(emulators, login)));
}
