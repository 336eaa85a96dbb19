import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { placeOrder, resolveOrderAttempt } from 'wislet-client/api';
import { SECOND_MS } from 'wislet-client/time';
import type { Cart, Order, PlaceOrderData } from 'wislet-client/types';
import { isClientError } from '../api/problem';
import { useSession } from '../context/ServicesContext';
import { cacheCart } from './cart';
import { invalidateAfterWrite } from './core/invalidation';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { cacheNewOrder } from './orders';
import { queryKeys } from './queryKeys';

// The key is stored before the request is sent and kept until its outcome is known, also across a restart.
const PENDING_KEY_NAME = 'pendingIdempotencyKey';
const MAX_RETRY_DELAY_MS = 5 * SECOND_MS;
const EMPTY_CART: Cart = {
  lines: [],
  subtotalUsd: 0,
  totalWeightGrams: 0,
  arrivalWindow: null,
  returnWindowDays: 0,
  separateShipments: null,
};
const CHECKOUT_QUERY_KEYS = [
  queryKeys.cart,
  queryKeys.addresses,
  queryKeys.deliveryRates,
  queryKeys.exchangeRate,
  queryKeys.couponPreviews,
];

/** A POST /orders whose outcome is unknown. */
interface OrderAttempt {
  idempotencyKey: string;
  isAwaitingResponse: boolean;
}

function useOrderAttempt(): OrderAttempt | null {
  const { userId, userStorage } = useSession();
  const { data = null } = useQuery({
    queryKey: queryKeys.orderAttempt(userId),
    queryFn: async () => {
      const idempotencyKey = await userStorage.getItem(PENDING_KEY_NAME);
      return idempotencyKey === null ? null : { idempotencyKey, isAwaitingResponse: false };
    },
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data;
}

function useSetOrderAttempt(): (attempt: OrderAttempt | null) => Promise<void> {
  const queryClient = useQueryClient();
  const { userId, userStorage } = useSession();

  return async (attempt) => {
    await (attempt === null
      ? userStorage.removeItem(PENDING_KEY_NAME)
      : userStorage.setItem(PENDING_KEY_NAME, attempt.idempotencyKey));
    queryClient.setQueryData(queryKeys.orderAttempt(userId), attempt);
  };
}

export function useIsOrderOutcomeUnknown(): boolean {
  return useOrderAttempt() !== null;
}

async function completeCheckout(queryClient: QueryClient, order: Order): Promise<void> {
  await Promise.all([cacheNewOrder(queryClient, order), cacheCart(queryClient, EMPTY_CART)]);
  queryClient.setQueryData(queryKeys.chosenAddressId, null);
  queryClient.setQueryData(queryKeys.couponCode, '');
  void invalidateAfterWrite(queryClient, [queryKeys.cart, queryKeys.orders, queryKeys.notifications]);
}

/** Unlike a callback of mutate, onPlaced also runs if the shopper has left the screen. */
export function usePlaceOrderMutation(
  onPlaced: (order: Order) => void,
): Mutation<PlaceOrderData['body'], Order> {
  const queryClient = useQueryClient();
  const setAttempt = useSetOrderAttempt();

  return useExclusiveMutation({
    mutationFn: async (body: PlaceOrderData['body']) => {
      const idempotencyKey = randomUUID();
      await setAttempt({ idempotencyKey, isAwaitingResponse: true });
      try {
        return (await placeOrder({ body, headers: { 'idempotency-key': idempotencyKey } })).data;
      } catch (error) {
        // Only a 4xx proves that there is no order. useOrderResolution takes over any other attempt.
        await setAttempt(isClientError(error) ? null : { idempotencyKey, isAwaitingResponse: false });
        throw error;
      }
    },
    meta: { isErrorShownInline: true },
    onSuccess: async (order) => {
      onPlaced(order);
      await completeCheckout(queryClient, order);
      await setAttempt(null);
    },
    onError: (error) => isClientError(error) && invalidateAfterWrite(queryClient, CHECKOUT_QUERY_KEYS),
  });
}

/** Asks for the outcome of an attempt that got no response, until it is known. order is null if none was placed. */
export function useOrderResolution(onResolved: (order: Order | null) => void): void {
  const queryClient = useQueryClient();
  const attempt = useOrderAttempt();
  const setAttempt = useSetOrderAttempt();
  const idempotencyKey = attempt?.isAwaitingResponse ? undefined : attempt?.idempotencyKey;
  const { data: outcome } = useQuery({
    queryKey: queryKeys.orderOutcome(idempotencyKey),
    queryFn:
      idempotencyKey === undefined
        ? skipToken
        : async () => (await resolveOrderAttempt({ headers: { 'idempotency-key': idempotencyKey } })).data,
    retry: true,
    retryDelay: (failureCount) => Math.min((failureCount + 1) * SECOND_MS, MAX_RETRY_DELAY_MS),
    staleTime: Infinity,
  });
  const finishAttempt = useEffectEvent(async (order: Order | null) => {
    onResolved(order);
    if (order !== null) {
      await completeCheckout(queryClient, order);
    }
    await setAttempt(null);
  });

  useEffect(() => {
    if (outcome !== undefined) {
      void finishAttempt(outcome.order);
    }
  }, [outcome]);
}
