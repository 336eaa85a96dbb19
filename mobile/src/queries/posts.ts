import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import {
  createPost,
  deletePost,
  getPost,
  likePost,
  listPosts,
  reportPost,
  unlikePost,
} from 'wislet-client/api';
import type { ListPostsData, Post } from 'wislet-client/types';
import { staleTimesMs } from './core/createQueryClient';
import { useOptimisticMutation, type Mutation } from './core/useOptimisticMutation';
import { updateCachedItems, useCachedListItem, usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadProgress } from './core/usePhotoUpload';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

export interface PostDraft {
  caption: string;
  photoUris: string[];
}

/** One post can be cached in several feeds and as a detail. */
export function updateCachedPosts(queryClient: QueryClient, updatePost: (post: Post) => Post): void {
  updateCachedItems(queryClient, queryKeys.postLists, updatePost);
  queryClient.setQueriesData<Post>({ queryKey: queryKeys.postDetails }, (post) => post && updatePost(post));
}

export function usePostListQuery(filters: ListPostsData['query']): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: queryKeys.postList(filters),
    fetchPage: (cursor) => listPosts({ query: { ...filters, cursor } }),
    staleTime: staleTimesMs.catalog,
  });
}

export function usePostQuery(postId: string): UseQueryResult<Post> {
  return useQuery({
    queryKey: queryKeys.post(postId),
    queryFn: async () => (await getPost({ path: { id: postId } })).data,
    ...useCachedListItem<Post>(queryKeys.postLists, postId),
  });
}

export function useCreatePostMutation(productId: string): Mutation<PostDraft, Post> & UploadProgress {
  const { uploadPhotos, uploadProgress } = usePhotoUpload('post');
  const mutation = useWriteMutation({
    sendRequest: async ({ caption, photoUris }: PostDraft) => {
      const [photoUrl] = await uploadPhotos(photoUris);
      return createPost({ body: { productId, caption, photoUrl } });
    },
    staleQueryKeys: [queryKeys.social],
    isErrorShownInline: true,
  });
  return { ...mutation, uploadProgress };
}

export function useLikePostMutation(postId: string): Mutation<boolean> {
  const path = { id: postId };

  return useOptimisticMutation({
    queryKey: queryKeys.social,
    sendRequest: (isLiked) => (isLiked ? likePost({ path }) : unlikePost({ path })),
    updateCache: (queryClient, isLiked) =>
      updateCachedPosts(queryClient, (post) =>
        post.id === postId && post.isLiked !== isLiked
          ? { ...post, isLiked, likeCount: post.likeCount + (isLiked ? 1 : -1) }
          : post,
      ),
    staleQueryKeys: [],
  });
}

export function useDeletePostMutation(postId: string): Mutation {
  return useWriteMutation({
    sendRequest: () => deletePost({ path: { id: postId } }),
    staleQueryKeys: [queryKeys.social],
  });
}

export function useReportPostMutation(postId: string): Mutation<string> {
  return useWriteMutation({
    sendRequest: (reason) => reportPost({ path: { id: postId }, body: { reason } }),
    staleQueryKeys: [],
  });
}
