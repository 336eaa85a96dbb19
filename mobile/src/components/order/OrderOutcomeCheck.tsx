import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/layout';
import { useAnnouncement } from '../ui/useAnnouncement';

/** Replaces content that would be wrong, or would allow a second order, while an order's outcome is unknown. */
export function OrderOutcomeCheck(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('checkout.checkingTitle'));

  return (
    <Column gap="lg" align="center" style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Column gap="xs">
        <AppText variant="heading" role="heading" isCentered>
          {t('checkout.checkingTitle')}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t('checkout.checkingMessage')}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
