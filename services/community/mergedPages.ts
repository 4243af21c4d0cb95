import type { Query, QueryDocumentSnapshot } from 'firebase/firestore';

import { fetchDocumentsAfter, getCreatedAt, type Page } from './documents';

/** The progress through one of several queries that are each ordered newest first. */
export interface QueryProgress {
  query: Query;
  /** Documents that were read but have not been on a page yet. */
  buffer: QueryDocumentSnapshot[];
  lastDocument: QueryDocumentSnapshot | null;
  isExhausted: boolean;
}

export function createQueryProgress(query: Query): QueryProgress {
  return { query, buffer: [], lastDocument: null, isExhausted: false };
}

async function fillBuffer(progress: QueryProgress, pageSize: number): Promise<QueryProgress> {
  const { query, buffer, lastDocument, isExhausted } = progress;
  const missingCount = pageSize - buffer.length;
  if (isExhausted || missingCount === 0) return progress;

  const documents = await fetchDocumentsAfter(query, lastDocument, missingCount);
  return {
    query,
    buffer: [...buffer, ...documents],
    lastDocument: documents.at(-1) ?? lastDocument,
    isExhausted: documents.length < missingCount,
  };
}

/**
 * Returns the pageSize newest remaining documents across the queries of cursor. It reads at most
 * pageSize documents from each query, and no document twice over successive pages.
 */
export async function fetchMergedPage(
  cursor: QueryProgress[],
  pageSize: number,
): Promise<Page<QueryDocumentSnapshot, QueryProgress[]>> {
  const filledCursor = await Promise.all(cursor.map((progress) => fillBuffer(progress, pageSize)));
  const items = filledCursor
    .flatMap((progress) => progress.buffer)
    .sort((a, b) => getCreatedAt(b) - getCreatedAt(a))
    .slice(0, pageSize);
  const nextCursor = filledCursor
    .map((progress) => ({
      ...progress,
      buffer: progress.buffer.filter((document) => !items.includes(document)),
    }))
    .filter((progress) => progress.buffer.length > 0 || !progress.isExhausted);
  return { items, nextCursor: nextCursor.length > 0 ? nextCursor : null };
}
