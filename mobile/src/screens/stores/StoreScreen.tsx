import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { FacetFilters } from '../../components/filters/FacetFilters';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { GridSkeleton, ProductGrid } from '../../components/product/ProductGrid';
import { ShareButton } from '../../components/ShareButton';
import { ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScreenSkeleton } from '../../components/ui/Skeleton';
import { useStartShoppingAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useProductListQuery, type ProductFilters } from '../../queries/products';
import { useStoreQuery } from '../../queries/stores';
import { StoreSummary } from './StoreSummary';

export function StoreScreen({ route }: ScreenProps<'Store'>): ReactElement {
  const { t } = useTranslation();
  const { storeId } = route.params;
  const storeQuery = useStoreQuery(storeId);
  const [facets, setFacets] = useState<ProductFilters>({});
  const filters = { ...facets, storeId };
  const filterProps = { filters, onChange: (change: ProductFilters) => setFacets({ ...facets, ...change }) };
  const productsQuery = useProductListQuery(filters);
  const startShoppingAction = useStartShoppingAction();

  return (
    <Screen
      header={
        <ScreenHeader title={t('stores.store')}>
          {storeQuery.data && <ShareButton title={storeQuery.data.name} path={`stores/${storeId}`} />}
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
            header={
              <Column>
                <StoreSummary store={store} />
                <ChipRow>
                  <FacetFilters {...filterProps} isSingleStore />
                </ChipRow>
              </Column>
            }
            emptyState={
              <FilteredEmptyState {...filterProps}>
                <EmptyState
                  icon="storefront-outline"
                  title={t('home.emptyTitle')}
                  message={t('stores.emptyMessage')}
                  action={startShoppingAction}
                />
              </FilteredEmptyState>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
