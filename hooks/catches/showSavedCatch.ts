import { router } from 'expo-router';

/** Replaces the form of a new catch with the catch and its celebration. */
export function showSavedCatch(id: string): void {
  router.replace({ pathname: '/catch/[id]', params: { id, isNew: 'true' } });
}
