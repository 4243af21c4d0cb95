import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { CommunityArea } from '../../domain/community/areas';
import { expandToGrid } from '../../domain/community/bounds';
import type { Bounds } from '../../domain/mapRegion';
import { MINUTE_MS } from '../../domain/time';
import { fetchCommunityAreas } from '../../services/community/areas';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import { COMMUNITY_KEY } from './communityKeys';
import { getLoadState, type LoadStatus } from './loadState';

export interface CommunityAreasState {
  areas: CommunityArea[];
  status: LoadStatus | 'off' | 'signedOut';
  retry(): void;
}

const NO_AREAS: CommunityArea[] = [];

/** Returns the areas in and around bounds that have recent posts. Null bounds requests nothing. */
export function useCommunityAreas(bounds: Bounds | null): CommunityAreasState {
  const { firebase } = useServices();
  const account = useAccount();
  const gridBounds = bounds && account && expandToGrid(bounds);
  const query = useQuery({
    queryKey: [...COMMUNITY_KEY, 'areas', gridBounds],
    queryFn: gridBounds
      ? () => fetchCommunityAreas(firebase.getFirestore(), gridBounds, Date.now())
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: MINUTE_MS,
  });

  const { status, retry } = getLoadState(query);
  if (!gridBounds) return { areas: NO_AREAS, status: bounds ? 'signedOut' : 'off', retry };
  return { areas: query.data ?? NO_AREAS, status, retry };
}
