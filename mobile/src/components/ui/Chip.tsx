import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isStruckThrough?: boolean;
  icon?: IconName;
  endIcon?: IconName;
  dotColor?: string;
  accessibilityHint?: string;
  disabled?: boolean;
  requiresConnection?: boolean;
}

export function Chip({
  isSelected = false,
  isStruckThrough,
  icon,
  endIcon,
  dotColor,
  ...touchableProps
}: ChipProps): ReactElement {
  const unselectedColor = isStruckThrough ? 'textMuted' : 'text';
  const textColor = isSelected ? 'surface' : unselectedColor;

  return (
    <Touchable
      {...touchableProps}
      aria-selected={isSelected}
      style={[styles.chip, isStruckThrough && styles.muted, isSelected && styles.selected]}
    >
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size={18} color={isSelected ? 'surface' : 'primary'} />}
      <AppText variant="label" color={textColor} isStruckThrough={isStruckThrough} numberOfLines={2}>
        {touchableProps.label}
      </AppText>
      {endIcon && <Icon name={endIcon} size={18} color={textColor} />}
    </Touchable>
  );
}

/** A horizontal ScrollView whose negative margin cancels the screen's padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: 48,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  muted: { backgroundColor: colors.transparent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 18, height: 18, borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.pill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
