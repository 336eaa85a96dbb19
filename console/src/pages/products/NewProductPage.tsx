import { Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { createProduct } from 'wislet-client/api';
import { ActionForm } from '../../components/ActionForm';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Page } from '../../components/Page';
import { ProductFields } from './ProductFields';
import { buildProductInput } from './productRequests';
import { NEW_PRODUCT_VALUES, type ProductValues } from './productValues';
import { assertValidVariants } from './variantRules';

export function NewProductPage(): ReactElement {
  const [successPath, setSuccessPath] = useState<string>();
  const storeId = new URLSearchParams(useLocation().search).get('storeId') ?? '';

  async function saveProduct(values: ProductValues): Promise<string> {
    assertValidVariants(values);
    const { data: product } = await createProduct({ body: buildProductInput(values) });
    setSuccessPath(`/products/${product.id}`);
    return 'Product created.';
  }

  return (
    <Page title="New product" hasBackLink>
      <ActionForm
        initialValues={{ ...NEW_PRODUCT_VALUES, storeId }}
        onSubmit={saveProduct}
        successPath={successPath}
        warnWhenUnsavedChanges
        ignoresEnter
      >
        <Stack spacing={2}>
          <ProductFields />
          <SubmitBar label="Save product" />
        </Stack>
      </ActionForm>
    </Page>
  );
}
