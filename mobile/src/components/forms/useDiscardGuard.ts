import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useConfirmDiscard } from '../ui/useConfirmDiscard';

/** Asks before the screen closes with unsaved input. Call allowLeaving before navigating after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!hasUnsavedInput || isLeavingAllowedRef.current) {
          return;
        }
        event.preventDefault();
        confirmDiscard(() => navigation.dispatch(event.data.action));
      }),
    [hasUnsavedInput, navigation, confirmDiscard],
  );

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
