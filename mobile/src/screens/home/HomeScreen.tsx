import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Category } from 'wislet-client/types';
import { FacetFilters } from '../../components/filters/FacetFilters';
import { ChipRow } from '../../components/ui/Chip';
import { Column } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { ProductFilters } from '../../queries/products';
import { RootCategoryChips, SubcategoryChips } from './CategoryChips';
import { HomeGrid } from './HomeGrid';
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
      <HomeGrid {...filterProps} header={header} />
    </Screen>
  );
}
