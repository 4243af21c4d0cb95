import { useMemo } from 'react';

import type { FeedPost } from '../../domain/community/posts';
import { isPostVisible } from '../../domain/community/relations';
import type { QueryProgress } from '../../services/community/mergedPages';
import { fetchFeedPage, type FeedSource } from '../../services/community/posts';
import { FEED_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { useCommunityClient } from './useCommunityClient';
import { getPaging, usePagedQuery, type Paging } from './usePagedQuery';
import { useRelations } from './useRelations';

export interface Feed extends LoadState {
  posts: FeedPost[];
  paging: Paging;
}

/** Returns the posts of source, without blocked authors and posts that the reader reported. */
export function useFeed(source: FeedSource, isEnabled = true): Feed {
  const { firestore, uid } = useCommunityClient();
  const relationsQuery = useRelations();
  const postsQuery = usePagedQuery(
    [...FEED_KEY, uid, source],
    (cursor: QueryProgress[] | null) => fetchFeedPage(firestore, uid, source, cursor),
    isEnabled,
  );

  const { data: relations } = relationsQuery;
  const { data: loadedPosts } = postsQuery;
  const posts = useMemo(
    () => (relations && loadedPosts?.filter((post) => isPostVisible(relations, post))) ?? [],
    [relations, loadedPosts],
  );
  return { ...getLoadState(relationsQuery, postsQuery), posts, paging: getPaging(postsQuery) };
}

/** Returns the posts of the reader and of everyone whom the reader follows. */
export function useFollowingFeed(): Feed {
  const { uid } = useCommunityClient();
  const followeeIds = useRelations().data?.followeeIds;
  const authorIds = [uid, ...(followeeIds ?? [])].sort();
  return useFeed({ kind: 'authors', authorIds }, followeeIds !== undefined);
}
