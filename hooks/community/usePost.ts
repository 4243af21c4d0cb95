import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { getPostId, type FeedPost } from '../../domain/community/posts';
import { isPostVisible } from '../../domain/community/relations';
import { fetchPost, fetchWasHidden, type FeedPage } from '../../services/community/posts';
import { COMMUNITY_KEY, FEED_KEY, POST_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { useCommunityClient } from './useCommunityClient';
import { useRelations } from './useRelations';

/** When the status is "ready", a null post is deleted, hidden, reported or behind a block. */
export function usePost(postId: string): LoadState & { post: FeedPost | null } {
  const { firestore, uid } = useCommunityClient();
  const queryClient = useQueryClient();
  const relationsQuery = useRelations();
  const postQuery = useQuery({
    queryKey: [...POST_KEY, postId, uid],
    queryFn: () => fetchPost(firestore, uid, postId),
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<FeedPage>>({ queryKey: [...FEED_KEY, uid] })
        .flatMap(([, feed]) => feed?.pages ?? [])
        .flatMap((page) => page.items)
        .find((post) => post.id === postId),
  });

  const { data: relations } = relationsQuery;
  const { data: post } = postQuery;
  return {
    ...getLoadState(relationsQuery, postQuery),
    post: post && relations && isPostVisible(relations, post) ? post : null,
  };
}

/** Returns true once it is known that reports have hidden the post of the user's own catchId. */
export function useWasHidden(catchId: string): boolean {
  const { firestore, uid } = useCommunityClient();
  const postId = getPostId(uid, catchId);
  const { data: wasHidden = false } = useQuery({
    queryKey: [...COMMUNITY_KEY, 'wasHidden', postId],
    queryFn: () => fetchWasHidden(firestore, postId),
  });
  return wasHidden;
}
