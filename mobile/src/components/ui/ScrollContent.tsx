import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../theme/tokens';
import { useRefreshControl } from './useRefreshControl';

// Room under the focused field for its error and for the button that submits it.
const KEYBOARD_CLEARANCE = 130;

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
}

/** A screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
});
