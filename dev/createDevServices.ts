import type { FirebaseClient } from '../services/firebase';
import { createFirestoreNotifier } from '../services/community/createFirestoreNotifier';
import { createFunctionMediaStore } from '../services/media/createFunctionMediaStore';
import type { DeviceServices, Services } from '../services/types';

/** Completes device with the emulators and the fakes that the phone, preview and tests share. */
export function createDevServices(device: DeviceServices, firebase: FirebaseClient): Services {
  return {
    ...device,
    firebase,
    mediaStore: createFunctionMediaStore(firebase, device.photoFiles),
    notifier: createFirestoreNotifier(firebase),
  };
}
