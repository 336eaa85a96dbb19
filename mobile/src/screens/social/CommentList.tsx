import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import type { PagedQuery } from '../../queries/core/usePagedQuery';
import { CommentRow } from './CommentRow';

interface CommentListProps {
  query: PagedQuery<Comment>;
  isOwnPost: boolean;
  /** The shopper's latest comment. It shows last while the page that holds it is not loaded. */
  sentComment: Comment | undefined;
  onSentCommentDeleted: () => void;
}

export function CommentList({
  query,
  isOwnPost,
  sentComment,
  onSentCommentDeleted,
}: CommentListProps): ReactElement {
  const { t } = useTranslation();
  const { data: comments, hasNextPage } = query;

  if (comments === undefined) {
    return <QueryFallback query={query} skeleton={<CardListSkeleton cardCount={1} />} />;
  }
  if (comments.length === 0) {
    return (
      <AppText color="textMuted" isCentered>
        {t('social.noComments')}
      </AppText>
    );
  }
  return (
    <>
      {comments.map((comment) => (
        <CommentRow key={comment.id} comment={comment} isUnderOwnPost={isOwnPost} />
      ))}
      {hasNextPage && (
        <Button
          variant="text"
          label={t('common.showMore')}
          isLoading={query.fetchStatus === 'fetching'}
          requiresConnection
          onPress={query.loadNextPage}
        />
      )}
      {hasNextPage && sentComment && !comments.some(({ id }) => id === sentComment.id) && (
        <CommentRow comment={sentComment} onDeleted={onSentCommentDeleted} />
      )}
    </>
  );
}
