import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentInputSchema } from 'wislet-client/schemas';
import { hasErrorCode } from '../../api/problem';
import { Conversation } from '../../components/chat/Conversation';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { useMessageDraft } from '../../components/chat/useMessageDraft';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { ErrorNotice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { useSession } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/types';
import { useCommentsQuery, useCreateCommentMutation } from '../../queries/comments';
import { usePostQuery } from '../../queries/posts';
import { CommentList } from './CommentList';
import { PostCard } from './PostCard';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { userId } = useSession();
  const postQuery = usePostQuery(postId);
  const commentsQuery = useCommentsQuery(postId, postQuery.data?.commentCount);
  const commentMutation = useCreateCommentMutation(postId);
  const draft = useMessageDraft();
  const [isPinnedToEnd, setIsPinnedToEnd] = useState(false);
  const canComment = postQuery.data !== undefined && !hasErrorCode(postQuery.error, 'not_found');
  const { allowLeaving } = useDiscardGuard(canComment && draft.hasText);
  useAnnouncement(commentMutation.isSuccess ? t('social.commentAdded') : undefined);

  function showComment(sentText: string): void {
    draft.removeSentText(sentText);
    setIsPinnedToEnd(true);
  }

  function loadNextPage(): void {
    setIsPinnedToEnd(false);
    commentsQuery.loadNextPage();
  }

  function leaveRemovedPost(): void {
    allowLeaving();
    navigation.goBack();
  }

  const composer = (
    <>
      <ErrorNotice error={canComment ? commentMutation.error : null} />
      <MessageComposer
        placeholder={t('social.commentPlaceholder')}
        draft={draft}
        maxLength={CommentInputSchema.properties.text.maxLength}
        isSending={commentMutation.isPending}
        disabled={!canComment}

        onSend={(sentText) => commentMutation.mutate(sentText, { onSuccess: () => showComment(sentText) })}
      />
    </>
  );

  return (
    <Screen
      resizesForKeyboard
      header={<ScreenHeader title={t('social.post')} />}
      footer={(canComment || draft.hasText) && composer}
    >
      <QueryBoundary query={postQuery}>
        {(post) => (
          <Conversation
            isPinnedToEnd={isPinnedToEnd}
            onDrag={() => setIsPinnedToEnd(false)}
            onRefresh={() => Promise.all([postQuery.refetch(), commentsQuery.refetch()])}
          >
            <PostCard post={post} onRemoved={leaveRemovedPost} />
            <CommentList
              query={{ ...commentsQuery, loadNextPage }}
              isOwnPost={post.authorId === userId}
              sentComment={commentMutation.data}
              onSentCommentDeleted={commentMutation.reset}
            />
          </Conversation>
        )}
      </QueryBoundary>
    </Screen>
  );
}
