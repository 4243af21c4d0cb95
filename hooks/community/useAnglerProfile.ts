import { useQuery } from '@tanstack/react-query';

import type { AnglerProfile } from '../../domain/community/anglers';
import { fetchAnglerProfile } from '../../services/community/anglers';
import { ANGLER_PROFILE_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { useCommunityClient } from './useCommunityClient';
import { useRelations } from './useRelations';

export interface AnglerProfileState extends LoadState {
  /** Null until ready, and also for an account that is deleted or has blocked the reader. */
  profile: AnglerProfile | null;
  /** True when the reader has blocked this angler. */
  isBlocked: boolean;
}

export function useAnglerProfile(anglerId: string): AnglerProfileState {
  const { firestore } = useCommunityClient();
  const relationsQuery = useRelations();
  const profileQuery = useQuery({
    queryKey: [...ANGLER_PROFILE_KEY, anglerId],
    queryFn: () => fetchAnglerProfile(firestore, anglerId),
  });

  const { data: relations } = relationsQuery;
  const isAvailable = relations !== undefined && !relations.blockerIds.includes(anglerId);
  return {
    ...getLoadState(relationsQuery, profileQuery),
    profile: isAvailable ? (profileQuery.data ?? null) : null,
    isBlocked: relations?.blockedIds.includes(anglerId) ?? false,
  };
}
