import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

/** Deletes every document that matches query, a batch at a time. Subcollections are kept. */
export async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().limit(BATCH_SIZE).get();
  if (docs.length === 0) return;

  const batch = query.firestore.batch();
  for (const { ref } of docs) batch.delete(ref);
  await batch.commit();
  if (docs.length === BATCH_SIZE) await deleteDocuments(query);
}
