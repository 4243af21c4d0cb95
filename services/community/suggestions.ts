import type { Firestore } from 'firebase/firestore';

import type { SuggestedAngler } from '../../domain/community/anglers';
import type { Post } from '../../domain/community/posts';
import type { Position } from '../../domain/position';
import { attachAuthors } from './anglers';
import { fetchPosts, type FeedSource } from './posts';

const SAMPLED_POST_COUNT = 25;
const MAX_SUGGESTION_COUNT = 8;

/** Returns the authors of the newest posts, those near center first, without excludedIds. */
export async function fetchSuggestedAnglers(
  firestore: Firestore,
  center: Position | null,
  excludedIds: string[],
): Promise<SuggestedAngler[]> {
  async function fetchSample(source: FeedSource): Promise<Post[]> {
    return (await fetchPosts(firestore, source, null, SAMPLED_POST_COUNT)).items;
  }

  const [nearbyPosts, otherPosts] = await Promise.all([
    center ? fetchSample({ kind: 'nearby', center }) : [],
    fetchSample({ kind: 'everywhere' }),
  ]);
  const posts = [...nearbyPosts, ...otherPosts].filter(
    (post) => !excludedIds.includes(post.userId),
  );
  const firstPostOfEachAuthor = posts.filter(
    (post) => posts.find(({ userId }) => userId === post.userId) === post,
  );
  const authoredPosts = await attachAuthors(
    firestore,
    firstPostOfEachAuthor.slice(0, MAX_SUGGESTION_COUNT),
  );
  return authoredPosts.map((post) => ({
    ...post.author,
    latestPost: post,
    isNearby: nearbyPosts.some(({ id }) => id === post.id),
  }));
}
