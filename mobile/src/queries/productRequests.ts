import { createProductRequest, deleteProductRequest, listProductRequests } from 'wislet-client/api';
import type { ProductRequest } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export interface RequestDraft {
  link: string;
  photoUris: string[];
  note: string;
}

export function useProductRequestsQuery(): PagedQuery<ProductRequest> {
  return usePagedQuery({
    queryKey: queryKeys.productRequests,
    fetchPage: (cursor) => listProductRequests({ query: { cursor } }),
  });
}

export function useSendRequestMutation(): Mutation<RequestDraft, ProductRequest> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('support');
  const mutation = useWriteMutation({
    sendRequest: async ({ link, photoUris, note }: RequestDraft) => {
      const [photoUrl] = await uploadPhotos(photoUris);
      return createProductRequest({ body: { link: link.trim() || null, photoUrl, note } });
    },
    staleQueryKeys: [queryKeys.productRequests],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useDeleteRequestMutation(requestId: string): Mutation {
  return useWriteMutation({
    sendRequest: () => deleteProductRequest({ path: { id: requestId } }),
    staleQueryKeys: [queryKeys.productRequests],
  });
}
