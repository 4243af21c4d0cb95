import {
  collectionGroup,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { fetchAllDocuments, splitIntoFilterValues } from './documents';

/** Returns those of postIds that uid has liked. */
export async function fetchLikedPostIds(
  firestore: Firestore,
  uid: string,
  postIds: string[],
): Promise<string[]> {
  const queries = splitIntoFilterValues(postIds).map((ids) =>
    query(
      collectionGroup(firestore, 'likes'),
      where('userId', '==', uid),
      where('postId', 'in', ids),
    ),
  );
  return (await fetchAllDocuments(queries)).map((like) => like.get('postId'));
}

export async function saveLike(
  firestore: Firestore,
  uid: string,
  postId: string,
  isLiked: boolean,
): Promise<void> {
  const likeReference = doc(firestore, 'posts', postId, 'likes', uid);
  if (isLiked) await setDoc(likeReference, { postId, userId: uid, createdAt: serverTimestamp() });
  else await deleteDoc(likeReference);
}
