import { skipToken, useQuery, type QueryKey } from '@tanstack/react-query';

import type { Angler, SuggestedAngler } from '../../domain/community/anglers';
import { isAnglerVisible, type Relations } from '../../domain/community/relations';
import { roundPosition } from '../../domain/position';
import { fetchAnglers, searchAnglers } from '../../services/community/anglers';
import { fetchSuggestedAnglers } from '../../services/community/suggestions';
import { useCurrentPlace } from '../today/useCurrentPlace';
import { useDebouncedValue } from '../useDebouncedValue';
import { COMMUNITY_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { useCommunityClient } from './useCommunityClient';
import { useRelations } from './useRelations';

const SEARCH_DELAY_MS = 250;

export interface AnglerListState<Item extends Angler = Angler> extends LoadState {
  anglers: Item[];
}

/**
 * The relations are not part of the query key, so a row stays in place after Follow or Unfollow
 * and the tap can be reversed. The list is fetched again when it next mounts.
 */
function useAnglerList<Item extends Angler>(
  queryKey: QueryKey,
  fetchItems: (relations: Relations) => Promise<Item[]>,
  isListed = isAnglerVisible,
): AnglerListState<Item> {
  const relationsQuery = useRelations();
  const { data: relations } = relationsQuery;
  const listQuery = useQuery({
    queryKey: [...COMMUNITY_KEY, 'anglers', ...queryKey],
    queryFn: relations ? () => fetchItems(relations) : skipToken,
    gcTime: 0,
  });
  const anglers = (relations && listQuery.data?.filter(({ id }) => isListed(relations, id))) ?? [];
  return { ...getLoadState(relationsQuery, listQuery), anglers };
}

export function useSuggestedAnglers(): AnglerListState<SuggestedAngler> {
  const { firestore, uid } = useCommunityClient();
  const place = useCurrentPlace();
  const center = place && roundPosition(place);
  return useAnglerList(['suggested', center], ({ followeeIds, blockedIds, blockerIds }) =>
    fetchSuggestedAnglers(firestore, center, [uid, ...followeeIds, ...blockedIds, ...blockerIds]),
  );
}

export function useAnglerSearch(text: string): AnglerListState {
  const { firestore } = useCommunityClient();
  const debouncedText = useDebouncedValue(text, SEARCH_DELAY_MS);
  return useAnglerList(['search', debouncedText], () => searchAnglers(firestore, debouncedText));
}

export function useFollowedAnglers(): AnglerListState {
  const { firestore } = useCommunityClient();
  return useAnglerList(['followed'], ({ followeeIds }) => fetchAnglers(firestore, followeeIds));
}

export function useBlockedAnglers(): AnglerListState {
  const { firestore } = useCommunityClient();
  return useAnglerList(
    ['blocked'],
    ({ blockedIds }) => fetchAnglers(firestore, blockedIds),
    ({ blockedIds }, anglerId) => blockedIds.includes(anglerId),
  );
}
