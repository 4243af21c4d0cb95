import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const UNREAD_FLAG_KEY = ['hasUnreadNotifications'];

export interface UnreadFlag {
  hasUnread: boolean;
  setHasUnread(hasUnread: boolean): void;
}

/** The Notifier sets the flag and the activity list clears it, so reading it makes no request. */
export function useUnreadFlag(): UnreadFlag {
  const queryClient = useQueryClient();
  const { data: hasUnread = false } = useQuery<boolean>({
    queryKey: UNREAD_FLAG_KEY,
    queryFn: skipToken,
  });
  const setHasUnread = useCallback(
    (value: boolean) => void queryClient.setQueryData(UNREAD_FLAG_KEY, value),
    [queryClient],
  );
  return { hasUnread, setHasUnread };
}
