import {
  onlineManager,
  useInfiniteQuery,
  useQueryClient,
  type FetchStatus,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsAwaitingRefetch } from './invalidation';
import { shouldRefetchWhenStale, useRefetchOnFocus } from './useScreenQuery';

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

export interface PagedQueryOptions<ItemPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<{ data: ItemPage }>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: QueryMeta;
}

interface InfiniteOptions<ItemPage> extends Omit<PagedQueryOptions<ItemPage>, 'fetchPage'> {
  queryFn: (context: { pageParam: string }) => Promise<ItemPage>;
  initialPageParam: string;
  getNextPageParam: (lastPage: ItemPage) => string | null;
}

export function createPagedQueryOptions<ItemPage extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<ItemPage>): InfiniteOptions<ItemPage> {
  return {
    ...options,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam || undefined)).data,
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

export function usePagedQuery<ItemPage extends Page<unknown>>(
  options: PagedQueryOptions<ItemPage>,
): PagedQuery<ItemPage['items'][number], ItemPage> {
  const queryClient = useQueryClient();
  const { data, error, fetchStatus, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    ...createPagedQueryOptions(options),
    refetchOnWindowFocus: shouldRefetchWhenStale,
    refetchOnReconnect: shouldRefetchWhenStale,
  });
  useRefetchOnFocus(options.queryKey, options.staleTime);
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  // An empty state asserts that nothing exists, which an invalidated result cannot support.
  const isUnknown = useIsAwaitingRefetch(options.queryKey) && items?.length === 0;

  return {
    data: isUnknown ? undefined : items,
    firstPage: data?.pages[0],
    error,
    fetchStatus,
    hasNextPage,
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
    refetch: () => {
      // Offline, the later pages could not be loaded again.
      if (onlineManager.isOnline() && data !== undefined && data.pages.length > 1) {
        queryClient.setQueryData(options.queryKey, {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        });
      }
      return refetch();
    },
  };
}

/** Updates the items of every list under queryKey. A list stays as stale as it was. */
export function updateCachedItems<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItem: (item: Item) => Item,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<InfiniteData<Page<Item>>>(
      query.queryKey,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })),
        },
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) {
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true, refetchType: 'none' });
    }
  }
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
