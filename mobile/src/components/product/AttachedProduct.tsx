import type { ReactElement } from 'react';
import { useProductQuery } from '../../queries/products';
import { Card } from '../ui/layout';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { CardListSkeleton } from '../ui/Skeleton';
import { useProductNames } from './ProductTitle';
import { Thumbnail } from './Thumbnail';

/** The product that a form is about. */
export function AttachedProduct({ productId }: { productId: string }): ReactElement {
  const getProductNames = useProductNames();
  const productQuery = useProductQuery(productId);

  return (
    <QueryBoundary query={productQuery} skeleton={<CardListSkeleton cardCount={1} />}>
      {(product) => (
        <Card>
          <ListRow
            start={<Thumbnail url={product.images[0] ?? null} />}
            title={getProductNames(product).fullName}
            subtitle={product.store.name}
          />
        </Card>
      )}
    </QueryBoundary>
  );
}
