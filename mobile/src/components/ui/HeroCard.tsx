import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column, Row } from './layout';
import { useIsCramped } from './useIsCramped';

interface HeroCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  end?: ReactNode;
}

export function HeroCard({ icon, title, subtitle, end }: HeroCardProps): ReactElement {
  const isCramped = useIsCramped();

  return (
    <Row style={styles.card}>
      {!isCramped && <IconCircle icon={icon} tone="onPrimary" size={48} />}
      <Column gap="none" isFlexible>
        <AppText variant="heading" color="surface">
          {title}
        </AppText>
        <AppText variant="caption" color="primaryTint">
          {subtitle}
        </AppText>
      </Column>
      {end}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: 20, backgroundColor: colors.primary },
});
