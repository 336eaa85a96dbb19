import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { useFeedback } from '../../context/FeedbackContext';
import { useDeletePostMutation } from '../../queries/posts';

export function DeletePostButton({
  postId,
  onDeleted,
}: {
  postId: string;
  onDeleted?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const deleteMutation = useDeletePostMutation(postId);

  function deletePost(): void {
    deleteMutation.mutate();
    onDeleted?.();
  }

  function confirmDeletion(): void {
    showDialog({
      title: t('social.deletePostTitle'),
      message: t('social.deletePostMessage'),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: deletePost }],
    });
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('social.deletePost')}
      disabled={deleteMutation.isPending}
      requiresConnection
      onPress={confirmDeletion}
    />
  );
}
