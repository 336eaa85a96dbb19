import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import { useRefreshControl } from './useRefreshControl';

// Room under the focused field for its error and for the button that submits it.
const KEYBOARD_CLEARANCE = 130;

const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

/** Returns a function that scrolls the surrounding ScrollContent, if there is one, to a view inside it. */
export function useScrollToView(): (view: View) => void {
  return useContext(ScrollToViewContext);
}

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** A screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (contentRef.current !== null) {
      view.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.md) }),
      );
    }
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_CLEARANCE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
});
