import type { Angler } from '../../domain/community/anglers';
import { useProfile } from '../account/useProfile';
import { useCommunityClient } from './useCommunityClient';

/** Returns the signed-in user as other anglers see them. */
export function useOwnAngler(): Angler {
  const { uid } = useCommunityClient();
  return { id: uid, displayName: useProfile()?.displayName ?? null };
}
