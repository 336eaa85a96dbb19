import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';

/** A sheet's scrolling content, above a footer that stays in view. */
export function SheetBody({ footer, children }: PropsWithChildren<{ footer?: ReactNode }>): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.body}
        contentContainerStyle={styles.bodyContent}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the shadows of cards, which the scroll view would clip.
  body: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.sm },
  bodyContent: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  footer: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.screen,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
