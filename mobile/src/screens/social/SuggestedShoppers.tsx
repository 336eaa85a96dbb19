import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShopperProfile } from 'wislet-client/types';
import { FollowButton } from '../../components/FollowButton';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { ChipRow } from '../../components/ui/Chip';
import { Card, Column } from '../../components/ui/layout';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatters } from '../../i18n/useFormatters';
import { useFollowShopperMutation, useSuggestedShoppersQuery } from '../../queries/shoppers';
import { spacing } from '../../theme/tokens';

function ShopperTile({ shopper }: { shopper: ShopperProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormatters().formatShopperName(shopper);
  const { mutate: setFollowed } = useFollowShopperMutation(shopper.id);

  return (
    <Card gap="sm" style={styles.tile}>
      <Touchable
        label={name}
        onPress={() => navigation.navigate('Shopper', { shopperId: shopper.id })}
        style={styles.identity}
      >
        <Avatar name={name} size={48} />
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('social.postCount', { count: shopper.postCount })}
        </AppText>
      </Touchable>
      <FollowButton isCompact isFollowed={shopper.isFollowed} onChange={setFollowed} />
    </Card>
  );
}

export function SuggestedShoppers(): ReactElement | null {
  const { t } = useTranslation();
  const shoppers = useSuggestedShoppersQuery().data ?? [];

  return shoppers.length === 0 ? null : (
    <Column gap="xs">
      <SectionHeader title={t('social.suggestedShoppers')} />
      <ChipRow>
        {shoppers.map((shopper) => (
          <ShopperTile key={shopper.id} shopper={shopper} />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { width: 148, marginVertical: spacing.sm, padding: spacing.md },
  identity: { alignItems: 'center' },
});
