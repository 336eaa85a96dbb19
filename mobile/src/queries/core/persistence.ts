import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type {
  AsyncStorage,
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from 'wislet-client/time';
import { OFFLINE_CACHE_KEY, type UserStorage } from '../../storage/UserStorage';
import { CACHE_FORMAT_VERSION, deserializeCache, type StoredQuery } from './cacheFormat';

// A character takes at most 3 bytes in UTF-8, which keeps the value under Android's 2 MB row limit.
const MAX_CACHE_LENGTH = 650_000;
const MAX_CACHE_AGE_MS = 30 * DAY_MS;

/** Spread it into a query's options to make the query readable offline. A list keeps its first pageCount pages. */
export function keepOffline(pageCount = 2): { meta: { offlinePageCount: number }; gcTime: number } {
  return { meta: { offlinePageCount: pageCount }, gcTime: Infinity };
}

function trimPages(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const pageCount = query.meta?.offlinePageCount;
  const data = pages
    ? { pages: pages.slice(0, pageCount), pageParams: pageParams?.slice(0, pageCount) }
    : query.state.data;
  // An axios error serialises its request, bearer token included, so a failed refetch is stored as its last data.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently updated queries that fit. */
export function serializeCache(client: PersistedClient): string {
  const newestFirst = client.clientState.queries
    .map(trimPages)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt);
  const queries: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({
    ...client,
    formatVersion: CACHE_FORMAT_VERSION,
    clientState: { mutations: [], queries },
  });
}

export function createPersistOptions(
  queryClient: QueryClient,
  userStorage: UserStorage,
  canWrite: () => boolean,
): PersistQueryClientOptions {
  const storage: AsyncStorage = {
    getItem: (key) => userStorage.getItem(key),
    setItem: (key, value) => canWrite() && userStorage.setItem(key, value),
    removeItem: (key) => userStorage.removeItem(key),
  };
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage,
      key: OFFLINE_CACHE_KEY,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.offlinePageCount !== undefined && query.state.data !== undefined,
    },
  };
}
