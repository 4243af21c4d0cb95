import type { User } from 'firebase/auth';

import type { FirebaseClient } from '../firebase';

/** Returns the signed-in user once the stored session is restored. Throws for a guest. */
export async function requireUser(firebase: FirebaseClient): Promise<User> {
  const auth = firebase.getAuth();
  await auth.authStateReady();
  if (!auth.currentUser) throw new Error('auth.currentUser is null');
  return auth.currentUser;
}
