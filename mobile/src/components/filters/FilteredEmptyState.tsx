import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { countActiveFilters, createClearingChange } from './activeFilters';
import type { FilterProps } from './filterProps';

/** Offers to clear the filters that emptied a list. Without any, renders children. */
export function FilteredEmptyState({
  filters,
  onChange,
  children,
}: FilterProps & { children: ReactElement }): ReactElement {
  const { t } = useTranslation();

  if (countActiveFilters(filters) === 0) {
    return children;
  }
  return (
    <EmptyState
      icon="filter-remove-outline"
      title={t('filters.emptyTitle')}
      message={t('filters.emptyMessage')}
      action={{
        label: t('filters.clear'),
        onPress: () => onChange(createClearingChange(filters)),
      }}
    />
  );
}
