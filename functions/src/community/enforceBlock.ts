import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import { deleteDocuments } from '../deletion/deleteDocuments';

export interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: Timestamp;
}

/**
 * Deletes the follows and notifications between the two users of a block. Those newer than the
 * block are kept, because it can be lifted before the event arrives.
 */
export async function enforceBlock(
  firestore: Firestore,
  { blockerId, blockedId, createdAt }: Block,
): Promise<void> {
  async function deleteRelations(actorId: string, recipientId: string): Promise<void> {
    await deleteDocuments(
      firestore
        .collection('follows')
        .where('followerId', '==', actorId)
        .where('followeeId', '==', recipientId)
        .where('createdAt', '<=', createdAt),
    );
    await deleteDocuments(
      firestore
        .collection('users')
        .doc(recipientId)
        .collection('notifications')
        .where('actorId', '==', actorId)
        .where('createdAt', '<=', createdAt),
    );
  }

  await Promise.all([deleteRelations(blockerId, blockedId), deleteRelations(blockedId, blockerId)]);
}
