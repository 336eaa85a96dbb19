import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductSort } from 'wislet-client/types';
import type { FilterProps } from '../../components/filters/filterProps';
import { Button } from '../../components/ui/Button';
import { useFormatters } from '../../i18n/useFormatters';
import { useCategoriesQuery } from '../../queries/products';
import { useStoreListQuery } from '../../queries/stores';
import { FilterChip } from './FilterChip';

const EXPLICIT_SORTS: ProductSort[] = ['price_asc', 'price_desc', 'newest', 'rating'];

export function SortFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const options = EXPLICIT_SORTS.map((sort) => ({ value: sort, label: t(`search.sorts.${sort}`) }));

  return (
    <FilterChip
      title={t('search.sortBy')}
      defaultLabel={t('search.sorts.relevance')}
      icon="swap-vertical"
      options={[{ value: undefined, label: t('search.sorts.relevance') }, ...options]}
      value={filters.sort}
      onChange={(sort) => onChange({ sort })}
    />
  );
}

export function CategoryFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const categories = useCategoriesQuery().data?.filter((category) => category.hasProducts) ?? [];
  const options = categories
    .filter((category) => category.parentId === null)
    .flatMap((root) => [root, ...categories.filter((category) => category.parentId === root.id)])
    .map((category) => ({
      value: category.id,
      label: localizeText(category.name),
      isNested: category.parentId !== null,
    }));

  return (
    <FilterChip
      title={t('search.category')}
      options={[{ value: undefined, label: t('search.allCategories') }, ...options]}
      value={filters.categoryId}
      onChange={(categoryId) => onChange({ categoryId })}
    />
  );
}

export function StoreFilter({ filters, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const storesQuery = useStoreListQuery();
  const options = storesQuery.data?.map((store) => ({ value: store.id, label: store.name })) ?? [];

  return (
    <FilterChip
      title={t('stores.store')}
      options={[{ value: undefined, label: t('stores.all') }, ...options]}
      value={filters.storeId}
      onChange={(storeId) => onChange({ storeId })}
    >
      {storesQuery.hasNextPage && (
        <Button variant="text" label={t('common.showMore')} onPress={storesQuery.loadNextPage} />
      )}
    </FilterChip>
  );
}
