import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from 'wislet-client/types';
import { FacetFilters } from '../../components/filters/FacetFilters';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import { ProductGrid } from '../../components/product/ProductGrid';
import { ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useRefreshHome } from '../../queries/home';
import { useFeedQuery, useProductListQuery, type ProductFilters } from '../../queries/products';
import { RootCategoryChips, SubcategoryChips } from './CategoryChips';
import { FeedRow } from './FeedRow';
import { HomeHeader } from './HomeHeader';
import { HomeHero } from './HomeHero';
import { SearchShortcut } from './SearchShortcut';
import { StoreStrip } from './StoreStrip';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>();
  const [facets, setFacets] = useState<ProductFilters>({});
  // The feed takes no filters.
  const filters = category === undefined ? {} : { ...facets, categoryId: category.id };
  const filterProps = { filters, onChange: (change: ProductFilters) => setFacets({ ...facets, ...change }) };
  const feedQuery = useFeedQuery();
  const categoryQuery = useProductListQuery(filters, category !== undefined);
  const query = category === undefined ? feedQuery : categoryQuery;
  const refreshHome = useRefreshHome();
  // On a short screen the header would push the retry button out of view.
  const hasFeedFailed = category === undefined && query.data === undefined && query.error !== null;

  const header = (
    <Column>
      <SearchShortcut />
      <RootCategoryChips category={category} onChange={setCategory} />
      {category === undefined ? (
        <>
          <HomeHero />
          <StoreStrip />
          <SectionHeader title={t('home.forYou')} />
        </>
      ) : (
        <>
          <SubcategoryChips category={category} onChange={setCategory} />
          <ChipRow>
            <FacetFilters {...filterProps} />
          </ChipRow>
        </>
      )}
    </Column>
  );

  return (
    <Screen header={<HomeHeader />}>
      <ProductGrid
        query={query}
        header={hasFeedFailed ? undefined : header}
        RowComponent={category === undefined ? FeedRow : undefined}
        onRefresh={refreshHome}
        emptyState={
          <FilteredEmptyState {...filterProps}>
            <EmptyState
              icon="storefront-outline"
              title={t('home.emptyTitle')}
              message={t('home.emptyMessage')}
              action={{ label: t('common.refresh'), onPress: () => void query.refetch() }}
            />
          </FilteredEmptyState>
        }
      />
    </Screen>
  );
}
