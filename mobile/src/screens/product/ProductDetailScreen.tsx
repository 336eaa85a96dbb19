import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/problem';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useProductQuery, useRecordProductView } from '../../queries/products';
import { ProductDetail } from './ProductDetail';
import { ProductPreview } from './ProductPreview';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { productId, preview } = route.params;
  const productQuery = useProductQuery(productId);
  useRecordProductView(productId);

  if (productQuery.data !== undefined && !hasErrorCode(productQuery.error, 'not_found')) {
    return <ProductDetail product={productQuery.data} />;
  }
  return (
    <Screen isEdgeToEdge header={<ScreenHeader />}>
      <QueryFallback query={productQuery} skeleton={<ProductPreview preview={preview} />} />
    </Screen>
  );
}
