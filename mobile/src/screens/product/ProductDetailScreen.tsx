import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/problem';
import { Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { useProductQuery, useRecordProductView } from '../../queries/products';
import { ProductDetail } from './ProductDetail';
import { ProductPreview } from './ProductPreview';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  const { productId, preview } = route.params;
  const productQuery = useProductQuery(productId);
  useRecordProductView(productId);

  if (productQuery.data !== undefined && !hasErrorCode(productQuery.error, 'not_found')) {
    return <ProductDetail product={productQuery.data} />;
  }
  return (
    <Screen isEdgeToEdge header={<ScreenHeader />}>
      {productQuery.isPaused && preview !== undefined ? (
        <ProductPreview preview={preview}>
          <Notice icon="wifi-off" message={t('product.offlineMessage')} />
        </ProductPreview>
      ) : (
        <QueryFallback
          query={productQuery}
          skeleton={
            <ProductPreview preview={preview}>
              <Skeleton width="60%" height={44} />
              <Skeleton height={120} />
            </ProductPreview>
          }
        />
      )}
    </Screen>
  );
}
