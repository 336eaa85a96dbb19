import { keepPreviousData, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { listSearchSuggestions, searchProductsByImage } from 'wislet-client/api';
import type { ImageSearchPage, ProductSummary } from 'wislet-client/types';
import { useServices, useSession } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { createMultipartRequest } from './core/usePhotoUpload';
import { queryKeys } from './queryKeys';

const RECENT_SEARCHES_KEY = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 8;

export function useSuggestionsQuery(text: string): UseQueryResult<string[]> {
  return useQuery({
    queryKey: queryKeys.searchSuggestions(text),
    queryFn: async ({ signal }) =>
      (await listSearchSuggestions({ query: { q: text }, signal })).data.items.map((item) => item.text),
    staleTime: staleTimesMs.catalog,
    placeholderData: keepPreviousData,
  });
}

export function usePhotoSearchQuery(photoUri: string): PagedQuery<ProductSummary, ImageSearchPage> {
  const { photoPicker } = useServices();

  return usePagedQuery({
    queryKey: queryKeys.photoSearch(photoUri),
    fetchPage: async () =>
      searchProductsByImage(createMultipartRequest(await photoPicker.createFormPart(photoUri), {})),
    // A refetch would upload the photo again.
    staleTime: Infinity,
  });
}

interface RecentSearches {
  recentSearches: string[];
  addRecentSearch: (text: string) => void;
  clearRecentSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const { userStorage } = useSession();
  const queryClient = useQueryClient();
  const { data: recentSearches = [] } = useQuery({
    queryKey: queryKeys.recentSearches,
    queryFn: async () => JSON.parse((await userStorage.getItem(RECENT_SEARCHES_KEY)) ?? '[]') as string[],
    networkMode: 'always',
  });

  function storeSearches(searches: string[]): void {
    queryClient.setQueryData(queryKeys.recentSearches, searches);
    void userStorage.setItem(RECENT_SEARCHES_KEY, JSON.stringify(searches));
  }

  return {
    recentSearches,
    addRecentSearch: (text) =>
      storeSearches([...new Set([text, ...recentSearches])].slice(0, MAX_RECENT_SEARCH_COUNT)),
    clearRecentSearches: () => storeSearches([]),
  };
}
