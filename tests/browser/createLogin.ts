import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../../dev/addresses';
import { seedAccount } from '../../dev/seed/seedAccounts';

/** Creates an account on the emulators. Its display name is firstName and a unique suffix. */
export async function createLogin(firstName: string) {
  const uid = randomUUID();
  const displayName = `${firstName} ${uid.slice(0, 8)}`;
  const login = {
    uid,
    displayName,
    email: `${uid}@example.com`,
    password: randomUUID(),
    isPro: false,
  };
  const app = initializeApp({ projectId: PROJECT_ID }, uid);
  await seedAccount({ auth: getAuth(app), firestore: getFirestore(app) }, login);
  await deleteApp(app);
  return login;
}
