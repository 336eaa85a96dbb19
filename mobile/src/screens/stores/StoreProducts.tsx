import { useMemo, useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from 'wislet-client/types';
import { countActiveFilters } from '../../components/filters/activeFilters';
import { FacetFilters } from '../../components/filters/FacetFilters';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { ProductGrid } from '../../components/product/ProductGrid';
import { ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { useStartShoppingAction } from '../../navigation/actions';
import { useProductListQuery, type ProductFilters } from '../../queries/products';
import { StoreSummary } from './StoreSummary';
interface StoreProductsProps {
  store: Store;
  onRefresh: () => Promise<unknown>;
}

export function StoreProducts({ store, onRefresh }: StoreProductsProps): ReactElement {
  const { t } = useTranslation();
  const [filters, changeFilters] = useReducer(
    (current: ProductFilters, change: ProductFilters) => ({ ...current, ...change }),
    { storeId: store.id },
  );

  const productsQuery = useProductListQuery(filters);
  const startShoppingAction = useStartShoppingAction();
  const isSelling = productsQuery.data?.length !== 0 || countActiveFilters(filters) > 0;

  const header = useMemo(
    () => (
      <Column>
        <StoreSummary store={store} isSelling={isSelling} />
        {isSelling && (
          <ChipRow>
            <FacetFilters filters={filters} onChange={changeFilters} isSingleStore />
          </ChipRow>
        )}
      </Column>
    ),
    [store, isSelling, filters],
  );

  return (
    <ProductGrid
      query={productsQuery}
      onRefresh={onRefresh}
      isStoreHidden
      header={header}
      emptyState={
        <FilteredEmptyState filters={filters} onChange={changeFilters}>
          <EmptyState
            icon="storefront-outline"
            title={t('stores.emptyTitle')}
            message={t('stores.emptyMessage')}
            action={startShoppingAction}
          />
        </FilteredEmptyState>
      }
    />
  );
}
