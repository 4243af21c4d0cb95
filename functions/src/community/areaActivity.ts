import { isDeepStrictEqual } from 'node:util';

import type { Firestore } from 'firebase-admin/firestore';

import {
  getAreaId,
  selectRecentTallies,
  tallyPosts,
  type AreaActivity,
  type CatchTally,
} from '../../../domain/community/areas';
import type { Post } from '../../../domain/community/posts';

export type PostFields = Omit<Post, 'id' | 'createdAt'>;

/** Recounts the visible posts with the area and day of post, and drops days no longer recent. */
export async function recountAreaDay(
  firestore: Firestore,
  post: PostFields,
  time: number,
): Promise<void> {
  const { roundedLat, roundedLon, geohash, caughtDay } = post;
  const areaReference = firestore.collection('areas').doc(getAreaId(post));
  const postsQuery = firestore
    .collection('posts')
    .where('hidden', '==', false)
    .where('roundedLat', '==', roundedLat)
    .where('roundedLon', '==', roundedLon)
    .where('caughtDay', '==', caughtDay);

  await firestore.runTransaction(async (transaction) => {
    const storedTallies: CatchTally[] = (await transaction.get(areaReference)).get('tallies') ?? [];
    const { docs } = await transaction.get(postsQuery);
    const dayTallies = tallyPosts(docs.map((document) => document.data() as PostFields));
    const otherTallies = storedTallies.filter((tally) => tally.caughtDay !== caughtDay);
    const tallies = selectRecentTallies([...otherTallies, ...dayTallies], time);
    if (tallies.length === 0) {
      transaction.delete(areaReference);
      return;
    }
    const lastCaughtDay = Math.max(...tallies.map((tally) => tally.caughtDay));
    const activity: AreaActivity = { roundedLat, roundedLon, geohash, lastCaughtDay, tallies };
    transaction.set(areaReference, activity);
  });
}

function getCountedFields(post: PostFields | undefined): unknown {
  return post && [post.hidden, getAreaId(post), tallyPosts([post])];
}

/** Updates the areas that a post was and is counted in. A missing version is undefined. */
export async function updateAreaActivity(
  firestore: Firestore,
  before: PostFields | undefined,
  after: PostFields | undefined,
  time: number,
): Promise<void> {
  if (isDeepStrictEqual(getCountedFields(before), getCountedFields(after))) return;
  if (before) await recountAreaDay(firestore, before, time);
  if (after) await recountAreaDay(firestore, after, time);
}
