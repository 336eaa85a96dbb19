import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { ProductGrid } from '../../components/product/ProductGrid';
import { EmptyState } from '../../components/ui/EmptyState';
import { useProductListQuery, type ProductFilters } from '../../queries/products';
import { useRequestAction } from '../requests/useRequestAction';
import { SearchResultsHeader } from './SearchResultsHeader';

interface SearchResultsProps {
  filters: ProductFilters;
  onFiltersChange: (filters: ProductFilters) => void;
  onBrowseCategories: () => void;
}

export function SearchResults({
  filters,
  onFiltersChange,
  onBrowseCategories,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const query = useProductListQuery(filters);
  const requestAction = useRequestAction({ note: filters.q });
  const changeFilters = useCallback(
    (change: ProductFilters) => onFiltersChange({ ...filters, ...change }),
    [filters, onFiltersChange],
  );
  const filterProps = { filters, onChange: changeFilters };

  return (
    <ProductGrid
      query={query}
      header={<SearchResultsHeader {...filterProps} firstPage={query.firstPage} />}
      emptyState={
        <FilteredEmptyState {...filterProps}>
          <EmptyState
            icon="magnify-close"
            title={t('search.noMatches')}
            message={t('search.noMatchesMessage')}
            action={{ label: t('search.browseCategories'), onPress: onBrowseCategories }}
            secondaryAction={requestAction}
          />
        </FilteredEmptyState>
      }
    />
  );
}
