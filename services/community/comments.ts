import {
  addDoc,
  collection,
  deleteDoc,
  doc,
  orderBy,
  query,
  serverTimestamp,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Comment, FeedComment } from '../../domain/community/comments';
import { attachAuthors } from './anglers';
import { fetchPage, type Page } from './documents';

const COMMENT_PAGE_SIZE = 20;

export type CommentPage = Page<FeedComment, QueryDocumentSnapshot>;

/** Returns visible comments, newest first. */
export async function fetchCommentPage(
  firestore: Firestore,
  postId: string,
  cursor: QueryDocumentSnapshot | null,
): Promise<CommentPage> {
  const commentsQuery = query(
    collection(firestore, 'posts', postId, 'comments'),
    where('hidden', '==', false),
    orderBy('createdAt', 'desc'),
  );
  const { items, nextCursor } = await fetchPage<Comment>(commentsQuery, cursor, COMMENT_PAGE_SIZE);
  return { items: await attachAuthors(firestore, items), nextCursor };
}

/** Returns the id of the new comment. */
export async function addComment(
  firestore: Firestore,
  uid: string,
  postId: string,
  text: string,
): Promise<string> {
  const comment = { postId, userId: uid, text, createdAt: serverTimestamp(), hidden: false };
  return (await addDoc(collection(firestore, 'posts', postId, 'comments'), comment)).id;
}

export async function deleteComment(
  firestore: Firestore,
  postId: string,
  commentId: string,
): Promise<void> {
  await deleteDoc(doc(firestore, 'posts', postId, 'comments', commentId));
}
