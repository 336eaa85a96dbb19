import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDirection } from '../../i18n/useLocale';
import { colors, type ColorName } from '../../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const DIRECTIONAL_ICON_NAMES: IconName[] = [
  'arrow-left',
  'chevron-right',
  'keyboard-return',
  'logout',
  'star-half-full',
  'truck-outline',
  'undo',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON_NAMES.includes(name);

  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
