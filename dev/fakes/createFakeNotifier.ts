import type { ActivityNotification } from '../../domain/community/notifications';
import type { Notifier, NotifierListener } from '../../services/notifier';

export interface FakeNotifier extends Notifier {
  /** Delivers notification now, or as backlog at the next register call if none is active. */
  emitNotification(notification: ActivityNotification): void;
  isRegistered(): boolean;
}

export function createFakeNotifier(): FakeNotifier {
  const listeners = new Set<NotifierListener>();
  const backlog: ActivityNotification[] = [];
  let isRegistered = false;

  function deliverNotification(notification: ActivityNotification, isBacklog: boolean): void {
    for (const listener of listeners) listener({ notification, isBacklog });
  }

  return {
    register() {
      isRegistered = true;
      for (const notification of backlog.splice(0)) deliverNotification(notification, true);
      return () => {
        isRegistered = false;
      };
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitNotification(notification) {
      if (isRegistered) deliverNotification(notification, false);
      else backlog.push(notification);
    },
    isRegistered: () => isRegistered,
  };
}
