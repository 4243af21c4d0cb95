import { useQuery } from '@tanstack/react-query';

import type { Tactic } from '../../domain/community/areas';
import type { Position } from '../../domain/position';
import { fetchNearbyTactics } from '../../services/community/areas';
import { COMMUNITY_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { useCommunityClient } from './useCommunityClient';

export function useNearbyTactics(center: Position): LoadState & { tactics: Tactic[] } {
  const { firestore } = useCommunityClient();
  const query = useQuery({
    queryKey: [...COMMUNITY_KEY, 'tactics', center],
    queryFn: () => fetchNearbyTactics(firestore, center, Date.now()),
  });
  return { ...getLoadState(query), tactics: query.data ?? [] };
}
