import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { ChipRow } from '../../components/ui/Chip';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextLink } from '../../components/ui/TextLink';
import { Touchable } from '../../components/ui/Touchable';
import { useFollowedStoresQuery, useSuggestedStoresQuery } from '../../queries/stores';
import { colors, radii, spacing } from '../../theme/tokens';

const MAX_STORE_COUNT = 10;

export function StoreStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const followedStores = useFollowedStoresQuery().data ?? [];
  const suggestedStores = useSuggestedStoresQuery().data ?? [];
  const hasFollowedStores = followedStores.length > 0;
  const stores = hasFollowedStores ? followedStores : suggestedStores;

  return stores.length === 0 ? null : (
    <>
      <SectionHeader title={t(hasFollowedStores ? 'stores.followed' : 'stores.suggested')}>
        <TextLink label={t('common.seeAll')} onPress={() => navigation.navigate('Stores')} />
      </SectionHeader>
      <ChipRow>
        {stores.slice(0, MAX_STORE_COUNT).map((store) => (
          <Touchable
            key={store.id}
            label={store.name}
            onPress={() => navigation.navigate('Store', { storeId: store.id })}
            style={styles.store}
          >
            <Avatar name={store.name} imageUrl={store.logoUrl} size={36} />
            <AppText variant="label" numberOfLines={1}>
              {store.name}
            </AppText>
          </Touchable>
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  store: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 240,
    padding: 5,
    paddingEnd: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
