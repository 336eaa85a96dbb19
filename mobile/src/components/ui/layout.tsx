import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing, type SpacingName } from '../../theme/tokens';

interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', align, isFlexible, style, ...viewProps }: LayoutProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping,
  style,
  ...props
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

export function Card({ style, ...props }: LayoutProps): ReactElement {
  return <Column {...props} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

export function Spacer(): ReactElement {
  return <View style={styles.flexible} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
