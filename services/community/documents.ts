import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import { splitIntoBatches } from '../../domain/batches';

// Reads go to the server: while offline, the default source answers with an empty result, which
// a screen could not tell from "nothing here yet".

/** Firestore's limit on the values of an "in" filter. */
const MAX_DISJUNCTION_COUNT = 30;

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** Splits values into arrays that each fit in one "in" filter. */
export function splitIntoFilterValues<Value>(values: Value[]): Value[][] {
  return splitIntoBatches(values, MAX_DISJUNCTION_COUNT);
}

/** Returns createdAt in epoch milliseconds, estimated while this client's write is pending. */
export function getCreatedAt(document: QueryDocumentSnapshot): number {
  return document.get('createdAt', { serverTimestamps: 'estimate' }).toMillis();
}

export function parseDocument<Item extends { id: string; createdAt: number }>(
  document: QueryDocumentSnapshot,
): Item {
  return { ...document.data(), id: document.id, createdAt: getCreatedAt(document) } as Item;
}

/** Returns up to maxCount results of orderedQuery that follow cursor, or the first if it is null. */
export async function fetchDocumentsAfter(
  orderedQuery: Query,
  cursor: QueryDocumentSnapshot | null,
  maxCount: number,
): Promise<QueryDocumentSnapshot[]> {
  const remainingQuery = cursor ? query(orderedQuery, startAfter(cursor)) : orderedQuery;
  return (await getDocsFromServer(query(remainingQuery, limit(maxCount)))).docs;
}

/** Runs queries in parallel and concatenates their results. */
export async function fetchAllDocuments(queries: Query[]): Promise<QueryDocumentSnapshot[]> {
  const snapshots = await Promise.all(queries.map((eachQuery) => getDocsFromServer(eachQuery)));
  return snapshots.flatMap((snapshot) => snapshot.docs);
}

export async function fetchPage<Item extends { id: string; createdAt: number }>(
  orderedQuery: Query,
  cursor: QueryDocumentSnapshot | null,
  pageSize: number,
): Promise<Page<Item, QueryDocumentSnapshot>> {
  const documents = await fetchDocumentsAfter(orderedQuery, cursor, pageSize);
  return { items: documents.map(parseDocument<Item>), nextCursor: documents[pageSize - 1] ?? null };
}
