import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createPost, deletePost, getPost, likePost, listPosts, unlikePost } from 'wislet-client/api';
import { SECOND_MS } from 'wislet-client/time';
import type { ListPostsData, Post } from 'wislet-client/types';
import { hasErrorCode } from '../api/problem';
import { useOptimisticMutation, type Mutation, type OptimisticMutation } from './core/useOptimisticMutation';
import { updateCachedItems, useCachedListItem, usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { usePhotoUpload, type UploadState } from './core/usePhotoUpload';
import { useScreenQuery } from './core/useScreenQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

const POST_POLL_INTERVAL_MS = 15 * SECOND_MS;

export interface PostDraft {
  caption: string;
  photoUris: string[];
}

/** One post can be cached in several feeds and as a detail. */
export function updateCachedPosts(queryClient: QueryClient, updatePost: (post: Post) => Post): void {
  updateCachedItems(queryClient, queryKeys.postLists, updatePost);
  queryClient.setQueriesData<Post>({ queryKey: queryKeys.postDetails }, (post) => post && updatePost(post));
}

async function fetchPost(postId: string): Promise<Post> {
  return (await getPost({ path: { id: postId } })).data;
}

function replaceListedPost(queryClient: QueryClient, post: Post): void {
  updateCachedItems<Post>(queryClient, queryKeys.postLists, (item) => (item.id === post.id ? post : item));
}

/** Updates one post wherever it is cached. Refetching a feed instead would shift its scroll position. */
export async function refreshPost(queryClient: QueryClient, postId: string): Promise<void> {
  const queryKey = queryKeys.post(postId);
  const post = await queryClient
    .query({ queryKey, queryFn: () => fetchPost(postId), staleTime: 0 })
    .catch(() => undefined);
  if (post !== undefined) {
    replaceListedPost(queryClient, post);
  }
}

export function usePostListQuery(filters: ListPostsData['query']): PagedQuery<Post> {
  return usePagedQuery({
    queryKey: queryKeys.postList(filters),
    fetchPage: (cursor) => listPosts({ query: { ...filters, cursor } }),
  });
}

/** Polls while its screen is in front, because a block or another reader's comment sends no notification. */
export function usePostQuery(postId: string): UseQueryResult<Post> {
  const queryClient = useQueryClient();
  const query = useScreenQuery({
    queryKey: queryKeys.post(postId),
    queryFn: () => fetchPost(postId),
    refetchInterval: useIsFocused() && POST_POLL_INTERVAL_MS,
    ...useCachedListItem<Post>(queryKeys.postLists, postId),
  });
  const { data: post } = query;
  const isGone = hasErrorCode(query.error, 'not_found');

  // A feed of several pages is not refetched on return, so it takes over what the detail has loaded.
  useEffect(() => {
    if (isGone) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.postLists });
    } else if (post !== undefined) {
      replaceListedPost(queryClient, post);
    }
  }, [queryClient, post, isGone]);

  return query;
}

export function useCreatePostMutation(productId: string): Mutation<PostDraft, Post> & UploadState {
  const { uploadPhotos, ...uploadState } = usePhotoUpload('post');
  const mutation = useWriteMutation({
    sendRequest: async ({ caption, photoUris }: PostDraft) => {
      const [photoUrl] = await uploadPhotos(photoUris);
      return createPost({ body: { productId, caption, photoUrl } });
    },
    staleQueryKeys: [queryKeys.social],
    isErrorShownInline: true,
  });
  return { ...mutation, ...uploadState };
}

export function useLikePostMutation(postId: string): OptimisticMutation<boolean> {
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
