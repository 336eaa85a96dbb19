import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';

/** Asks before the screen closes with unsaved input. Call allowLeaving before navigating after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowLeaving: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const isLeavingAllowedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedInput || isLeavingAllowedRef.current) {
          return;
        }
        event.preventDefault();
        showDialog({
          title: t('discard.title'),
          message: t('discard.message'),
          actions: [
            {
              label: t('discard.confirm'),
              isDestructive: true,
              onPress: () => navigation.dispatch(event.data.action),
            },
          ],
          dismissLabel: t('discard.keepEditing'),
        });
      }),
    [hasUnsavedInput, navigation, showDialog, t],
  );

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
