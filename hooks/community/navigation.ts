import { router } from 'expo-router';

import type { ActivityNotification } from '../../domain/community/notifications';

export function openPost(id: string): void {
  router.push({ pathname: '/post/[id]', params: { id } });
}

export function openAngler(id: string): void {
  router.push({ pathname: '/angler/[id]', params: { id } });
}

export function openNotification({ postId, actorId }: ActivityNotification): void {
  if (postId === null) openAngler(actorId);
  else openPost(postId);
}
