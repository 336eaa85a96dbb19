import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, tones, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'primary', icon, style }: BadgeProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={2}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill },
});
