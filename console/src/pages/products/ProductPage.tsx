import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useGetRecordId } from 'react-admin';
import { getOperatorProduct, updateProduct } from 'wislet-client/api';
import { FORM_QUERY_OPTIONS } from '../../api/queries';
import { RecordForm } from '../../components/forms/RecordForm';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getPreferredText } from '../../domain/formats';
import { getSaleStatus } from '../../domain/statuses';
import { mapProductError } from './productErrors';
import { ProductFields } from './ProductFields';
import { buildProductEdit } from './productRequests';
import { convertToValues, type ProductValues } from './productValues';
import { SaleNotice } from './SaleNotice';
import { SupplierValuesSection } from './SupplierValuesSection';
import { TakedownNotice } from './TakedownNotice';
import { assertValidVariants } from './variantRules';

export function ProductPage(): ReactElement {
  const queryClient = useQueryClient();
  const path = { id: String(useGetRecordId()) };
  const queryKey = ['product', path];
  const productQuery = useQuery({
    ...FORM_QUERY_OPTIONS,
    queryKey,
    queryFn: async () => (await getOperatorProduct({ path })).data,
  });

  async function saveProduct(values: ProductValues, baseValues: ProductValues): Promise<string> {
    assertValidVariants(values);
    const { body, variantIndexes } = buildProductEdit(values, baseValues);
    try {
      queryClient.setQueryData(queryKey, (await updateProduct({ path, body })).data);
    } catch (error) {
      throw mapProductError(error, values, baseValues, variantIndexes);
    }
    return 'Product saved.';
  }

  return (
    <QueryBoundary query={productQuery}>
      {(product) => (
        <Page
          key={product.id}
          title={getPreferredText(product.title)}
          subtitle={product.storeName}
          status={getSaleStatus(product.isListed)}
          hasBackLink
        >
          <TakedownNotice productId={product.id} />
          <SaleNotice {...product} />
          <SupplierValuesSection productId={product.id} />
          <RecordForm
            storedValues={convertToValues(product)}
            onSubmit={saveProduct}
            submitLabel="Save product"
            ignoresEnter
          >
            <ProductFields product={product} />
          </RecordForm>
        </Page>
      )}
    </QueryBoundary>
  );
}
