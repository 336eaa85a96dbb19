import { skipToken, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  cancelReturn,
  getReturn,
  listExchangeOptions,
  previewReturn,
  requestReturn,
} from 'wislet-client/api';
import type { ExchangeOptions, OrderReturn, PreviewReturnData, RefundPreview } from 'wislet-client/types';
import { keepOffline } from './core/persistence';
import type { Mutation } from './core/useOptimisticMutation';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export type ReturnSelection = PreviewReturnData['body'];

interface ReturnSubmission extends ReturnSelection {
  note: string;
  photoUris: string[];
}

const STALE_QUERY_KEYS = [queryKeys.orders, queryKeys.notifications];

export function useReturnQuery(returnId: string): UseQueryResult<OrderReturn> {
  return useScreenQuery({
    queryKey: queryKeys.orderReturn(returnId),
    queryFn: async () => (await getReturn({ path: { id: returnId } })).data,
    ...keepOffline(),
  });
}

export function useExchangeOptionsQuery(orderId: string): UseQueryResult<ExchangeOptions[]> {
  return useScreenQuery({
    queryKey: queryKeys.exchangeOptions(orderId),
    queryFn: async () => (await listExchangeOptions({ path: { id: orderId } })).data.items,
  });
}

/** Idle while selection is undefined. */
export function useRefundPreviewQuery(
  orderId: string,
  selection: ReturnSelection | undefined,
): UseQueryResult<RefundPreview> {
  return useQuery({
    queryKey: queryKeys.refundPreview(orderId, selection),
    queryFn:
      selection === undefined
        ? skipToken
        : async () => (await previewReturn({ path: { id: orderId }, body: selection })).data,
    // Another return changes what the same selection refunds.
    gcTime: 0,
  });
}

/** Returns a function that caches a write's result, because the connection can fail before the refetch that follows it. */
function useCacheReturn(): (response: { data: OrderReturn }) => { data: OrderReturn } {
  const queryClient = useQueryClient();

  return (response) => {
    queryClient.setQueryData(queryKeys.orderReturn(response.data.id), response.data);
    return response;
  };
}

export function useRequestReturnMutation(
  orderId: string,
): Mutation<ReturnSubmission, OrderReturn> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('support');
  const cacheReturn = useCacheReturn();
  const mutation = useWriteMutation({
    sendRequest: async ({ photoUris, ...fields }: ReturnSubmission) =>
      cacheReturn(
        await requestReturn({
          path: { id: orderId },
          body: { ...fields, photos: await uploadPhotos(photoUris) },
        }),
      ),
    staleQueryKeys: STALE_QUERY_KEYS,
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useCancelReturnMutation(returnId: string): Mutation {
  const cacheReturn = useCacheReturn();

  return useWriteMutation({
    sendRequest: async () => cacheReturn(await cancelReturn({ path: { id: returnId } })),
    staleQueryKeys: STALE_QUERY_KEYS,
  });
}
