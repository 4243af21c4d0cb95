import {
  collection,
  doc,
  getDocFromServer,
  orderBy,
  query,
  where,
  type Firestore,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';

import { listNearbyGeohashes } from '../../domain/community/geohash';
import type { FeedPost, Post } from '../../domain/community/posts';
import type { Position } from '../../domain/position';
import { attachAuthors } from './anglers';
import { parseDocument, splitIntoFilterValues, type Page } from './documents';
import { fetchLikedPostIds } from './likes';
import { createQueryProgress, fetchMergedPage, type QueryProgress } from './mergedPages';

export const FEED_PAGE_SIZE = 10;

export type FeedSource =
  | { kind: 'authors'; authorIds: string[] }
  | { kind: 'nearby'; center: Position }
  | { kind: 'everywhere' };

export type FeedPage = Page<FeedPost, QueryProgress[]>;

function createFeedQueries(firestore: Firestore, source: FeedSource): Query[] {
  switch (source.kind) {
    case 'authors':
      return splitIntoFilterValues(source.authorIds).map((authorIds) =>
        query(
          collection(firestore, 'posts'),
          where('hidden', '==', false),
          where('userId', 'in', authorIds),
          orderBy('createdAt', 'desc'),
        ),
      );
    case 'nearby':
      return splitIntoFilterValues(listNearbyGeohashes(source.center)).map((geohashes) =>
        query(
          collection(firestore, 'posts'),
          where('hidden', '==', false),
          where('geohash', 'in', geohashes),
          orderBy('createdAt', 'desc'),
        ),
      );
    case 'everywhere':
      return [
        query(
          collection(firestore, 'posts'),
          where('hidden', '==', false),
          orderBy('createdAt', 'desc'),
        ),
      ];
  }
}

/** Returns the pageSize posts of source that follow cursor, or its newest if cursor is null. */
export async function fetchPosts(
  firestore: Firestore,
  source: FeedSource,
  cursor: QueryProgress[] | null,
  pageSize: number,
): Promise<Page<Post, QueryProgress[]>> {
  const startCursor = cursor ?? createFeedQueries(firestore, source).map(createQueryProgress);
  const { items, nextCursor } = await fetchMergedPage(startCursor, pageSize);
  return { items: items.map(parseDocument<Post>), nextCursor };
}

async function attachReaderFields(
  firestore: Firestore,
  uid: string,
  posts: Post[],
): Promise<FeedPost[]> {
  const postIds = posts.map((post) => post.id);
  const [authoredPosts, likedPostIds] = await Promise.all([
    attachAuthors(firestore, posts),
    fetchLikedPostIds(firestore, uid, postIds),
  ]);
  return authoredPosts.map((post) => {
    const isLiked = likedPostIds.includes(post.id);
    // likeCount lags behind a new like until its function has run.
    return { ...post, isLiked, likeCount: Math.max(post.likeCount, isLiked ? 1 : 0) };
  });
}

export async function fetchFeedPage(
  firestore: Firestore,
  uid: string,
  source: FeedSource,
  cursor: QueryProgress[] | null,
): Promise<FeedPage> {
  const { items, nextCursor } = await fetchPosts(firestore, source, cursor, FEED_PAGE_SIZE);
  return { items: await attachReaderFields(firestore, uid, items), nextCursor };
}

/** Returns null when the post is deleted, or withheld from uid by reports or a block. */
export async function fetchPost(
  firestore: Firestore,
  uid: string,
  postId: string,
): Promise<FeedPost | null> {
  try {
    const document = await getDocFromServer(doc(firestore, 'posts', postId));
    if (!document.exists()) return null;
    const [post = null] = await attachReaderFields(firestore, uid, [parseDocument<Post>(document)]);
    return post;
  } catch (error) {
    if ((error as FirestoreError).code === 'permission-denied') return null;
    throw error;
  }
}

/** Returns whether reports have hidden the post, even if it was unshared since. Author only. */
export async function fetchWasHidden(firestore: Firestore, postId: string): Promise<boolean> {
  return (await getDocFromServer(doc(firestore, 'hiddenContent', postId))).exists();
}
