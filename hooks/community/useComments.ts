import { useQueryClient } from '@tanstack/react-query';
import type { QueryDocumentSnapshot } from 'firebase/firestore';
import { useState } from 'react';

import type { FeedComment } from '../../domain/community/comments';
import { isCommentVisible } from '../../domain/community/relations';
import { addComment, deleteComment, fetchCommentPage } from '../../services/community/comments';
import { COMMENTS_KEY } from './communityKeys';
import { getLoadState, type LoadState } from './loadState';
import { updateCachedPost } from './updateCachedPost';
import { useCommunityClient } from './useCommunityClient';
import { useCommunityMutation } from './useCommunityMutation';
import { useOwnAngler } from './useOwnAngler';
import { getPaging, updateCachedPages, usePagedQuery, type Paging } from './usePagedQuery';
import { useRelations } from './useRelations';

export interface CommentThread extends LoadState {
  /** Oldest first. Paging adds earlier comments at the start. */
  comments: FeedComment[];
  paging: Paging;
  removeComment(commentId: string): void;
}

export interface CommentDraft {
  text: string;
  setText(text: string): void;
  /** The text that is being sent, or null. If sending fails, it returns to text. */
  pendingText: string | null;
  canSend: boolean;
  sendComment(): void;
}

export function useComments(postId: string): CommentThread {
  const { firestore } = useCommunityClient();
  const queryClient = useQueryClient();
  const queryKey = [...COMMENTS_KEY, postId];
  const relationsQuery = useRelations();
  const commentsQuery = usePagedQuery(queryKey, (cursor: QueryDocumentSnapshot | null) =>
    fetchCommentPage(firestore, postId, cursor),
  );
  const removal = useCommunityMutation({
    save: (commentId: string) => deleteComment(firestore, postId, commentId),
    onSuccess(_result, commentId) {
      updateCachedPages<FeedComment>(queryClient, queryKey, (comments) =>
        comments.filter(({ id }) => id !== commentId),
      );
      updateCachedPost(queryClient, postId, (post) => ({
        ...post,
        commentCount: Math.max(post.commentCount - 1, 0),
      }));
    },
  });

  const { data: relations } = relationsQuery;
  const removedId = removal.isPending ? removal.variables : null;
  const comments = (commentsQuery.data ?? [])
    .filter(
      (comment) => comment.id !== removedId && relations && isCommentVisible(relations, comment),
    )
    .reverse();
  return {
    ...getLoadState(relationsQuery, commentsQuery),
    comments,
    paging: getPaging(commentsQuery),
    removeComment: removal.mutate,
  };
}

export function useCommentDraft(postId: string): CommentDraft {
  const { firestore, uid } = useCommunityClient();
  const queryClient = useQueryClient();
  const author = useOwnAngler();
  const [text, setText] = useState('');
  const addition = useCommunityMutation({
    save: (sentText: string) => addComment(firestore, uid, postId, sentText),
    rollBack: (sentText) => setText((newerText) => `${sentText} ${newerText}`.trim()),
    onSuccess(id, sentText) {
      const comment = {
        id,
        postId,
        userId: uid,
        author,
        text: sentText,
        createdAt: Date.now(),
        hidden: false,
      };
      updateCachedPages<FeedComment>(
        queryClient,
        [...COMMENTS_KEY, postId],
        (comments, pageIndex) =>
          pageIndex === 0 ? [comment, ...comments.filter((other) => other.id !== id)] : comments,
      );
      updateCachedPost(queryClient, postId, (post) => ({
        ...post,
        commentCount: post.commentCount + 1,
      }));
      void queryClient.invalidateQueries({ queryKey: [...COMMENTS_KEY, postId] });
    },
  });

  return {
    text,
    setText,
    pendingText: addition.isPending ? addition.variables : null,
    canSend: text.trim() !== '' && !addition.isPending,
    sendComment() {
      addition.mutate(text.trim());
      setText('');
    },
  };
}
