import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { askProductQuestion, getProductChat } from 'wislet-client/api';
import type { AiChat } from 'wislet-client/types';
import { useExclusiveMutation } from './core/useExclusiveMutation';
import type { Mutation } from './core/useOptimisticMutation';
import { queryKeys } from './queryKeys';

export function useProductChatQuery(productId: string): UseQueryResult<AiChat> {
  return useQuery({
    queryKey: queryKeys.productChat(productId),
    queryFn: async () => (await getProductChat({ path: { id: productId } })).data,
  });
}

/** Resolves to the answer. */
export function useAskQuestionMutation(productId: string): Mutation<string, string> {
  const queryClient = useQueryClient();

  return useExclusiveMutation({
    mutationFn: async (text: string) => {
      const { id, answer, sources, remainingQuestionCount } = (
        await askProductQuestion({ path: { id: productId }, body: { text } })
      ).data;
      const at = new Date().toISOString();
      queryClient.setQueryData<AiChat>(queryKeys.productChat(productId), (chat) => ({
        suggestedQuestions: chat?.suggestedQuestions ?? [],
        messages: [
          ...(chat?.messages ?? []),
          { id: `question-${id}`, role: 'user', text, sources: [], at },
          { id, role: 'assistant', text: answer, sources, at },
        ],
        remainingQuestionCount,
      }));
      return answer;
    },
    meta: { isErrorShownInline: true },
  });
}
