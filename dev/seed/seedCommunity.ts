import type { Firestore } from 'firebase-admin/firestore';

import type { Catch } from '../../domain/catches';
import { getPostId } from '../../domain/community/posts';
import { getRelationId } from '../../domain/community/relations';
import { createProfileDocument } from '../../domain/profile';
import { DAY_MS, MINUTE_MS } from '../../domain/time';
import { createPostDocument } from './createPostDocument';
import { renderPostPhoto } from './renderPostPhoto';
import {
  createSharedCatches,
  SAMPLE_ANGLERS,
  SAMPLE_COMMENTS,
  SAMPLE_POST_ID,
} from './samplePosts';
import { PRO_LOGIN } from './testLogins';

const YEAR_MS = 365 * DAY_MS;

/** Writes the post of catchRecord and its photo. The triggers then maintain the counts. */
export async function seedPost(
  firestore: Firestore,
  catchRecord: Catch,
  variantIndex = 0,
): Promise<void> {
  const { id, userId, speciesId, mediaKey, caughtAt } = catchRecord;
  if (mediaKey !== null) {
    const jpeg = await renderPostPhoto(speciesId, variantIndex);
    await firestore.doc(`media/${mediaKey}`).set({ ownerUid: userId, jpeg });
  }
  await firestore
    .doc(`posts/${getPostId(userId, id)}`)
    .set(createPostDocument(catchRecord, new Date(caughtAt)));
}

export async function seedFollow(
  firestore: Firestore,
  followerId: string,
  followeeId: string,
): Promise<void> {
  await firestore
    .doc(`follows/${getRelationId(followerId, followeeId)}`)
    .set({ followerId, followeeId, createdAt: new Date() });
}

/** Adds SAMPLE_COMMENTS to the post, and a like from each of their authors. */
export async function seedReactions(firestore: Firestore, postId: string): Promise<void> {
  for (const [index, { userId, text }] of SAMPLE_COMMENTS.entries()) {
    const createdAt = new Date(Date.now() - (SAMPLE_COMMENTS.length - index) * 12 * MINUTE_MS);
    const reaction = { postId, userId, createdAt };
    await firestore.doc(`posts/${postId}/likes/${userId}`).set(reaction);
    await firestore
      .doc(`posts/${postId}/comments/comment-${index}`)
      .set({ ...reaction, text, hidden: false });
  }
}

/**
 * Adds sample anglers and posts near Lake Minnetonka, unless they exist. The Pro test login follows
 * three of them, and the free one nobody.
 */
export async function seedCommunity({ firestore }: { firestore: Firestore }): Promise<void> {
  if ((await firestore.doc(`posts/${SAMPLE_POST_ID}`).get()).exists) return;

  const time = Date.now();
  for (const { uid, displayName, isPro } of SAMPLE_ANGLERS) {
    await firestore.doc(`users/${uid}`).set({
      ...createProfileDocument(displayName, 'imperial', time - YEAR_MS / 2),
      ...(isPro && { isPro, proExpiresAt: time + YEAR_MS }),
    });
  }
  for (const [index, catchRecord] of createSharedCatches(time).entries()) {
    await seedPost(firestore, catchRecord, index);
  }
  await seedReactions(firestore, SAMPLE_POST_ID);
  for (const { uid } of SAMPLE_ANGLERS.slice(0, 3)) await seedFollow(firestore, PRO_LOGIN.uid, uid);
}
