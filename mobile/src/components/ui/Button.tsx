import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

const COMPACT_HEIGHT = 36;

const PALETTES = {
  primary: tones.solidPrimary,
  secondary: tones.primary,
  destructive: tones.solidAccent,
  text: { foreground: 'primary', background: 'transparent' },
  destructiveText: { foreground: 'accent', background: 'transparent' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  icon?: IconName;
  isCompact?: boolean;
  isFlexible?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  requiresConnection?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {
    variant = 'primary',
    icon,
    isCompact,
    isFlexible,
    isLoading = false,
    disabled,
    ...touchableProps
  } = props;
  const { foreground, background } = PALETTES[variant];
  const isCramped = useIsCramped();

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      disabled={isLoading || disabled}
      hitSlop={isCompact ? (sizes.touchTarget - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[foreground]} />
      ) : (
        icon && !isCramped && <Icon name={icon} size={20} color={foreground} />
      )}
      <AppText variant={isCompact ? 'captionStrong' : 'bodyStrong'} color={foreground} isCentered>
        {props.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
  flexible: { flex: 1 },
});
