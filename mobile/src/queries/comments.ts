import { useQueryClient } from '@tanstack/react-query';
import { createComment, deleteComment, listComments } from 'wislet-client/api';
import type { Comment } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { updateCachedPosts } from './posts';
import { queryKeys } from './queryKeys';

export function useCommentsQuery(postId: string): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: queryKeys.comments(postId),
    fetchPage: (cursor) => listComments({ path: { id: postId }, query: { cursor, limit: 50 } }),
  });
}

/** Adjusts the cached comment count, which saves downloading every feed again. */
function useCommentMutation(
  postId: string,
  countChange: number,
  sendRequest: (value: string) => Promise<{ data: unknown }>,
): Mutation<string> {
  const queryClient = useQueryClient();

  return useWriteMutation({
    sendRequest: async (value) => {
      const response = await sendRequest(value);
      updateCachedPosts(queryClient, (post) =>
        post.id === postId ? { ...post, commentCount: post.commentCount + countChange } : post,
      );
      return response;
    },
    staleQueryKeys: [queryKeys.comments(postId)],
  });
}

export function useCreateCommentMutation(postId: string): Mutation<string> {
  return useCommentMutation(postId, 1, (text) => createComment({ path: { id: postId }, body: { text } }));
}

export function useDeleteCommentMutation(postId: string): Mutation<string> {
  return useCommentMutation(postId, -1, (commentId) => deleteComment({ path: { id: commentId } }));
}
