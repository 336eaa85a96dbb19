import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductList } from 'wislet-client/types';
import { FacetFilters } from '../../components/filters/FacetFilters';
import type { FilterProps } from '../../components/filters/filterProps';
import { FilterSummary } from '../../components/filters/FilterSummary';
import { StoreRow } from '../../components/store/StoreRow';
import { AppText } from '../../components/ui/AppText';
import { ChipRow } from '../../components/ui/Chip';
import { Card, Column } from '../../components/ui/layout';
import { useFormatters } from '../../i18n/useFormatters';
import { CategoryFilter, SortFilter, StoreFilter } from './choiceFilters';
import { PriceFilter } from './PriceFilter';

interface SearchResultsHeaderProps extends FilterProps {
  firstPage: ProductList | undefined;
}

export const SearchResultsHeader = memo(function SearchResultsHeader({
  firstPage,
  ...filterProps
}: SearchResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const interpretation = firstPage?.interpretation;

  return (
    <Column>
      <ChipRow>
        <SortFilter {...filterProps} />
        <PriceFilter {...filterProps} />
        <FacetFilters {...filterProps} />
        <CategoryFilter {...filterProps} />
        <StoreFilter {...filterProps} />
      </ChipRow>
      {firstPage?.items.length !== 0 && <FilterSummary {...filterProps} />}
      {interpretation && localizeText(interpretation) !== filterProps.filters.q && (
        <AppText color="textMuted">
          {t('search.showingResultsFor')}
          <AppText variant="bodyStrong">{localizeText(interpretation)}</AppText>
        </AppText>
      )}
      {firstPage?.stores.map((store) => (
        <Card key={store.id}>
          <StoreRow store={store} />
        </Card>
      ))}
    </Column>
  );
});
