import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WishlistCollection } from 'wislet-client/types';
import { useGridItemWidth } from '../../components/product/ProductGrid';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { Column } from '../../components/ui/layout';
import { RemoteImage } from '../../components/ui/RemoteImage';
import { Touchable } from '../../components/ui/Touchable';
import { useCollectionName } from '../../components/wishlist/useCollectionName';
import { colors, radii, shadows, spacing } from '../../theme/tokens';

const COVER_GAP = 2;

function CollectionCover({ imageUrls }: { imageUrls: string[] }): ReactElement {
  const [mainUrl, ...otherUrls] = imageUrls;

  if (mainUrl === undefined) {
    return (
      <View style={[styles.cover, styles.emptyCover]}>
        <Icon name="heart-outline" size={40} color="primarySoft" />
      </View>
    );
  }
  return (
    <View style={styles.cover}>
      <RemoteImage url={mainUrl} size="medium" style={styles.mainImage} />
      {otherUrls.length > 0 && (
        <View style={styles.tiles}>
          {otherUrls.map((url, index) => (
            <RemoteImage key={index} url={url} size="small" style={styles.tiles} />
          ))}
        </View>
      )}
    </View>
  );
}

export function CollectionCard({ collection }: { collection: WishlistCollection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const width = useGridItemWidth();
  const name = useCollectionName()(collection);
  const itemCount = t('common.itemCount', { count: collection.itemCount });

  return (
    <Touchable
      label={name}
      accessibilityHint={itemCount}
      onPress={() => navigation.navigate('Collection', { collectionId: collection.id })}
      style={[styles.card, { width }]}
    >
      <CollectionCover imageUrls={collection.coverImageUrls} />
      <Column gap="none" style={styles.details}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {itemCount}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  cover: {
    flexDirection: 'row',
    gap: COVER_GAP,
    aspectRatio: 1.15,
    overflow: 'hidden',
    borderTopStartRadius: radii.card,
    borderTopEndRadius: radii.card,
  },
  emptyCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
  mainImage: { flex: 2 },
  tiles: { flex: 1, gap: COVER_GAP },
  details: { padding: spacing.md },
});
