import { createContext, useContext, useEffect } from 'react';

/** Tells the enclosing sheet whether its content has unsaved input. */
export const SheetInputContext = createContext<((hasUnsavedInput: boolean) => void) | null>(null);

/** Asks before the user dismisses the enclosing sheet with unsaved input. Outside a sheet it does nothing. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const setHasUnsavedInput = useContext(SheetInputContext);

  useEffect(() => {
    setHasUnsavedInput?.(hasUnsavedInput);
    return () => setHasUnsavedInput?.(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}
