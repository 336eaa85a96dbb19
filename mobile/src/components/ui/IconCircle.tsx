import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 40 }: IconCircleProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.max(16, Math.round(size / 2))} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
