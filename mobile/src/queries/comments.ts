import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createComment, deleteComment, listComments } from 'wislet-client/api';
import type { Comment } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { usePagedQuery, type PagedQuery } from './core/usePagedQuery';
import { useWriteMutation } from './core/useWriteMutation';
import { queryKeys } from './queryKeys';

/** Fetches the comments again whenever the post's commentCount changes. */
export function useCommentsQuery(postId: string, commentCount: number | undefined): PagedQuery<Comment> {
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: queryKeys.comments(postId),
    fetchPage: (cursor) => listComments({ path: { id: postId }, query: { cursor, limit: 50 } }),
  });

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.comments(postId) }, { cancelRefetch: false });
  }, [queryClient, postId, commentCount]);

  return query;
}

export function useCreateCommentMutation(postId: string): Mutation<string, Comment> {
  return useWriteMutation({
    sendRequest: (text) => createComment({ path: { id: postId }, body: { text } }),
    staleQueryKeys: [queryKeys.post(postId), queryKeys.comments(postId)],
    isErrorShownInline: true,
  });
}

export function useDeleteCommentMutation(postId: string): Mutation<string> {
  return useWriteMutation({
    sendRequest: (commentId) => deleteComment({ path: { id: commentId } }),
    staleQueryKeys: [queryKeys.post(postId), queryKeys.comments(postId)],
  });
}
