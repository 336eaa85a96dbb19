import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { GridSkeleton, ProductGrid } from '../../components/product/ProductGrid';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenSkeleton } from '../../components/ui/Skeleton';
import { useStartShoppingAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useProductListQuery } from '../../queries/products';
import { useStoreQuery } from '../../queries/stores';
import { StoreSummary } from './StoreSummary';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useStoreQuery(storeId);
  const productsQuery = useProductListQuery({ storeId });
  const startShoppingAction = useStartShoppingAction();

  return (
    <Screen
      header={
        <ScreenHeader title={t('stores.store')}>
          <CartButton />
        </ScreenHeader>
      }
    >
      <QueryBoundary
        query={storeQuery}
        skeleton={
          <ScreenSkeleton>
            <GridSkeleton />
          </ScreenSkeleton>
        }
      >
        {(store) => (
          <ProductGrid
            query={productsQuery}
            onRefresh={storeQuery.refetch}
            header={<StoreSummary store={store} />}
            emptyState={
              <EmptyState
                icon="storefront-outline"
                title={t('home.emptyTitle')}
                message={t('stores.emptyMessage')}
                action={startShoppingAction}
              />
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
