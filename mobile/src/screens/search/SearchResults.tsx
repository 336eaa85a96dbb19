import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FacetFilters } from '../../components/filters/FacetFilters';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { FilterSummary } from '../../components/filters/FilterSummary';
import { ProductGrid } from '../../components/product/ProductGrid';
import { StoreRow } from '../../components/store/StoreRow';
import { AppText } from '../../components/ui/AppText';
import { ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Card, Column } from '../../components/ui/layout';
import { useFormatters } from '../../i18n/useFormatters';
import { useProductListQuery, type ProductFilters } from '../../queries/products';
import { useRequestAction } from '../requests/useRequestAction';
import { CategoryFilter, SortFilter, StoreFilter } from './choiceFilters';
import { PriceFilter } from './PriceFilter';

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
  const { localizeText } = useFormatters();
  const query = useProductListQuery(filters);
  const requestAction = useRequestAction({ note: filters.q });
  const interpretation = query.firstPage?.interpretation;
  const filterProps = {
    filters,
    onChange: (change: ProductFilters) => onFiltersChange({ ...filters, ...change }),
  };

  const header = (
    <Column>
      <ChipRow>
        <SortFilter {...filterProps} />
        <PriceFilter {...filterProps} />
        <FacetFilters {...filterProps} />
        <CategoryFilter {...filterProps} />
        <StoreFilter {...filterProps} />
      </ChipRow>
      {query.data?.length !== 0 && <FilterSummary {...filterProps} />}
      {interpretation && localizeText(interpretation) !== filters.q && (
        <AppText color="textMuted">
          {t('search.showingResultsFor')}
          <AppText variant="bodyStrong">{localizeText(interpretation)}</AppText>
        </AppText>
      )}
      {query.firstPage?.stores.map((store) => (
        <Card key={store.id}>
          <StoreRow store={store} />
        </Card>
      ))}
    </Column>
  );

  return (
    <ProductGrid
      query={query}
      header={header}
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
