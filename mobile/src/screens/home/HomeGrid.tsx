import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import type { FilterProps } from '../../components/filters/filterProps';
import { ProductGrid } from '../../components/product/ProductGrid';
import { EmptyState } from '../../components/ui/EmptyState';
import { useRefreshHome } from '../../queries/home';
import { useFeedQuery, useProductListQuery } from '../../queries/products';
import { FeedRow } from './FeedRow';

interface HomeGridProps extends FilterProps {
  header: ReactElement;
}

/** The feed, or the products of filters.categoryId. It owns the queries, so a page load does not re-render header. */
export function HomeGrid({ header, ...filterProps }: HomeGridProps): ReactElement {
  const { t } = useTranslation();
  const isFeed = filterProps.filters.categoryId === undefined;
  const feedQuery = useFeedQuery();
  const categoryQuery = useProductListQuery(filterProps.filters, !isFeed);
  const query = isFeed ? feedQuery : categoryQuery;
  const refreshHome = useRefreshHome();
  // On a short screen the header would push the retry button out of view.
  const hasFeedFailed = isFeed && query.data === undefined && query.error !== null;

  return (
    <ProductGrid
      query={query}
      header={hasFeedFailed ? undefined : header}
      RowComponent={isFeed ? FeedRow : undefined}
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
  );
}
