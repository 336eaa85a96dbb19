import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  requiresConnection?: boolean;
}

/** A small action beside a heading. */
export function TextLink({ icon, color = 'accent', ...touchableProps }: TextLinkProps): ReactElement {
  return (
    <Touchable {...touchableProps} style={styles.link}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the padding that makes the touch target 44 high.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    margin: -spacing.md,
  },
});
