import type { Firestore } from 'firebase-admin/firestore';

import {
  getContentId,
  REPORT_THRESHOLD,
  type ReportTarget,
} from '../../../domain/community/reports';

/**
 * Hides the post or comment once REPORT_THRESHOLD users have reported it. The rules allow one report
 * per user and target. The hiddenContent document outlives the content and prevents its recreation.
 */
export async function hideReportedContent(
  firestore: Firestore,
  { postId, commentId, authorId }: ReportTarget,
): Promise<void> {
  const reports = await firestore
    .collection('reports')
    .where('postId', '==', postId)
    .where('commentId', '==', commentId)
    .count()
    .get();
  if (reports.data().count < REPORT_THRESHOLD) return;

  const postReference = firestore.collection('posts').doc(postId);
  const contentReference =
    commentId === null ? postReference : postReference.collection('comments').doc(commentId);
  const markerReference = firestore
    .collection('hiddenContent')
    .doc(getContentId(postId, commentId));

  await firestore.runTransaction(async (transaction) => {
    const content = await transaction.get(contentReference);
    if (content.exists) transaction.update(contentReference, { hidden: true });
    transaction.set(markerReference, { authorId });
  });
}
