import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../components/ui/QueryBoundary';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../../navigation/types';
import { useStoredProductEdit } from '../../../queries/productDrafts';
import { useCategoriesQuery } from '../../../queries/products';
import { useSellerProductQuery } from '../../../queries/sellerProducts';
import { ProductForm, type ProductFormProps } from './ProductForm';

function DraftLoader(props: ProductFormProps): ReactElement {
  const categoriesQuery = useCategoriesQuery();
  const { storedEdit } = useStoredProductEdit(props.product?.id);

  return categoriesQuery.data && storedEdit !== undefined ? (
    <ProductForm {...props} categories={categoriesQuery.data} />
  ) : (
    <Screen header={props.header}>
      <QueryFallback query={categoriesQuery} />
    </Screen>
  );
}

function ProductLoader({ productId, ...props }: ProductFormProps & { productId: string }): ReactElement {
  const productQuery = useSellerProductQuery(productId);

  return productQuery.data ? (
    <DraftLoader {...props} product={productQuery.data} />
  ) : (
    <Screen header={props.header}>
      <QueryFallback query={productQuery} />
    </Screen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  const { t } = useTranslation();
  const { productId, photoUri } = route.params ?? {};
  const header = <ScreenHeader title={t(productId ? 'seller.form.editTitle' : 'seller.form.newTitle')} />;

  return productId === undefined ? (
    <DraftLoader header={header} recoveredPhotoUri={photoUri} />
  ) : (
    <ProductLoader productId={productId} header={header} recoveredPhotoUri={photoUri} />
  );
}
