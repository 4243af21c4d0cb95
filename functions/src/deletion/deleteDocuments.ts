import type { Query } from 'firebase-admin/firestore';

const PAGE_SIZE = 100;

/** Deletes every document that matches query. Subcollections are kept. */
export async function deleteDocuments(query: Query): Promise<void> {
  const { docs } = await query.select().limit(PAGE_SIZE).get();
  // Not a write batch: the deleted documents count toward its 10 MiB, which 21 photos can exceed.
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  if (docs.length === PAGE_SIZE) await deleteDocuments(query);
}
