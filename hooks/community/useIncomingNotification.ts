import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ActivityNotification } from '../../domain/community/notifications';
import { SECOND_MS } from '../../domain/time';
import { useServices } from '../useServices';
import { COMMENTS_KEY, NOTIFICATIONS_KEY, POST_KEY } from './communityKeys';
import { useUnreadFlag } from './useUnreadFlag';

const DISPLAY_DURATION_MS = 6 * SECOND_MS;

export interface IncomingNotification {
  /** The newest notification, for DISPLAY_DURATION_MS after it arrives. */
  notification: ActivityNotification | null;
  dismiss(): void;
}

/** Registers uid with the Notifier while mounted. */
export function useIncomingNotification(uid: string): IncomingNotification {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { setHasUnread } = useUnreadFlag();
  const [notification, setNotification] = useState<ActivityNotification | null>(null);

  useEffect(() => {
    const unsubscribe = notifier.onMessage((message) => {
      setHasUnread(true);
      if (message.isBacklog) return;
      setNotification(message.notification);
      const { postId } = message.notification;
      for (const queryKey of [
        NOTIFICATIONS_KEY,
        [...POST_KEY, postId],
        [...COMMENTS_KEY, postId],
      ]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    });
    const unregister = notifier.register(uid);
    return () => {
      unregister();
      unsubscribe();
    };
  }, [notifier, uid, queryClient, setHasUnread]);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  return { notification, dismiss: () => setNotification(null) };
}
