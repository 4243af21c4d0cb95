import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';

import { createRoot } from './createRoot';
import { createDeviceServices } from './services/device/createDeviceServices';
import { createPersistentAuth } from './services/device/createPersistentAuth';
import { createFirebaseClient } from './services/firebase';
import { createFirestoreNotifier } from './services/community/createFirestoreNotifier';
import { createFunctionMediaStore } from './services/media/createFunctionMediaStore';

/** The values that app.config.js reads from the environment. */
interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
}

const settings = Constants.expoConfig?.extra as ReleaseSettings;
const device = createDeviceServices();
const firebase = createFirebaseClient({
  options: settings.firebaseOptions,
  functionsUrl: settings.functionsUrl,
  createAuth: createPersistentAuth,
  createFirestore: (app) => getFirestore(app),
});

registerRootComponent(
  createRoot({
    ...device,
    firebase,
    mediaStore: createFunctionMediaStore(firebase, device.photoFiles),
    notifier: createFirestoreNotifier(firebase),
  }),
);
