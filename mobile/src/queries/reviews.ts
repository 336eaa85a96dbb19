import type { UseQueryResult } from '@tanstack/react-query';
import { deleteReview, listOrderReviews, listReviews, saveReview } from 'wislet-client/api';
import type { Review, ReviewList } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export interface ReviewDraft {
  /** 0 until a star is chosen. */
  rating: number;
  fit: Review['fit'];
  text: string;
  photoUris: string[];
}

export function useReviewsQuery(productId: string): PagedQuery<Review, ReviewList> {
  return usePagedQuery({
    queryKey: queryKeys.productReviews(productId),
    fetchPage: (cursor) => listReviews({ path: { id: productId }, query: { cursor } }),
  });
}

export function useOrderReviewsQuery(orderId: string): UseQueryResult<Review[]> {
  return useScreenQuery({
    queryKey: queryKeys.orderReviews(orderId),
    queryFn: async () => (await listOrderReviews({ path: { id: orderId } })).data.items,
  });
}

export function useSaveReviewMutation(productId: string): Mutation<ReviewDraft, Review> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('post');
  const mutation = useWriteMutation({
    sendRequest: async ({ photoUris, ...fields }: ReviewDraft) =>
      saveReview({ path: { id: productId }, body: { ...fields, photos: await uploadPhotos(photoUris) } }),
    staleQueryKeys: [queryKeys.reviews, queryKeys.product(productId)],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useDeleteReviewMutation(productId: string): Mutation {
  return useWriteMutation({
    sendRequest: () => deleteReview({ path: { id: productId } }),
    staleQueryKeys: [queryKeys.reviews, queryKeys.product(productId)],
  });
}
