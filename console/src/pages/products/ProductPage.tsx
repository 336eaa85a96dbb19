import { useState, type ReactElement } from 'react';
import { changeVariants, getOperatorProduct, updateProduct } from 'wislet-client/api';
import type { OperatorProduct, VariantChange } from 'wislet-client/types';
import { FORM_QUERY_OPTIONS, useRecordQuery } from '../../api/queries';
import { RequestError } from '../../api/RequestError';
import { ActionForm } from '../../components/ActionForm';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { getPreferredText } from '../../domain/formats';
import { getSaleStatus } from '../../domain/statuses';
import { assertValidOptions } from './assertValidOptions';
import { ProductFields } from './ProductFields';
import {
  buildProductUpdate,
  buildVariantChanges,
  convertToValues,
  type ProductValues,
} from './productValues';

function createStockError(currentProduct: OperatorProduct, changes: VariantChange[]): RequestError {
  const fieldErrors: Record<string, string> = {};
  for (const [index, { id, stock }] of currentProduct.variants.entries()) {
    if (
      changes.some(
        (change) => change.id === id && change.stock !== undefined && change.expectedStock !== stock,
      )
    ) {
      fieldErrors[`variants.${index}.stock`] = `Now ${stock}`;
    }
  }
  return new RequestError(
    'The stock changed while this page was open. Check it and save again.',
    'stock_changed',
    fieldErrors,
  );
}

function ProductEditor({ product }: { product: OperatorProduct }): ReactElement {
  const [seenProduct, setSeenProduct] = useState(product);
  const path = { id: product.id };

  async function saveVariants(variants: VariantChange[]): Promise<void> {
    try {
      await changeVariants({ path, body: { variants } });
    } catch (error) {
      if (error instanceof RequestError && error.code === 'stock_changed') {
        const { data: currentProduct } = await getOperatorProduct({ path });
        setSeenProduct(currentProduct);
        throw createStockError(currentProduct, variants);
      }
      throw error;
    }
  }

  async function saveProduct(values: ProductValues): Promise<string> {
    assertValidOptions(values);
    // The product goes first: its request is safe to repeat if the variants are refused.
    const update = buildProductUpdate(product, values);
    if (Object.keys(update).length > 0) {
      await updateProduct({ path, body: update });
    }
    const variantChanges = buildVariantChanges(product, values, seenProduct);
    if (variantChanges.length > 0) {
      await saveVariants(variantChanges);
    }
    return 'Product saved.';
  }

  return (
    <Page
      title={getPreferredText(product.title)}
      subtitle={product.storeName}
      status={getSaleStatus(product.isListed)}
      hasBackLink
    >
      <ActionForm initialValues={convertToValues(product)} onSubmit={saveProduct} warnWhenUnsavedChanges>
        <ProductFields product={product} />
      </ActionForm>
    </Page>
  );
}

export function ProductPage(): ReactElement {
  const productQuery = useRecordQuery<OperatorProduct>(FORM_QUERY_OPTIONS);

  return (
    <QueryBoundary query={productQuery}>
      {/* The key remounts the editor once a save has changed the stored values. */}
      {(product) => <ProductEditor key={JSON.stringify(convertToValues(product))} product={product} />}
    </QueryBoundary>
  );
}
