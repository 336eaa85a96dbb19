import type { UseQueryResult } from '@tanstack/react-query';
import {
  getSellerEarnings,
  getSellerStore,
  listSellerEarningEntries,
  listSellerLines,
  listSellerPayouts,
  markLineUnavailable,
  setLineReadiness,
  updateSellerStore,
} from 'wislet-client/api';
import type {
  EarningEntry,
  Payout,
  SellerEarnings,
  SellerLine,
  SellerStore,
  SellerStoreEdit,
} from 'wislet-client/types';
import { keepOffline } from './core/persistence';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export type LineStage = 'before_pickup' | 'after_pickup';

/** quantity is the number of missing units. */
type LineChange = { expectedQuantity: number } & ({ isReady: boolean } | { quantity: number });

/** photoUris holds the logo, if it has changed. */
type StoreChanges = Omit<SellerStoreEdit, 'logoUrl'> & { photoUris?: string[] };

export function useSellerStoreQuery(): UseQueryResult<SellerStore> {
  return useScreenQuery({
    queryKey: queryKeys.sellerStore,
    queryFn: async () => (await getSellerStore()).data,
    ...keepOffline(),
  });
}

export function useSaveStoreMutation(): Mutation<StoreChanges, SellerStore> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('logo');
  const mutation = useWriteMutation({
    sendRequest: async ({ photoUris, ...fields }: StoreChanges) => {
      const [logoUrl = null] = await uploadPhotos(photoUris ?? []);
      return updateSellerStore({ body: { ...fields, ...(photoUris && { logoUrl }) } });
    },
    staleQueryKeys: [queryKeys.seller, queryKeys.stores],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useSellerLinesQuery(stage: LineStage): PagedQuery<SellerLine> {
  return usePagedQuery({
    queryKey: queryKeys.sellerLines(stage),
    fetchPage: (cursor) => listSellerLines({ query: { stage, cursor } }),
    ...keepOffline(),
  });
}

/** One mutation takes both changes, so that neither can start while the other is being sent again. */
export function useLineChangeMutation(lineId: string): Mutation<LineChange> {
  const path = { id: lineId };
  return useWriteMutation<unknown, LineChange>({
    sendRequest: (body) =>
      'isReady' in body ? setLineReadiness({ path, body }) : markLineUnavailable({ path, body }),
    staleQueryKeys: [queryKeys.seller],
  });
}

export function useSellerEarningsQuery(): UseQueryResult<SellerEarnings> {
  return useScreenQuery({
    queryKey: queryKeys.sellerEarnings,
    queryFn: async () => (await getSellerEarnings()).data,
  });
}

export function useEarningEntriesQuery(): PagedQuery<EarningEntry> {
  return usePagedQuery({
    queryKey: queryKeys.earningEntries,
    fetchPage: (cursor) => listSellerEarningEntries({ query: { cursor } }),
  });
}

export function usePayoutsQuery(): PagedQuery<Payout> {
  return usePagedQuery({
    queryKey: queryKeys.payouts,
    fetchPage: (cursor) => listSellerPayouts({ query: { cursor } }),
  });
}
