import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { addCartLine, getCart, removeCartLine, updateCartLine } from 'wislet-client/api';
import type { Cart, CartLine } from 'wislet-client/types';
import { useIsSignedIn, useSession } from '../context/ServicesContext';
import { setLineQuantity } from '../domain/cart';
import { deletePendingKey } from './checkout';
import { keepOffline } from './core/persistence';
import { useOptimisticMutation, type Mutation } from './core/useOptimisticMutation';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export function useCartQuery(): UseQueryResult<Cart> {
  return useScreenQuery({
    queryKey: queryKeys.cart,
    queryFn: async () => (await getCart()).data,
    enabled: useIsSignedIn(),
    ...keepOffline(),
  });
}

export function useAddToCartMutation(): Mutation<string> {
  const queryClient = useQueryClient();
  const { userStorage } = useSession();

  return useWriteMutation({
    sendRequest: async (variantId) => {
      // With an earlier cart's key, the server would answer the next checkout with that cart's order.
      await deletePendingKey(userStorage);
      const response = await addCartLine({ body: { variantId, quantity: 1 } });
      // A read that started before the add would overwrite the new cart.
      await queryClient.cancelQueries({ queryKey: queryKeys.cart });
      queryClient.setQueryData(queryKeys.cart, response.data);
      return response;
    },
    staleQueryKeys: [],
  });
}

/** Quantity 0 removes the line. */
export function useSetQuantityMutation(lineId: string): Mutation<number> {
  const path = { id: lineId };

  return useOptimisticMutation({
    queryKey: queryKeys.cart,
    sendRequest: (quantity) =>
      quantity === 0 ? removeCartLine({ path }) : updateCartLine({ path, body: { quantity } }),
    updateCache: (queryClient, quantity) =>
      queryClient.setQueryData<Cart>(
        queryKeys.cart,
        (cart) => cart && setLineQuantity(cart, lineId, quantity),
      ),
    staleQueryKeys: [queryKeys.cart],
  });
}

export function useAcceptPriceMutation(line: CartLine): Mutation {
  return useWriteMutation({
    sendRequest: () =>
      updateCartLine({ path: { id: line.id }, body: { acceptedPriceUsd: line.unitPriceUsd } }),
    staleQueryKeys: [queryKeys.cart],
  });
}
