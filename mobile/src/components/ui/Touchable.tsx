import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useIsOnline } from '../../queries/core/connectivity';
import { useStrayTapDetector } from './useStrayTapDetector';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Required, so that no control lacks an accessible name. */
  label: string;
  role?: Role;
  /** Disables the control while offline. Set it on every control that writes. */
  requiresConnection?: boolean;
  /** Controls with the same actionId accept each other's repeated taps, as the Back buttons of a stack do. */
  actionId?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. */
export function Touchable({
  label,
  role = 'button',
  requiresConnection,
  actionId,
  disabled,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const isOnline = useIsOnline();
  const isDisabled = disabled === true || (requiresConnection === true && !isOnline);
  const detectStrayTap = useStrayTapDetector(isDisabled, actionId);

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={(event) => {
        if (!detectStrayTap(event)) {
          onPress?.(event);
        }
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
