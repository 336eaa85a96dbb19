import { useCallback, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ProductSummary } from 'wislet-client/types';
import { radii, spacing } from '../../theme/tokens';
import { Column, Row } from '../ui/layout';
import { PagedList, type PagedListProps } from '../ui/PagedList';
import { Skeleton } from '../ui/Skeleton';
import { ProductCard } from './ProductCard';

export const GRID_COLUMN_COUNT = 2;
const SKELETON_CARD_COUNT = 6;

export function useGridItemWidth(): number {
  return Math.floor((useWindowDimensions().width - 2 * spacing.screen - spacing.md) / GRID_COLUMN_COUNT);
}

export function GridSkeleton(): ReactElement {
  const width = useGridItemWidth();

  return (
    <Row isWrapping>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Column key={index} gap="sm" style={{ width }}>
          <Skeleton aspectRatio={1} borderRadius={radii.card} />
          <Skeleton width="80%" height={16} />
          <Skeleton width="40%" height={20} />
        </Column>
      ))}
    </Row>
  );
}

type ProductGridProps = Pick<
  PagedListProps<ProductSummary>,
  'query' | 'header' | 'emptyState' | 'onRefresh' | 'RowComponent'
> & { isStoreHidden?: boolean };

export function ProductGrid({ isStoreHidden, ...props }: ProductGridProps): ReactElement {
  const width = useGridItemWidth();
  const renderProduct = useCallback(
    (product: ProductSummary) => (
      <ProductCard product={product} width={width} isStoreHidden={isStoreHidden} />
    ),
    [width, isStoreHidden],
  );

  return (
    <PagedList
      {...props}
      columnCount={GRID_COLUMN_COUNT}
      initialRowCount={3}
      skeleton={<GridSkeleton />}
      renderItem={renderProduct}
    />
  );
}
