import type { Firestore } from 'firebase-admin/firestore';

import { deleteDocuments } from '../deletion/deleteDocuments';

/** Sets likeCount and commentCount by counting documents, so a repeated event changes nothing. */
export async function recountReactions(firestore: Firestore, postId: string): Promise<void> {
  const postReference = firestore.collection('posts').doc(postId);
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(postReference)).exists) return;
    const [likes, comments] = await Promise.all([
      transaction.get(postReference.collection('likes').count()),
      transaction.get(postReference.collection('comments').where('hidden', '==', false).count()),
    ]);
    transaction.update(postReference, {
      likeCount: likes.data().count,
      commentCount: comments.data().count,
    });
  });
}

/**
 * Deletes the likes and comments of a deleted post. The catch can be shared again, under the same
 * postId, before the event arrives; reactions to that newer post are kept.
 */
export async function deleteOrphanedReactions(firestore: Firestore, postId: string): Promise<void> {
  const post = await firestore.collection('posts').doc(postId).get();
  const cutoffTime = post.createTime ?? post.readTime;
  await Promise.all([
    deleteDocuments(post.ref.collection('likes').where('createdAt', '<', cutoffTime)),
    deleteDocuments(post.ref.collection('comments').where('createdAt', '<', cutoffTime)),
  ]);
}
