import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { Action } from './EmptyState';
import { Row } from './layout';
import { TextLink } from './TextLink';
import { useIsCramped } from './useIsCramped';

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 90;
// On a cramped screen, the label of a footer's button wraps to a second line.
const FOOTER_CLEARANCE = { regular: 88, cramped: 120 };

export interface ToastContent {
  message: string;
  action?: Action;
}

export function Toast({ toast, onHide }: { toast: ToastContent; onHide: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const footerClearance = FOOTER_CLEARANCE[useIsCramped() ? 'cramped' : 'regular'];
  const { message, action } = toast;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      onHide,
      Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS),
    );
    return () => clearTimeout(timer);
  }, [toast, onHide]);

  return (
    <Row
      gap="lg"
      style={[styles.toast, { bottom: Math.max(insets.bottom, keyboardHeight) + footerClearance }]}
    >
      <AppText variant="label" color="surface" isFlexible>
        {message}
      </AppText>
      {action && (
        <TextLink
          label={action.label}
          color="primarySoft"
          onPress={() => {
            onHide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: spacing.screen,
    end: spacing.screen,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
});
