import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import type { FilterProps } from './filterProps';

const CLEARABLE_FILTER_NAMES = [
  'size',
  'audience',
  'isLocal',
  'isOnSale',
  'minPriceUsd',
  'maxPriceUsd',
] as const;

/** Offers to clear the filters that emptied a list, but not its search, category or store. Without any, renders children. */
export function FilteredEmptyState({
  filters,
  onChange,
  children,
}: FilterProps & { children: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const activeNames = CLEARABLE_FILTER_NAMES.filter((name) => filters[name] !== undefined);

  if (activeNames.length === 0) {
    return children;
  }
  return (
    <EmptyState
      icon="filter-remove-outline"
      title={t('filters.emptyTitle')}
      message={t('filters.emptyMessage')}
      action={{
        label: t('filters.clear'),
        onPress: () => onChange(Object.fromEntries(activeNames.map((name) => [name, undefined]))),
      }}
    />
  );
}
