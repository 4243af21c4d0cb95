import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createRoot } from '../../createRoot';
import { createDeviceServices } from '../../services/device/createDeviceServices';
import { createPersistentAuth } from '../../services/device/createPersistentAuth';
import { LOOPBACK_HOST } from '../addresses';
import { createDevServices } from '../createDevServices';
import { createEmulatorClient } from '../createEmulatorClient';

// The emulators run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
const firebase = createEmulatorClient({ host, createAuth: createPersistentAuth });

registerRootComponent(createRoot(createDevServices(createDeviceServices(), firebase)));
