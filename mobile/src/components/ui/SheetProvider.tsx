import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void;

const SheetContext = createContext<RegisterSheet | null>(null);

/** Draws sheets above children, and hides children from screen readers meanwhile, as aria-modal does not. */
export function SheetProvider({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback<RegisterSheet>(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would be created, and the screens reparented, whenever aria-hidden changes. */}
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetContext>
  );
}

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useSheetRegistration(): void {
  const registerSheet = useRequiredContext(SheetContext, 'SheetProvider');
  useEffect(() => registerSheet(), [registerSheet]);
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
