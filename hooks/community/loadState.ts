import type { UseQueryResult } from '@tanstack/react-query';

export type LoadStatus = 'loading' | 'offline' | 'error' | 'ready';

export interface LoadState {
  status: LoadStatus;
  retry(): void;
}

type QueryState = Pick<UseQueryResult, 'data' | 'fetchStatus' | 'isError'> & { refetch(): unknown };

function getLoadStatus(unloadedQueries: QueryState[]): LoadStatus {
  if (unloadedQueries.length === 0) return 'ready';
  if (unloadedQueries.some((query) => query.fetchStatus === 'paused')) return 'offline';
  return unloadedQueries.some((query) => query.isError) ? 'error' : 'loading';
}

/** Combines queries into one state. A query that has data is ready, even if its refresh failed. */
export function getLoadState(...queries: QueryState[]): LoadState {
  const unloadedQueries = queries.filter((query) => query.data === undefined);
  return {
    status: getLoadStatus(unloadedQueries),
    retry: () => unloadedQueries.forEach((query) => query.refetch()),
  };
}
