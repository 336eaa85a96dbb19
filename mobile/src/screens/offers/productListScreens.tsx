import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CartButton } from '../../components/CartButton';
import { ProductGrid } from '../../components/product/ProductGrid';
import { ChipRow } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import { useStartShoppingAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useCategoriesQuery, useProductListQuery, type ProductFilters } from '../../queries/products';
import { SortFilter } from '../search/choiceFilters';

function ProductList({ title, scope }: { title: string | undefined; scope: ProductFilters }): ReactElement {
  const { t } = useTranslation();
  const [sorting, setSorting] = useState<ProductFilters>({});
  const startShoppingAction = useStartShoppingAction();

  return (
    <Screen
      header={
        <ScreenHeader title={title}>
          <CartButton />
        </ScreenHeader>
      }
    >
      <ProductGrid
        query={useProductListQuery({ ...sorting, ...scope })}
        header={
          <ChipRow>
            <SortFilter filters={sorting} onChange={setSorting} />
          </ChipRow>
        }
        emptyState={
          <EmptyState
            icon="tag-outline"
            title={t('offers.emptyTitle')}
            message={t('offers.emptyMessage')}
            action={startShoppingAction}
          />
        }
      />
    </Screen>
  );
}

export function DealsScreen(): ReactElement {
  const { t } = useTranslation();
  return <ProductList title={t('offers.deals')} scope={{ isOnSale: true }} />;
}

export function CategoryScreen({ route }: ScreenProps<'Category'>): ReactElement {
  const { localizeText } = useFormatters();
  const { categoryId } = route.params;
  const category = useCategoriesQuery().data?.find(({ id }) => id === categoryId);
  return <ProductList title={category && localizeText(category.name)} scope={{ categoryId }} />;
}
