import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface SheetController {
  state: 'closed' | 'open' | 'closing';
  openSheet: () => void;
  /** Navigate, or open a picker or dialog, in onClosed: starting during the animation leaves the sheet stuck. */
  closeSheet: (onClosed?: () => void) => void;
  handleClosed: () => void;
}

export function useSheet(): SheetController {
  const [state, setState] = useState<SheetController['state']>('closed');
  const onClosedRef = useRef<() => void>(undefined);

  const openSheet = useCallback(() => {
    Keyboard.dismiss();
    setState('open');
  }, []);

  const closeSheet = useCallback((onClosed?: () => void) => {
    Keyboard.dismiss();
    onClosedRef.current = onClosed;
    setState((currentState) => (currentState === 'open' ? 'closing' : currentState));
  }, []);

  const handleClosed = useCallback(() => {
    const onClosed = onClosedRef.current;
    onClosedRef.current = undefined;
    setState('closed');
    onClosed?.();
  }, []);

  return { state, openSheet, closeSheet, handleClosed };
}
