import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../theme/tokens';
import { useRefreshControl } from '../ui/useRefreshControl';

interface ConversationProps extends PropsWithChildren {
  /** Keeps the last message in view when one is added, and when the keyboard shrinks the list. */
  isPinnedToEnd?: boolean;
  onDrag?: () => void;
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

export function Conversation(props: ConversationProps): ReactElement {
  const { isPinnedToEnd = true, onDrag, onRefresh, style, children } = props;
  const scrollRef = useRef<ScrollView>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const scrollToLastMessage = useCallback(() => {
    if (isPinnedToEnd) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isPinnedToEnd]);
  useEffect(scrollToLastMessage, [scrollToLastMessage]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToLastMessage}
      onContentSizeChange={scrollToLastMessage}
      onScrollBeginDrag={onDrag}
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
