import { isDeepStrictEqual } from 'node:util';
import { setSupplierStock } from '#api/catalog/inventory/stock.repository.js';
import {
  createProduct,
  updateProduct,
  type WriteScope,
} from '#api/catalog/product-writer/product-writer.service.js';
import { getProductClassification } from '#api/catalog/product-writer/stored-products.repository.js';
import type { VariantChange } from '#api/catalog/product-writer/variant-fields.js';
import { getVariantIdByOptions } from '#api/catalog/products/variants.repository.js';
import {
  mapToProductFields,
  mapToVariantChange,
} from '#api/catalog/supplier-values/supplier-values.mapper.js';
import {
  upsertSupplierProduct,
  upsertSupplierVariant,
} from '#api/catalog/supplier-values/supplier-values.repository.js';
import type { StorageContext } from '#storage.js';
import type { ImportedProduct } from '../imported-product.js';
import { isVariantChanged, type ProductPlan, type VariantPlan } from './plan.js';

function mapToChange({ stored, result, stock }: VariantPlan): VariantChange {
  return { ...mapToVariantChange(stored?.id, result), stock, expectedStock: stored?.stock };
}

/** Returns the product's id. */
function writeProduct(
  context: StorageContext,
  storeId: string,
  product: ImportedProduct,
  plan: ProductPlan,
): string {
  const { stored, result } = plan;
  const { handle, classification } = product;
  const scope: WriteScope = { storeId, source: product.editedFields ? 'operator' : 'import' };
  const fields = mapToProductFields(result);
  const parts = {
    variants: plan.variants.filter(isVariantChanged).map(mapToChange),
    imageSources: isDeepStrictEqual(result.images, stored?.values.images ?? []) ? undefined : result.images,
    classification,
  };
  if (stored === undefined) {
    return createProduct(context, scope, { ...fields, ...parts, handle, active: true });
  }
  const isReclassified =
    classification &&
    !isDeepStrictEqual(classification, getProductClassification(context.database, stored.id));
  if (plan.outcome === 'updated' || isReclassified) {
    updateProduct(context, scope, stored.id, { fields, ...parts });
  }
  return stored.id;
}

/** Writes the product, and the supplier's values that the next import compares with. */
export function writePlan(
  context: StorageContext,
  storeId: string,
  product: ImportedProduct,
  plan: ProductPlan,
): void {
  const { database } = context;
  if (plan.outcome === 'skipped') {
    return;
  }
  const productId = writeProduct(context, storeId, product, plan);
  if (plan.supplierValues !== undefined) {
    upsertSupplierProduct(database, productId, plan.supplierValues);
  }
  for (const { stored, result, supplierVariant, supplierStock } of plan.variants) {
    const variantId = stored?.id ?? getVariantIdByOptions(database, productId, result.options);
    if (supplierVariant !== undefined) {
      upsertSupplierVariant(database, variantId, supplierVariant);
    }
    if (supplierStock !== undefined) {
      setSupplierStock(database, variantId, supplierStock);
    }
  }
}
