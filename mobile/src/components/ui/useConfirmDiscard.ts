import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';

/** Returns a function that asks whether to discard unsaved input, and calls onDiscard if the user agrees. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();

  return useCallback(
    (onDiscard) =>
      showDialog({
        title: t('discard.title'),
        message: t('discard.message'),
        actions: [{ label: t('discard.confirm'), isDestructive: true, onPress: onDiscard }],
        dismissLabel: t('discard.keepEditing'),
      }),
    [showDialog, t],
  );
}
