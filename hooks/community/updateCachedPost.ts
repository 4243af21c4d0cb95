import type { QueryClient } from '@tanstack/react-query';

import type { FeedPost } from '../../domain/community/posts';
import { FEED_KEY, POST_KEY } from './communityKeys';
import { updateCachedPages } from './usePagedQuery';

/** Applies updatePost to the post's copy in every feed and on its own screen. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  updatePost: (post: FeedPost) => FeedPost,
): void {
  // A fetch that is under way would overwrite the update with the data from before it.
  for (const queryKey of [FEED_KEY, [...POST_KEY, postId]]) {
    void queryClient.cancelQueries({
      queryKey,
      predicate: ({ state }) => state.data !== undefined,
    });
  }
  updateCachedPages<FeedPost>(queryClient, FEED_KEY, (posts) =>
    posts.map((post) => (post.id === postId ? updatePost(post) : post)),
  );
  queryClient.setQueriesData<FeedPost | null>(
    { queryKey: [...POST_KEY, postId] },
    (post) => post && updatePost(post),
  );
}
