import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../../theme/tokens';
import { AppText } from './AppText';
import { RemoteImage } from './RemoteImage';

const PALETTES = [tones.primary, tones.accent, tones.warning];

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  size?: number;
}

/** Two letters for a Latin name; one otherwise, because two Arabic letters would join into a word. */
function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map((word) => Array.from(word)[0] ?? '');
  return (/^[a-z]+$/i.test(initials.join('')) ? initials : initials.slice(0, 1)).join('').toUpperCase();
}

export function Avatar({ name, imageUrl, size = 40 }: AvatarProps): ReactElement {
  const circleStyle = [styles.circle, { width: size, height: size }];
  if (imageUrl) {
    return <RemoteImage url={imageUrl} size="small" style={circleStyle} />;
  }
  const { foreground, background } =
    PALETTES[(name.length + name.charCodeAt(0)) % PALETTES.length] ?? tones.primary;

  return (
    <View aria-hidden style={[circleStyle, { backgroundColor: colors[background] }]}>
      <AppText
        variant="bodyStrong"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
