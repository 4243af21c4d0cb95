import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  startAt,
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';

import type { SyncDocument } from '../../domain/sync/syncDocuments';
import { publishPost, removePost } from '../community/publishPost';
import type { SyncRemote } from './syncContext';

const PAGE_SIZE = 500;

function toSyncDocument(snapshot: DocumentSnapshot): SyncDocument {
  return { id: snapshot.id, updatedAt: snapshot.get('updatedAt'), fields: snapshot.get('fields') };
}

export function createFirestoreRemote(firestore: Firestore, uid: string): SyncRemote {
  return {
    async readChanges(kind, writtenAt, onPage) {
      let pageStart = startAt(Timestamp.fromMillis(writtenAt + 1));
      for (;;) {
        const { docs } = await getDocsFromServer(
          query(
            collection(firestore, 'users', uid, kind),
            orderBy('writtenAt'),
            pageStart,
            limit(PAGE_SIZE),
          ),
        );
        const lastSnapshot = docs.at(-1);
        if (!lastSnapshot) return;
        const lastWrittenAt = Math.floor(lastSnapshot.get('writtenAt').toMillis());
        await onPage({ documents: docs.map(toSyncDocument), lastWrittenAt });
        if (docs.length < PAGE_SIZE) return;
        pageStart = startAfter(lastSnapshot);
      }
    },
    async readDocument(kind, id) {
      const snapshot = await getDocFromServer(doc(firestore, 'users', uid, kind, id));
      return snapshot.exists() ? toSyncDocument(snapshot) : null;
    },
    writeDocument: (kind, { id, updatedAt, fields }, expectedDocument) =>
      runTransaction(firestore, async (transaction) => {
        const reference = doc(firestore, 'users', uid, kind, id);
        if ((await transaction.get(reference)).get('updatedAt') !== expectedDocument?.updatedAt) {
          throw new Error(`${kind}/${id} was changed by another device during its upload`);
        }
        transaction.set(reference, { fields, updatedAt, writtenAt: serverTimestamp() });
      }),
    publishPost: (record) => publishPost(firestore, uid, record),
    removePost: (catchId) => removePost(firestore, uid, catchId),
  };
}
