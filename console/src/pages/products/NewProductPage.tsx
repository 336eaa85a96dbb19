import { Stack } from '@mui/material';
import type { ReactElement } from 'react';
import { useLocation } from 'react-admin';
import { createProduct } from 'wislet-client/api';
import { ActionForm, type SubmitRedirect } from '../../components/ActionForm';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { Page } from '../../components/Page';
import { ProductFields } from './ProductFields';
import { buildProductInput } from './productRequests';
import { NEW_PRODUCT_VALUES, type ProductValues } from './productValues';
import { assertValidVariants } from './variantRules';

async function saveProduct(values: ProductValues): Promise<SubmitRedirect> {
  assertValidVariants(values);
  const { data: product } = await createProduct({ body: buildProductInput(values) });
  return { path: `/products/${product.id}`, message: 'Product created.' };
}

export function NewProductPage(): ReactElement {
  const storeId = new URLSearchParams(useLocation().search).get('storeId') ?? '';

  return (
    <Page title="New product" hasBackLink>
      <ActionForm
        initialValues={{ ...NEW_PRODUCT_VALUES, storeId }}
        onSubmit={saveProduct}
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
