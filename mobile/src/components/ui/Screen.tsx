import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/tokens';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Lets the content run under the status bar, with the header floating over it. */
  isEdgeToEdge?: boolean;
  /** Gives a floating header a background, once text scrolls under it. */
  isHeaderOpaque?: boolean;
  /** For a conversation, whose input is in the footer: the content shrinks instead of being covered. */
  resizesForKeyboard?: boolean;
}

export function Screen(props: ScreenProps): ReactElement {
  const { header, footer, isEdgeToEdge, isHeaderOpaque, resizesForKeyboard = false, children } = props;
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      enabled={resizesForKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          { paddingTop: insets.top },
          isEdgeToEdge && styles.floatingHeader,
          isHeaderOpaque && styles.opaque,
        ]}
      >
        {header}
      </View>
      <View style={styles.content}>{children}</View>
      <KeyboardStickyView enabled={!resizesForKeyboard && !hasTabBar} offset={{ opened: bottomInset }}>
        <OfflineBanner />
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{footer}</View>
        ) : (
          <View style={{ height: bottomInset }} />
        )}
      </KeyboardStickyView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  floatingHeader: { position: 'absolute', start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: { backgroundColor: colors.background },
  content: { flex: 1, overflow: 'hidden' },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
