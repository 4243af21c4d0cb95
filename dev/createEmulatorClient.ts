import type { FirebaseApp } from 'firebase/app';
import { connectAuthEmulator, type Auth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';

import { createFirebaseClient, type FirebaseClient } from '../services/firebase';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './addresses';

interface EmulatorClientOptions {
  host: string;
  createAuth(app: FirebaseApp): Auth;
  appName?: string;
}

export function createEmulatorClient({
  host,
  createAuth,
  appName,
}: EmulatorClientOptions): FirebaseClient {
  return createFirebaseClient({
    appName,
    options: { projectId: PROJECT_ID, apiKey: 'demo-api-key' },
    functionsUrl: getFunctionsUrl(host),
    createAuth(app) {
      const auth = createAuth(app);
      connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
      return auth;
    },
    createFirestore(app) {
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, host, PORTS.firestore);
      return firestore;
    },
  });
}
