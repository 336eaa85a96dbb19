import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { WishlistItem } from 'wislet-client/types';
import { ProductCard } from '../../components/product/ProductCard';
import { GRID_COLUMN_COUNT, GridSkeleton, useGridItemWidth } from '../../components/product/ProductGrid';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { CollectionPicker } from '../../components/wishlist/CollectionPicker';
import { useCollectionName } from '../../components/wishlist/useCollectionName';
import { useStartShoppingAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useWishlistItemsQuery, useWishlistQuery } from '../../queries/wishlist';
import { spacing } from '../../theme/tokens';
import { CollectionActions } from './CollectionActions';

export function CollectionScreen({ route }: ScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation();
  const { collectionId } = route.params;
  const getCollectionName = useCollectionName();
  const collection = useWishlistQuery().data?.collections.find(({ id }) => id === collectionId);
  const itemsQuery = useWishlistItemsQuery(collectionId);
  const startShoppingAction = useStartShoppingAction();
  const width = useGridItemWidth();
  const moveSheet = useSheet();
  const [movingProductId, setMovingProductId] = useState('');
  const { openSheet } = moveSheet;

  const renderItem = useCallback(
    ({ product }: WishlistItem) => (
      <ProductCard product={product} width={width}>
        <View style={styles.action}>
          <Button
            variant="secondary"
            isCompact
            label={t('wishlist.move')}
            requiresConnection
            onPress={() => {
              setMovingProductId(product.id);
              openSheet();
            }}
          />
        </View>
      </ProductCard>
    ),
    [width, t, openSheet],
  );

  return (
    <Screen
      header={
        <ScreenHeader title={collection && getCollectionName(collection)}>
          {collection?.isDefault === false && <CollectionActions collection={collection} />}
        </ScreenHeader>
      }
    >
      <PagedList
        query={itemsQuery}
        columnCount={GRID_COLUMN_COUNT}
        initialRowCount={3}
        skeleton={<GridSkeleton />}
        renderItem={renderItem}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title={t('wishlist.emptyTitle')}
            message={t('wishlist.emptyCollectionMessage')}
            action={startShoppingAction}
          />
        }
      />
      <Sheet controller={moveSheet} title={t('wishlist.moveTo')}>
        <CollectionPicker
          productId={movingProductId}
          currentCollectionId={collectionId}
          onMoved={() => moveSheet.closeSheet()}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
