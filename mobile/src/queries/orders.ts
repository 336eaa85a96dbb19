import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cancelOrder, getCreditNotePdf, getInvoicePdf, getOrder, listOrders } from 'wislet-client/api';
import type { CreditNote, Order } from 'wislet-client/types';
import { useIsSignedIn } from '../context/ServicesContext';
import type { PdfDocument } from '../services/Sharer';
import { staleTimesMs } from './core/createQueryClient';
import { keepOffline } from './core/persistence';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import {
  updateCachedItems,
  useCachedListItem,
  usePagedQuery,
  type Page,
  type PagedQuery,
} from './core/usePagedQuery';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

const OPEN_ORDER_COUNT = 3;

export function useOrderListQuery(staleTime = staleTimesMs.live): PagedQuery<Order> {
  return usePagedQuery({
    queryKey: queryKeys.orderList,
    fetchPage: (cursor) => listOrders({ query: { cursor } }),
    enabled: useIsSignedIn(),
    staleTime,
    ...keepOffline(),
  });
}

/** The newest few open orders. */
export function useOpenOrderQuery(): PagedQuery<Order> {
  return usePagedQuery({
    queryKey: queryKeys.openOrder,
    fetchPage: () => listOrders({ query: { state: 'open', limit: OPEN_ORDER_COUNT } }),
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

/** Only the screens that show one order create its detail query, which is kept offline. */
export function hasOpenedOrder(queryClient: QueryClient, orderId: string): boolean {
  return queryClient.getQueryData(queryKeys.order(orderId)) !== undefined;
}

/** Caches the result of a write, because the connection can fail before the refetch that follows it. */
async function cacheOrder(queryClient: QueryClient, order: Order): Promise<void> {
  await queryClient.cancelQueries({ queryKey: queryKeys.orders });
  queryClient.setQueryData(queryKeys.order(order.id), order);
  updateCachedItems<Order>(queryClient, queryKeys.orderLists, (item) =>
    item.id === order.id ? order : item,
  );
}

/** Like cacheOrder, and puts order first in the lists that lack it. */
export async function cacheNewOrder(queryClient: QueryClient, order: Order): Promise<void> {
  await cacheOrder(queryClient, order);
  queryClient.setQueriesData<InfiniteData<Page<Order>>>({ queryKey: queryKeys.orderLists }, (list) => {
    const { items = [], nextCursor = null } = list?.pages[0] ?? {};
    return items.some(({ id }) => id === order.id)
      ? list
      : { pages: [{ items: [order, ...items], nextCursor }], pageParams: [''] };
  });
}

export function useCancelOrderMutation(orderId: string): Mutation {
  const queryClient = useQueryClient();

  return useWriteMutation({
    sendRequest: async () => {
      const response = await cancelOrder({ path: { id: orderId } });
      await cacheOrder(queryClient, response.data);
      return response;
    },
    staleQueryKeys: [queryKeys.orders, queryKeys.notifications],
  });
}

type OpenDocument = (document: PdfDocument) => Promise<void>;

/** Downloads a PDF and passes it to openDocument. */
function usePdfMutation(
  number: string,
  requestPdf: (options: { responseType: 'arraybuffer' }) => Promise<{ data: unknown }>,
  openDocument: OpenDocument,
): Mutation {
  return useExclusiveMutation({
    mutationFn: async () => {
      // React Native's Blob cannot be read as bytes. The generated type does not follow responseType.
      const { data } = await requestPdf({ responseType: 'arraybuffer' });
      await openDocument({ fileName: `${number}.pdf`, content: new Uint8Array(data as ArrayBuffer) });
    },
  });
}

export function useInvoicePdfMutation({ id, invoice }: Order, openDocument: OpenDocument): Mutation {
  return usePdfMutation(
    invoice.number,
    (options) => getInvoicePdf({ ...options, path: { id } }),
    openDocument,
  );
}

export function useCreditNotePdfMutation(
  { id, orderId, number }: CreditNote,
  openDocument: OpenDocument,
): Mutation {
  const path = { id: orderId, creditNoteId: id };
  return usePdfMutation(number, (options) => getCreditNotePdf({ ...options, path }), openDocument);
}
