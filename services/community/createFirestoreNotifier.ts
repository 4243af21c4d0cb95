import type { FirebaseClient } from '../firebase';
import type { Notifier, NotifierListener } from '../notifier';
import { subscribeToNotifications } from './notifications';

/** Returns the Notifier that listens to users/{uid}/notifications while the app is running. */
export function createFirestoreNotifier(firebase: Pick<FirebaseClient, 'getFirestore'>): Notifier {
  const listeners = new Set<NotifierListener>();
  return {
    register: (uid) =>
      subscribeToNotifications(firebase.getFirestore(), uid, (message) => {
        for (const listener of listeners) listener(message);
      }),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
