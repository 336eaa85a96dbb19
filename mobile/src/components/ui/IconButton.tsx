import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones, type ColorName, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 99;
const SMALL_SIZE = 36;

const SHAPES = {
  round: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
  small: { width: SMALL_SIZE, height: SMALL_SIZE, borderRadius: radii.pill },
  square: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
};

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without a tone the button has no background. */
  tone?: Tone;
  iconColor?: ColorName;
  shape?: keyof typeof SHAPES;
  badgeCount?: number;
  actionId?: string;
  disabled?: boolean;
  requiresConnection?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, tone, iconColor, shape = 'round', badgeCount = 0, ...touchableProps } = props;
  const palette = tone && tones[tone];
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);

  return (
    <Touchable
      {...touchableProps}
      aria-valuetext={badgeCount > 0 ? badgeText : undefined}
      hitSlop={shape === 'small' ? (sizes.touchTarget - SMALL_SIZE) / 2 : 0}
      style={[
        styles.button,
        SHAPES[shape],
        palette && { backgroundColor: colors[palette.background] },
        tone === 'surface' && styles.outlined,
      ]}
    >
      <Icon
        name={icon}
        size={shape === 'small' ? 20 : 23}
        color={iconColor ?? palette?.foreground ?? 'textMuted'}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="captionStrong" color="surface" maxFontSizeMultiplier={1} style={styles.badgeText}>
            {badgeText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.border },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    end: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    height: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  badgeText: { fontSize: 11 },
});
