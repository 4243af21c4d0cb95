import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { Change, CloudFunction } from 'firebase-functions/v2';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';

import { getPostAuthorId } from '../../../domain/community/posts';
import type { ReportTarget } from '../../../domain/community/reports';
import { updateAreaActivity, type PostFields } from './areaActivity';
import { enforceBlock, type Block } from './enforceBlock';
import { hideReportedContent } from './hideReportedContent';
import { syncNotification } from './notifications';
import { deleteOrphanedReactions, recountReactions } from './reactions';

export interface CommunityDependencies {
  firestore: Firestore;
}

function getExistingSnapshot({ before, after }: Change<DocumentSnapshot>): DocumentSnapshot {
  return after.exists ? after : before;
}

/** Returns the Firestore triggers of the community. Each is idempotent, so each is retried. */
export function createCommunityFunctions({
  firestore,
}: CommunityDependencies): Record<string, CloudFunction<never>> {
  async function handleReaction(
    kind: 'like' | 'comment',
    postId: string,
    reaction: DocumentSnapshot,
  ): Promise<void> {
    await recountReactions(firestore, postId);
    await syncNotification(firestore, {
      kind,
      reference: reaction.ref,
      actorId: reaction.get('userId'),
      recipientId: getPostAuthorId(postId),
      postId,
    });
  }

  return {
    handlePostWrite: onDocumentWritten(
      { document: 'posts/{postId}', retry: true },
      async ({ data, params }) => {
        const before = data?.before.data() as PostFields | undefined;
        const after = data?.after.data() as PostFields | undefined;
        if (!after) await deleteOrphanedReactions(firestore, params.postId);
        await updateAreaActivity(firestore, before, after, Date.now());
      },
    ),

    handleLikeWrite: onDocumentWritten(
      { document: 'posts/{postId}/likes/{uid}', retry: true },
      async ({ data, params }) => {
        if (data) await handleReaction('like', params.postId, getExistingSnapshot(data));
      },
    ),

    handleCommentWrite: onDocumentWritten(
      { document: 'posts/{postId}/comments/{commentId}', retry: true },
      async ({ data, params }) => {
        if (data) await handleReaction('comment', params.postId, getExistingSnapshot(data));
      },
    ),

    handleFollowWrite: onDocumentWritten(
      { document: 'follows/{followId}', retry: true },
      async ({ data }) => {
        if (!data) return;
        const follow = getExistingSnapshot(data);
        await syncNotification(firestore, {
          kind: 'follow',
          reference: follow.ref,
          actorId: follow.get('followerId'),
          recipientId: follow.get('followeeId'),
          postId: null,
        });
      },
    ),

    handleReportCreate: onDocumentCreated(
      { document: 'reports/{reportId}', retry: true },
      async ({ data }) => {
        if (data) await hideReportedContent(firestore, data.data() as ReportTarget);
      },
    ),

    handleBlockCreate: onDocumentCreated(
      { document: 'blocks/{blockId}', retry: true },
      async ({ data }) => {
        if (data) await enforceBlock(firestore, data.data() as Block);
      },
    ),
  };
}
