import {
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type FetchStatus,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
  type QueryState as CachedQueryState,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRefetchOnFocus } from './useScreenQuery';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The part of a query's result that decides between skeleton, content and error. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

export interface PagedQuery<Item, ItemPage = Page<Item>> extends QueryState<Item[]> {
  firstPage: ItemPage | undefined;
  hasNextPage: boolean;
  loadNextPage: () => void;
}

interface PagedQueryOptions<ItemPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ data: ItemPage }>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: QueryMeta;
}

/**
 * A refetch downloads every loaded page and can shift the scroll position, so age alone never
 * refetches a list of several pages. A failed fetchMore also sets isInvalidated, and is ignored.
 */
function shouldRefetchStaleList(state: CachedQueryState<InfiniteData<unknown>>): boolean {
  const pageCount = state.data?.pages.length ?? 0;
  return pageCount <= 1 || (state.isInvalidated && state.fetchMeta?.fetchMore === undefined);
}

export function usePagedQuery<ItemPage extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<ItemPage>): PagedQuery<ItemPage['items'][number], ItemPage> {
  const queryClient = useQueryClient();
  const { data, error, fetchStatus, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam || undefined)).data,
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    refetchOnWindowFocus: ({ state }) => shouldRefetchStaleList(state),
    refetchOnReconnect: ({ state }) => shouldRefetchStaleList(state),
  });
  useRefetchOnFocus(options.queryKey);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);

  return {
    data: items,
    firstPage: data?.pages[0],
    error,
    fetchStatus,
    hasNextPage,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    refetch: () => {
      // Offline, the later pages could not be loaded again.
      if (onlineManager.isOnline()) {
        queryClient.setQueryData<InfiniteData<ItemPage>>(
          options.queryKey,
          (cached) =>
            cached && { pages: cached.pages.slice(0, 1), pageParams: cached.pageParams.slice(0, 1) },
        );
      }
      return refetch();
    },
  };
}

export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>(
    { queryKey },
    (list) =>
      list && { ...list, pages: list.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })) },
  );
}

/** Spread it into a detail query's options, so that the screen opens at once with the item from a cached list. */
export function useCachedListItem<Item extends { id: string }>(
  listQueryKey: QueryKey,
  itemId: string,
): { initialData: () => Item | undefined; initialDataUpdatedAt: number } {
  const queryClient = useQueryClient();

  return {
    initialData: () =>
      queryClient
        .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: listQueryKey })
        .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
        .find((item) => item.id === itemId),
    // Marks the item as stale, so the detail is fetched anyway.
    initialDataUpdatedAt: 0,
  };
}
