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
  updateCachedPages<FeedPost>(queryClient, FEED_KEY, (posts) =>
    posts.map((post) => (post.id === postId ? updatePost(post) : post)),
  );
  queryClient.setQueriesData<FeedPost | null>(
    { queryKey: [...POST_KEY, postId] },
    (post) => post && updatePost(post),
  );
}
