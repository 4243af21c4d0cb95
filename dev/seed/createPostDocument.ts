import type { Catch } from '../../domain/catches';
import { toPostContent, toPostLocation, type Post } from '../../domain/community/posts';

/** Returns the document that publishPost writes for catchRecord. */
export function createPostDocument<Time>(
  catchRecord: Catch,
  createdAt: Time,
): Omit<Post, 'id' | 'createdAt'> & { createdAt: Time } {
  if (!catchRecord.sharedArea) throw new Error(`Catch ${catchRecord.id} has no sharedArea`);
  return {
    ...toPostContent(catchRecord),
    ...toPostLocation(catchRecord.sharedArea),
    catchId: catchRecord.id,
    userId: catchRecord.userId,
    createdAt,
    likeCount: 0,
    commentCount: 0,
    hidden: false,
  };
}
