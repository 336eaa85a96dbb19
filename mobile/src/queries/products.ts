import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  getProduct,
  listCategories,
  listFeed,
  listProducts,
  listSimilarProducts,
  listSizes,
  recordProductView,
} from 'wislet-client/api';
import type {
  Category,
  ListProductsData,
  ListSizesData,
  Product,
  ProductList,
  ProductSummary,
  WishlistItem,
} from 'wislet-client/types';
import { hasErrorCode } from '../api/problem';
import { useIsSignedIn } from '../context/ServicesContext';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { updateCachedItems, usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { queryKeys } from './queryKeys';

export type ProductFilters = Omit<NonNullable<ListProductsData['query']>, 'cursor' | 'limit'>;

export function useCategoriesQuery(): UseQueryResult<Category[]> {
  return useScreenQuery({
    queryKey: queryKeys.categories,
    queryFn: async () => (await listCategories()).data.items,
    staleTime: staleTimesMs.reference,
    ...keepOffline(),
  });
}

/** Returns the categories under parentId, or the roots for null, whose hasProducts is true. */
export function useBrowsableCategories(parentId: string | null): Category[] {
  return (
    useCategoriesQuery().data?.filter((category) => category.parentId === parentId && category.hasProducts) ??
    []
  );
}

export function useFeedQuery(): PagedQuery<ProductSummary> {
  return usePagedQuery({
    queryKey: queryKeys.feed,
    fetchPage: (cursor) => listFeed({ query: { cursor } }),
    staleTime: staleTimesMs.catalog,
    ...keepOffline(),
  });
}

export function useProductListQuery(
  filters: ProductFilters,
  enabled = true,
): PagedQuery<ProductSummary, ProductList> {
  return usePagedQuery({
    queryKey: queryKeys.productList(filters),
    fetchPage: (cursor) => listProducts({ query: { ...filters, cursor } }),
    staleTime: staleTimesMs.catalog,
    enabled,
  });
}

export function useSizesQuery(scope: ListSizesData['query']): UseQueryResult<string[]> {
  return useScreenQuery({
    queryKey: queryKeys.sizes(scope),
    queryFn: async () => (await listSizes({ query: scope })).data.items.map(({ size }) => size),
    staleTime: staleTimesMs.catalog,
  });
}

function updateProductCards(
  queryClient: QueryClient,
  productId: string,
  change: Partial<ProductSummary>,
): void {
  const updateCard = (card: ProductSummary): ProductSummary =>
    card.id === productId ? { ...card, ...change } : card;
  updateCachedItems(queryClient, queryKeys.feed, updateCard);
  updateCachedItems(queryClient, queryKeys.productLists, updateCard);
  updateCachedItems<WishlistItem>(queryClient, queryKeys.wishlistItemLists, (item) => ({
    ...item,
    product: updateCard(item.product),
  }));
}

/** Also corrects the price and availability on the product's cards, whose lists are refetched less often. */
async function fetchProduct(queryClient: QueryClient, productId: string): Promise<Product> {
  try {
    const { data: product } = await getProduct({ path: { id: productId } });
    const { priceUsd, compareAtPriceUsd, active, variants } = product;
    const inStock = variants.some(({ stock }) => stock > 0);
    updateProductCards(queryClient, productId, { priceUsd, compareAtPriceUsd, active, inStock });
    return product;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      updateProductCards(queryClient, productId, { active: false });
    }
    throw error;
  }
}

export function useProductQuery(productId: string): UseQueryResult<Product> {
  return useScreenQuery({
    queryKey: queryKeys.product(productId),
    queryFn: ({ client }) => fetchProduct(client, productId),
  });
}

export function useSimilarProductsQuery(productId: string): UseQueryResult<ProductSummary[]> {
  return useScreenQuery({
    queryKey: queryKeys.similarProducts(productId),
    queryFn: async () => (await listSimilarProducts({ path: { id: productId } })).data.items,
    staleTime: staleTimesMs.catalog,
  });
}

/** Records a view for the feed ranking. A failed request shows no error. */
export function useRecordProductView(productId: string): void {
  const isSignedIn = useIsSignedIn();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (isSignedIn) {
      void recordProductView({ path: { id: productId }, throwOnError: false }).then(() =>
        queryClient.invalidateQueries({ queryKey: queryKeys.recentlyViewed, refetchType: 'none' }),
      );
    }
  }, [isSignedIn, productId, queryClient]);
}
