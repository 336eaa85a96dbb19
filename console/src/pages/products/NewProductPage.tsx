import type { ReactElement } from 'react';
import { useLocation, useRedirect } from 'react-admin';
import { createProduct } from 'wislet-client/api';
import { ActionForm } from '../../components/ActionForm';
import { Page } from '../../components/Page';
import { assertValidOptions } from './assertValidOptions';
import { ProductFields } from './ProductFields';
import { buildProductInput, NEW_PRODUCT_VALUES, type ProductValues } from './productValues';

export function NewProductPage(): ReactElement {
  const redirect = useRedirect();
  const storeId = new URLSearchParams(useLocation().search).get('storeId') ?? '';

  async function saveProduct(values: ProductValues): Promise<string> {
    assertValidOptions(values);
    const { data: product } = await createProduct({ body: buildProductInput(values) });
    redirect('edit', 'products', product.id);
    return 'Product created.';
  }

  return (
    <Page title="New product" hasBackLink>
      <ActionForm
        initialValues={{ ...NEW_PRODUCT_VALUES, storeId }}
        onSubmit={saveProduct}
        warnWhenUnsavedChanges
      >
        <ProductFields />
      </ActionForm>
    </Page>
  );
}
