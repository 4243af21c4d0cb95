import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import type { NotificationKind } from '../../../domain/community/notifications';

/** A like, comment or follow that was created, changed or deleted. */
export interface NotificationSource {
  kind: NotificationKind;
  reference: DocumentReference;
  actorId: string;
  recipientId: string;
  postId: string | null;
}

/**
 * Makes a notification exist exactly while its source exists and is not hidden. It reads the
 * source's current state, so repeated and unordered events have the same result.
 */
export async function syncNotification(
  firestore: Firestore,
  { kind, reference, actorId, recipientId, postId }: NotificationSource,
): Promise<void> {
  if (actorId === recipientId) return;
  const users = firestore.collection('users');
  const notificationId = reference.path.replaceAll('/', ':');
  const notificationReference = users
    .doc(recipientId)
    .collection('notifications')
    .doc(notificationId);

  await firestore.runTransaction(async (transaction) => {
    const source = await transaction.get(reference);
    if (!source.exists || source.get('hidden') === true) {
      transaction.delete(notificationReference);
      return;
    }
    const [notification, recipient, actor] = await Promise.all([
      transaction.get(notificationReference),
      transaction.get(users.doc(recipientId)),
      transaction.get(users.doc(actorId)),
    ]);
    if (notification.exists || !recipient.exists) return;
    transaction.create(notificationReference, {
      kind,
      actorId,
      actorName: actor.get('displayName') ?? null,
      postId,
      commentText: source.get('text') ?? null,
      createdAt: FieldValue.serverTimestamp(),
      isRead: false,
    });
  });
}
