import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Page } from '../../services/community/documents';

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export interface Paging {
  status: 'idle' | 'loading' | 'error' | 'complete';
  loadNextPage(): void;
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item, unknown>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns a query whose data is the items of every page that has been loaded. */
export function usePagedQuery<Item, Cursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  isEnabled = true,
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    // A refetch reads every loaded page again and moves the list under the reader.
    refetchOnWindowFocus: false,
  });
}

function getPagingStatus(query: PagedQuery<unknown>): Paging['status'] {
  if (query.isPlaceholderData) return query.isPaused ? 'error' : 'loading';
  if (!query.hasNextPage) return 'complete';
  if (query.isFetching) return 'loading';
  return query.isPaused || query.isFetchNextPageError ? 'error' : 'idle';
}

export function getPaging(query: PagedQuery<unknown>): Paging {
  return {
    status: getPagingStatus(query),
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Replaces the items of each cached page of every paged query under queryKey. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item, unknown>>>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({
          ...page,
          items: updateItems(page.items, index),
        })),
      },
  );
}
