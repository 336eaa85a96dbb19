import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { GridSkeleton } from '../../components/product/ProductGrid';
import { SignInRequired } from '../../components/SignInRequired';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/layout';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Sheet } from '../../components/ui/Sheet';
import { useSheet } from '../../components/ui/useSheet';
import { CollectionNameForm } from '../../components/wishlist/CollectionNameForm';
import { useIsSignedIn } from '../../context/ServicesContext';
import { useStartShoppingAction } from '../../navigation/actions';
import { isWishlistEmpty, useWishlistQuery } from '../../queries/wishlist';
import { CollectionCard } from './CollectionCard';

export function WishlistScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const wishlistQuery = useWishlistQuery();
  const startShoppingAction = useStartShoppingAction();
  const createSheet = useSheet();

  const header = (
    <TabHeader title={t('tabs.Wishlist')}>
      {isSignedIn && (
        <IconButton
          icon="plus"
          tone="solidPrimary"
          label={t('wishlist.newCollection')}
          requiresConnection
          onPress={createSheet.openSheet}
        />
      )}
      <CartButton />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      {isSignedIn ? (
        <ScrollContent onRefresh={wishlistQuery.refetch}>
          <QueryBoundary query={wishlistQuery} skeleton={<GridSkeleton />}>
            {(wishlist) =>
              isWishlistEmpty(wishlist) ? (
                <EmptyState
                  icon="heart-outline"
                  title={t('wishlist.emptyTitle')}
                  message={t('wishlist.emptyMessage')}
                  action={startShoppingAction}
                />
              ) : (
                <Row isWrapping align="stretch">
                  {wishlist.collections.map((collection) => (
                    <CollectionCard key={collection.id} collection={collection} />
                  ))}
                </Row>
              )
            }
          </QueryBoundary>
        </ScrollContent>
      ) : (
        <SignInRequired icon="heart-outline" message={t('wishlist.signInMessage')} />
      )}
      <Sheet controller={createSheet} title={t('wishlist.newCollection')}>
        <CollectionNameForm onSaved={() => createSheet.closeSheet()} />
      </Sheet>
    </Screen>
  );
}
