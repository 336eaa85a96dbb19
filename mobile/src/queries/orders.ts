import type { UseQueryResult } from '@tanstack/react-query';
import { cancelOrder, getInvoicePdf, getOrder, listOrders } from 'wislet-client/api';
import type { Order } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import type { PdfDocument } from '../services/Sharer';
import { keepOffline } from './core/persistence';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { useCachedListItem, usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export function useOrderListQuery(): PagedQuery<Order> {
  return usePagedQuery({
    queryKey: queryKeys.orderList,
    fetchPage: (cursor) => listOrders({ query: { cursor } }),
    ...keepOffline(),
  });
}

/** The newest open order, as a list of at most one. */
export function useOpenOrderQuery(): PagedQuery<Order> {
  return usePagedQuery({
    queryKey: queryKeys.openOrder,
    fetchPage: () => listOrders({ query: { state: 'open', limit: 1 } }),
    enabled: useIsSignedIn(),
    ...keepOffline(),
  });
}

export function useOrderQuery(orderId: string): UseQueryResult<Order> {
  return useScreenQuery({
    queryKey: queryKeys.order(orderId),
    queryFn: async () => (await getOrder({ path: { id: orderId } })).data,
    ...useCachedListItem<Order>(queryKeys.orderLists, orderId),
    ...keepOffline(),
  });
}

export function useCancelOrderMutation(orderId: string): Mutation {
  return useWriteMutation({
    sendRequest: () => cancelOrder({ path: { id: orderId } }),
    staleQueryKeys: [queryKeys.orders, queryKeys.notifications],
  });
}

/** Downloads the invoice and passes it to openDocument. */
export function useInvoicePdfMutation(
  order: Order,
  openDocument: (document: PdfDocument) => Promise<void>,
): Mutation {
  return useExclusiveMutation({
    mutationFn: async () => {
      // React Native's Blob cannot be read as bytes. The generated type does not follow responseType.
      const response: { data: unknown } = await getInvoicePdf({
        path: { id: order.id },
        responseType: 'arraybuffer',
      });
      await openDocument({
        fileName: `${order.invoice.number}.pdf`,
        content: new Uint8Array(response.data as ArrayBuffer),
      });
    },
  });
}
