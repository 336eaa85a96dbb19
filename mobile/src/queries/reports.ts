import { reportAnswer, reportComment, reportPost, reportReview, reportShopper } from 'wislet-client/api';
import type { ContentKind } from 'wislet-client/types';
import type { Mutation } from './core/useOptimisticMutation';
import { useWriteMutation } from './core/useWriteMutation';

const REQUESTS_BY_KIND = {
  post: reportPost,
  comment: reportComment,
  review: reportReview,
  profile: reportShopper,
  answer: reportAnswer,
};

export function useReportMutation(kind: ContentKind, contentId: string): Mutation<string> {
  return useWriteMutation({
    sendRequest: (reason) => REQUESTS_BY_KIND[kind]({ path: { id: contentId }, body: { reason } }),
    staleQueryKeys: [],
  });
}
