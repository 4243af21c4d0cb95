import type { Comment } from './comments';
import type { Post } from './posts';

/** Content is hidden once this many different users have reported it. */
export const REPORT_THRESHOLD = 3;

export const REPORT_REASONS = ['spam', 'harassment', 'inappropriate', 'revealsSpot'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** A post, or one of its comments when commentId is not null. */
export interface ReportTarget {
  postId: string;
  commentId: string | null;
  authorId: string;
}

/** Returns an id that is unique across posts and comments. firestore.rules derives the same id. */
export function getContentId(postId: string, commentId: string | null): string {
  return commentId === null ? postId : `${postId}~${commentId}`;
}

export function toReportTarget(content: Post | Comment): ReportTarget {
  return 'postId' in content
    ? { postId: content.postId, commentId: content.id, authorId: content.userId }
    : { postId: content.id, commentId: null, authorId: content.userId };
}
