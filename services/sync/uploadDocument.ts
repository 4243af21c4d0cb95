import type { Catch } from '../../domain/catches';
import type { SyncedKind } from '../../domain/records';
import { isNewerDocument, type SyncDocument } from '../../domain/sync/syncDocuments';
import type { SyncContext } from './syncContext';

/**
 * Uploads the photo, the document and the post, in that order, unless the server's version is
 * newer. Returns the version that won. Each step is idempotent, so a retry repeats them all.
 */
export async function uploadDocument(
  context: SyncContext,
  kind: SyncedKind,
  document: SyncDocument,
): Promise<SyncDocument> {
  const { remote } = context;
  const serverDocument = await remote.readDocument(kind, document.id);
  const winner =
    serverDocument && !isNewerDocument(document, serverDocument) ? serverDocument : document;
  if (winner === document) {
    await uploadPhoto(context, document, serverDocument);
    await remote.writeDocument(kind, document, serverDocument);
  }

  if (winner.fields?.shared) {
    await remote.publishPost({ ...winner.fields, id: winner.id } as Catch);
  } else if (kind === 'catches' && serverDocument) {
    await remote.removePost(winner.id);
  }
  return winner;
}

async function uploadPhoto(
  { uid, mediaStore, photoFiles }: SyncContext,
  { fields }: SyncDocument,
  serverDocument: SyncDocument | null,
): Promise<void> {
  const photoKey = fields?.photoKey;
  if (typeof photoKey !== 'string' || photoKey === serverDocument?.fields?.photoKey) return;
  if (!photoFiles.hasFile(photoKey)) return;
  await mediaStore.put(photoFiles.getUri(photoKey), { purpose: 'catch', ownerUid: uid, photoKey });
}
