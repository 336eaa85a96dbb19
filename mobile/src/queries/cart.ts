import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { addCartLine, getCart, removeCartLine, updateCartLine } from 'wislet-client/api';
import type { Cart, CartLine, Variant } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import { setLineQuantity } from '../domain/cart';
import { invalidateAfterWrite } from './core/invalidation';
import { keepOffline } from './core/persistence';
import { shouldResend } from './core/shouldResend';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import { useListQuery } from './core/useListQuery';
import {
  getMutationScope,
  useOptimisticMutation,
  type Mutation,
  type OptimisticMutation,
} from './core/useOptimisticMutation';
import type { QueryState } from './core/usePagedQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export function useCartQuery(): QueryState<Cart> {
  return useListQuery({
    queryKey: queryKeys.cart,
    queryFn: async () => (await getCart()).data,
    isEmpty: (cart) => cart.lines.length === 0,
    enabled: useIsSignedIn(),
    ...keepOffline(),
  });
}

export async function cacheCart(queryClient: QueryClient, cart: Cart): Promise<void> {
  // A read that started earlier would overwrite cart.
  await queryClient.cancelQueries({ queryKey: queryKeys.cart });
  queryClient.setQueryData(queryKeys.cart, cart);
}

/** Fetches the current prices and stock, once the queued quantity changes have been sent. */
export function useRecheckCartMutation(): Mutation<void, Cart> {
  const queryClient = useQueryClient();

  return useExclusiveMutation({
    scope: getMutationScope(queryKeys.cart),
    mutationFn: async () => (await getCart()).data,
    onSuccess: (cart) => cacheCart(queryClient, cart),
  });
}

async function addVariant(queryClient: QueryClient, variantId: string): Promise<CartLine | undefined> {
  const { data: cart } = await addCartLine({ body: { variantId, quantity: 1 } });
  await cacheCart(queryClient, cart);
  return cart.lines.find((line) => line.variantId === variantId);
}

/** Resolves to the variant's line, which has the current price. */
export function useAddToCartMutation(productId: string): Mutation<Variant, CartLine> {
  const queryClient = useQueryClient();
  const productKey = queryKeys.product(productId);

  return useExclusiveMutation({
    mutationFn: async ({ id }: Variant) => {
      // The first request can replay an earlier add whose line has since been removed. The second has a new key.
      const line = (await addVariant(queryClient, id)) ?? (await addVariant(queryClient, id));
      if (line === undefined) {
        throw new Error(`the cart has no line for variant ${id} after the add`);
      }
      return line;
    },
    retry: shouldResend,
    onSuccess: (line, variant) => {
      if (line.unitPriceUsd !== variant.priceUsd || line.stock !== variant.stock) {
        void invalidateAfterWrite(queryClient, [productKey]);
      }
    },
    onError: () => void invalidateAfterWrite(queryClient, [productKey, queryKeys.cart]),
  });
}

/** Quantity 0 removes the line. */
export function useSetQuantityMutation(lineId: string): OptimisticMutation<number> {
  const queryClient = useQueryClient();
  const path = { id: lineId };

  return useOptimisticMutation({
    queryKey: queryKeys.cart,
    sendRequest: async (quantity) => {
      const { data: cart } = await (quantity === 0
        ? removeCartLine({ path })
        : updateCartLine({ path, body: { quantity } }));
      // While later taps are queued, this response is older than what the screen shows.
      if (queryClient.isMutating({ mutationKey: queryKeys.cart }) === 1) {
        await cacheCart(queryClient, cart);
      }
    },
    updateCache: (_queryClient, quantity) =>
      queryClient.setQueryData<Cart>(
        queryKeys.cart,
        (cart) => cart && setLineQuantity(cart, lineId, quantity),
      ),
    staleQueryKeys: [],
  });
}

export function useAcceptPriceMutation(line: CartLine): Mutation {
  return useWriteMutation({
    sendRequest: () =>
      updateCartLine({ path: { id: line.id }, body: { acceptedPriceUsd: line.unitPriceUsd } }),
    staleQueryKeys: [queryKeys.cart],
  });
}
