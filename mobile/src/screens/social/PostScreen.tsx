import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CommentInputSchema } from 'wislet-client/schemas';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { AppText } from '../../components/ui/AppText';
import { PagedList } from '../../components/ui/PagedList';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import { useFeedback } from '../../context/FeedbackContext';
import type { ScreenProps } from '../../navigation/types';
import { useCommentsQuery, useCreateCommentMutation } from '../../queries/comments';
import { usePostQuery } from '../../queries/posts';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const { postId } = route.params;
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId);
  const commentMutation = useCreateCommentMutation(postId);
  const [text, setText] = useState('');
  useDiscardGuard(text.trim() !== '');

  function confirmComment(): void {
    setText('');
    Keyboard.dismiss();
    showToast({ message: t('social.commentAdded') });
  }

  const composer = (
    <MessageComposer
      placeholder={t('social.commentPlaceholder')}
      text={text}
      maxLength={CommentInputSchema.properties.text.maxLength}
      isSending={commentMutation.isPending}
      onChangeText={setText}
      onSend={(comment) => commentMutation.mutate(comment, { onSuccess: confirmComment })}
    />
  );

  return (
    <Screen
      resizesForKeyboard
      header={<ScreenHeader title={t('social.post')} />}
      footer={postQuery.isSuccess && composer}
    >
      <QueryBoundary query={postQuery}>
        {(post) => (
          <PagedList
            query={commentsQuery}
            onRefresh={postQuery.refetch}
            header={<PostCard post={post} onRemoved={() => navigation.goBack()} />}
            skeleton={<CardListSkeleton cardCount={1} />}
            renderItem={(comment) => <CommentRow comment={comment} />}
            emptyState={
              <AppText color="textMuted" isCentered>
                {t('social.noComments')}
              </AppText>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
