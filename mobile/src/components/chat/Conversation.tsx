import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useRefreshControl } from '../ui/useRefreshControl';

interface ConversationProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the last message in view when one is added, and when the keyboard shrinks the list. */
export function Conversation({ onRefresh, style, children }: ConversationProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollToLastMessage = (): void => scrollRef.current?.scrollToEnd();

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToLastMessage}
      onContentSizeChange={scrollToLastMessage}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      style={style}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
