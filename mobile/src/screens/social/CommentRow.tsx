import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { collapseLineBreaks } from 'wislet-client/text';
import type { Comment } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/layout';
import { Touchable } from '../../components/ui/Touchable';
import { useFeedback } from '../../context/FeedbackContext';
import { useSession } from '../../context/ServicesContext';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useDeleteCommentMutation } from '../../queries/comments';
import { spacing } from '../../theme/tokens';
import { ContentMenu } from './ContentMenu';

interface CommentRowProps {
  comment: Comment;
  isUnderOwnPost?: boolean;
  onDeleted?: () => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isUnderOwnPost,
  onDeleted,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const { formatShopperName, joinFacts } = useFormatters();
  const { formatAge } = useDateFormatters();
  const { mutate: deleteComment } = useDeleteCommentMutation(comment.postId);
  const isOwn = useSession().userId === comment.authorId;
  const name = formatShopperName(comment.author);
  const text = collapseLineBreaks(comment.text);

  function confirmDeletion(): void {
    showDialog({
      title: t(isOwn ? 'social.deleteCommentTitle' : 'social.deleteOthersCommentTitle'),
      message: text,
      actions: [
        {
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteComment(comment.id, { onSuccess: onDeleted }),
        },
      ],
    });
  }

  return (
    <Row align="flex-start">
      <Touchable
        label={name}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('Shopper', { shopperId: comment.authorId })}
      >
        <Avatar name={name} size={36} />
      </Touchable>
      <Column gap="none" isFlexible>
        <AppText variant="captionStrong" color="textMuted">
          {joinFacts([name, formatAge(comment.createdAt)])}
        </AppText>
        <AppText selectable>{text}</AppText>
        {comment.hidden && (
          <AppText variant="captionStrong" color="warning">
            {t('social.underReview')}
          </AppText>
        )}
      </Column>
      {isOwn ? (
        <IconButton
          icon="trash-can-outline"
          shape="small"
          label={t('social.deleteComment')}
          requiresConnection
          onPress={confirmDeletion}
        />
      ) : (
        <ContentMenu
          kind="comment"
          contentId={comment.id}
          author={comment.author}
          onDelete={isUnderOwnPost ? confirmDeletion : undefined}
        />
      )}
    </Row>
  );
});
