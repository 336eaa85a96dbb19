import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/layout';
import { Touchable } from '../../components/ui/Touchable';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

/** Looks like the search field, and opens the Search tab. */
export function SearchShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSearch(intent: 'text' | 'photo'): void {
    navigation.navigate('Tabs', { screen: 'Search', params: { intent } });
  }

  return (
    <Row gap="none" style={styles.box}>
      <Touchable label={t('search.placeholder')} onPress={() => openSearch('text')} style={styles.textButton}>
        <Icon name="magnify" color="textMuted" />
        <AppText color="textMuted" numberOfLines={1}>
          {t('search.placeholder')}
        </AppText>
      </Touchable>
      <IconButton
        icon="camera-outline"
        iconColor="primary"
        label={t('search.byPhoto')}
        onPress={() => openSearch('photo')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingEnd: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  textButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingStart: 14,
  },
});
