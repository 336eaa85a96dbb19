import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './layout';

export interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconCircle icon={icon} tone={tone} size={80} />
      <Column gap="xs">
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      <Column style={styles.action}>
        <Button {...action} />
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.xl,
  },
  action: { minWidth: 200 },
});
