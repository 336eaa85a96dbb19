import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../queries/core/connectivity';
import { colors, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './layout';

export function OfflineBanner({ isRounded }: { isRounded?: boolean }): ReactElement | null {
  const { t } = useTranslation();

  return useIsOnline() ? null : (
    <Row
      gap="sm"
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.banner, isRounded && styles.rounded]}
    >
      <Icon name="wifi-off" size={16} color="surface" />
      <AppText variant="captionStrong" color="surface">
        {t('offline.banner')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.text,
  },
  rounded: { borderRadius: radii.image },
});
