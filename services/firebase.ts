import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { onAuthStateChanged, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import memoizeOne from 'memoize-one';

import { FUNCTION_TIMEOUT_MS } from '../constants/config';
import type { Account } from '../domain/account';

/** Each part of the SDK is initialised on first use, so that none of it delays app start. */
export interface FirebaseClient {
  getAuth(): Auth;
  getFirestore(): Firestore;
  /** Calls a callable function, with the signed-in user's ID token if there is one. */
  callFunction<Result>(name: string, data?: unknown): Promise<Result>;
  /** The base URL of the HTTP functions, with no trailing slash. */
  functionsUrl: string;
}

export interface FirebaseSettings {
  options: FirebaseOptions;
  functionsUrl: string;
  appName?: string;
  createAuth(app: FirebaseApp): Auth;
  createFirestore(app: FirebaseApp): Firestore;
}

export function createFirebaseClient(settings: FirebaseSettings): FirebaseClient {
  const { options, appName, functionsUrl } = settings;
  // Firestore and Functions take their credentials from Auth, so both start from getAuth().app.
  const getAuth = memoizeOne(() => settings.createAuth(initializeApp(options, appName)));
  return {
    functionsUrl,
    getAuth,
    getFirestore: memoizeOne(() => settings.createFirestore(getAuth().app)),
    async callFunction<Result>(name: string, data?: unknown) {
      const callable = httpsCallableFromURL<unknown, Result>(
        getFunctions(getAuth().app),
        `${functionsUrl}/${name}`,
        { timeout: FUNCTION_TIMEOUT_MS },
      );
      return (await callable(data)).data;
    },
  };
}

/** Calls listener with the current account and on each change. Returns the unsubscribe function. */
export function observeAccount(
  firebase: FirebaseClient,
  listener: (account: Account | null) => void,
): () => void {
  return onAuthStateChanged(firebase.getAuth(), (user) =>
    listener(user && { uid: user.uid, email: user.email }),
  );
}
