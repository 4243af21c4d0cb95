import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { FirebaseOptions } from 'firebase/app';
import { getFirestore } from 'firebase/firestore';

import { createRoot } from './createRoot';
import { createRemoteServices } from './services/createRemoteServices';
import { createDeviceServices } from './services/device/createDeviceServices';
import { createPersistentAuth } from './services/device/createPersistentAuth';
import { createSignInProviders, type ProviderSettings } from './services/device/signInProviders';
import { createFirebaseClient } from './services/firebase';
import { NWS_URL } from './services/weather/createWeatherService';

/** The values that app.config.js reads from the environment. */
interface ReleaseSettings {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
  signIn: ProviderSettings;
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
    ...createRemoteServices(firebase, device.photoFiles, NWS_URL),
    signInProviders: createSignInProviders(settings.signIn),
    billing: null,
  }),
);
