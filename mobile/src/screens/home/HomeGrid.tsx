import type { ReactElement } from 'react';
import { FilteredEmptyState } from '../../components/filters/FilteredEmptyState';
import type { FilterProps } from '../../components/filters/filterProps';
import { ProductGrid } from '../../components/product/ProductGrid';
import { useRefreshHome } from '../../queries/home';
import { useFeedQuery, useProductListQuery } from '../../queries/products';
import { EmptyShop } from './EmptyShop';
import { FeedRow } from './FeedRow';

interface HomeGridProps extends FilterProps {
  header: ReactElement;
}

/** The feed, or the products of filters.categoryId. It owns the queries, so a page load does not re-render header. */
export function HomeGrid({ header, ...filterProps }: HomeGridProps): ReactElement {
  const isFeed = filterProps.filters.categoryId === undefined;
  const feedQuery = useFeedQuery();
  const categoryQuery = useProductListQuery(filterProps.filters, !isFeed);
  const query = isFeed ? feedQuery : categoryQuery;
  const refreshHome = useRefreshHome();

  // On a short screen the header would push the empty state or the retry button out of view.
  const hidesHeader = isFeed && (query.data ? query.data.length === 0 : query.error !== null);

  return (
    <ProductGrid
      query={query}
      header={hidesHeader ? undefined : header}
      RowComponent={isFeed ? FeedRow : undefined}
      onRefresh={refreshHome}
      emptyState={
        <FilteredEmptyState {...filterProps}>
          <EmptyShop />
        </FilteredEmptyState>
      }
    />
  );
}
