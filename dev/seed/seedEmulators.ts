import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { PROJECT_ID } from '../addresses';
import { seedAccounts } from './seedAccounts';
import { seedCommunity } from './seedCommunity';

// Runs under `firebase emulators:exec`, which sets the emulators' addresses in the environment.
async function seedEmulators(): Promise<void> {
  const app = initializeApp({ projectId: PROJECT_ID });
  const emulators = { auth: getAuth(app), firestore: getFirestore(app) };
  await seedAccounts(emulators);
  await seedCommunity(emulators);
  await deleteApp(app);
}

void seedEmulators();
