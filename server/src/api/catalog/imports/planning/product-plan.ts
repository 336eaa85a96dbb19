import { isDeepStrictEqual } from 'node:util';
import { findStoredProductByHandle } from '#api/catalog/product-writer/stored-products.repository.js';
import { listStoredVariants } from '#api/catalog/products/variants.repository.js';
import { mergeSupplierValues, pickFields } from '#api/catalog/supplier-values/supplier-values.js';
import {
  mapToVariantValues,
  readProductValues,
} from '#api/catalog/supplier-values/supplier-values.mapper.js';
import {
  findSupplierProduct,
  getSupplierVariants,
} from '#api/catalog/supplier-values/supplier-values.repository.js';
import type { Database } from '#database/database.js';
import type { ImportedProduct } from '../imported-product.js';
import { createEmptyProductValues, overlayProductValues, overlayVariantValues } from './imported-values.js';
import { isVariantChanged, type PlanSettings, type ProductPlan, type VariantPlan } from './plan.js';
import { planSupplierVariants } from './supplier-plan.js';
import { type KnownVariant, matchVariants, type VariantMatch } from './variant-matching.js';

type Plan = Omit<ProductPlan, 'outcome' | 'stored'>;

function listKnownVariants(database: Database, productId: string | undefined, now: string): KnownVariant[] {
  return (productId === undefined ? [] : listStoredVariants(database, productId)).map((variant) => ({
    id: variant.id,
    values: mapToVariantValues(variant, now),
    stock: variant.stock,
    supplierVariant: undefined,
  }));
}

/** A supplier's file changes what the supplier has changed since the last one, except where an operator has too. */
function planSupplierProduct(
  database: Database,
  product: ImportedProduct,
  stored: ProductPlan['stored'],
  settings: PlanSettings,
): Plan {
  if (stored === undefined) {
    const values = overlayProductValues(createEmptyProductValues(settings.options.categoryId), product);
    return {
      result: values,
      conflicts: [],
      supplierValues: values,
      variants: planSupplierVariants(database, product, [], settings),
    };
  }
  // Without a record, the stored values count as the supplier's last ones, so the file wins.
  const record = findSupplierProduct(database, stored.id);
  const supplierVariantsById = getSupplierVariants(database, stored.id, settings.now);
  const storedVariants = listKnownVariants(database, stored.id, settings.now).map((variant) => ({
    ...variant,
    supplierVariant: record
      ? supplierVariantsById.get(variant.id)
      : { values: variant.values, isSoldOut: variant.stock === 0 },
  }));
  const supplierValues = overlayProductValues(record ?? stored.values, product);
  return {
    ...mergeSupplierValues(stored.values, record ?? stored.values, supplierValues),
    supplierValues,
    variants: planSupplierVariants(database, product, storedVariants, settings),
  };
}

function planEditedVariant({ imported, stored }: VariantMatch, settings: PlanSettings): VariantPlan {
  const { editedFields = [] } = imported;
  const values = overlayVariantValues(stored?.values, imported, settings);
  const stock = typeof imported.stock === 'number' ? imported.stock : (stored?.stock ?? 0);
  if (stored === undefined) {
    return { stored, result: values, conflicts: [], stock };
  }
  const result = {
    ...stored.values,
    ...pickFields(values, editedFields.includes('price') ? [...editedFields, 'sale'] : editedFields),
  };
  return { stored, result, conflicts: [], stock: editedFields.includes('stock') ? stock : stored.stock };
}

/** Our own export changes only its edited cells, so an old one restores neither sold stock nor an earlier price. */
function planEditedProduct(
  database: Database,
  product: ImportedProduct,
  stored: ProductPlan['stored'],
  settings: PlanSettings,
): Plan {
  const matches = matchVariants(product.variants, listKnownVariants(database, stored?.id, settings.now));
  return {
    result: stored
      ? { ...stored.values, ...pickFields(product.values, product.editedFields ?? []) }
      : overlayProductValues(createEmptyProductValues(settings.options.categoryId), product),
    conflicts: [],
    variants: matches.map((match) => planEditedVariant(match, settings)),
  };
}

export function planProduct(
  database: Database,
  product: ImportedProduct,
  settings: PlanSettings,
): ProductPlan {
  const storedProduct =
    settings.storeId === undefined
      ? undefined
      : findStoredProductByHandle(database, settings.storeId, product.handle);
  const stored = storedProduct && {
    id: storedProduct.id,
    values: readProductValues(database, storedProduct),
  };
  const plan = (product.editedFields ? planEditedProduct : planSupplierProduct)(
    database,
    product,
    stored,
    settings,
  );
  if (stored === undefined) {
    return { ...plan, stored, outcome: product.variants.length > 0 ? 'created' : 'skipped' };
  }
  const isChanged = plan.variants.some(isVariantChanged) || !isDeepStrictEqual(plan.result, stored.values);
  return { ...plan, stored, outcome: isChanged ? 'updated' : 'unchanged' };
}
