import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { listOrders, placeOrder } from 'wislet-client/api';
import type { Order, PlaceOrderData } from 'wislet-client/types';
import { hasErrorCode, isClientError } from '../api/problem';
import { useSession } from '../context/ServicesContext';
import type { UserStorage } from '../storage/UserStorage';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { queryKeys } from './queryKeys';

// The key is stored before the request is sent and kept until its order is known or the cart gains an item,
// so a retry after a lost response, even after a restart, finds the order.
const PENDING_KEY_NAME = 'pendingIdempotencyKey';

export function deletePendingKey(userStorage: UserStorage): Promise<void> {
  return userStorage.removeItem(PENDING_KEY_NAME);
}

async function findPendingOrder(userStorage: UserStorage): Promise<Order | undefined> {
  const idempotencyKey = await userStorage.getItem(PENDING_KEY_NAME);
  return idempotencyKey === null
    ? undefined
    : (await listOrders({ query: { idempotencyKey } })).data.items[0];
}

async function submitOrder(userStorage: UserStorage, body: PlaceOrderData['body']): Promise<Order> {
  const idempotencyKey = (await userStorage.getItem(PENDING_KEY_NAME)) ?? randomUUID();
  await userStorage.setItem(PENDING_KEY_NAME, idempotencyKey);
  try {
    return (await placeOrder({ body, headers: { 'idempotency-key': idempotencyKey } })).data;
  } catch (error) {
    const mayHaveBeenPlaced = !isClientError(error) || hasErrorCode(error, 'idempotency_key_reused');
    const order = mayHaveBeenPlaced ? await findPendingOrder(userStorage) : undefined;
    if (order === undefined) {
      throw error;
    }
    return order;
  }
}

async function completeCheckout(
  queryClient: QueryClient,
  userStorage: UserStorage,
  order: Order,
): Promise<void> {
  await deletePendingKey(userStorage);
  for (const queryKey of [queryKeys.cart, queryKeys.orders, queryKeys.notifications]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  queryClient.setQueryData(queryKeys.order(order.id), order);
}

/** Unlike a callback of mutate, onPlaced also runs if the shopper has left the screen. */
export function usePlaceOrderMutation(
  onPlaced: (order: Order) => void,
): Mutation<PlaceOrderData['body'], Order> {
  const queryClient = useQueryClient();
  const { userStorage } = useSession();

  return useExclusiveMutation({
    mutationFn: (body: PlaceOrderData['body']) => submitOrder(userStorage, body),
    meta: { isErrorShownInline: true },
    onSuccess: async (order) => {
      await completeCheckout(queryClient, userStorage, order);
      onPlaced(order);
    },
    onError: async (error) => {
      if (isClientError(error)) {
        const staleKeys = [queryKeys.cart, queryKeys.deliveryRates, queryKeys.addresses];
        await Promise.all(staleKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      }
    },
  });
}

/** Resolves to the order of an earlier request whose response was lost, if the server placed it. */
export function useRecoverOrderMutation(): Mutation<undefined, Order | undefined> {
  const queryClient = useQueryClient();
  const { userStorage } = useSession();

  return useExclusiveMutation({
    mutationFn: () => findPendingOrder(userStorage),
    meta: { isErrorShownInline: true },
    onSuccess: (order) => order && completeCheckout(queryClient, userStorage, order),
  });
}
