import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import type { IconName } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column } from '../../components/ui/layout';
import { spacing } from '../../theme/tokens';

export function StepHeading({
  icon,
  title,
  message,
}: {
  icon: IconName;
  title: string;
  message: string;
}): ReactElement {
  return (
    <Column gap="sm" style={styles.heading}>
      <IconCircle icon={icon} size={56} />
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
