import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import { listProductImages } from '../product-images/product-images.repository.js';
import { findStoredProductByHandle } from '../product-writer/stored-products.repository.js';
import type { ProductFields } from '../products/products.repository.js';
import {
  getOptionsKey,
  listStoredVariants,
  type StoredVariant,
  type VariantFields,
} from '../products/variants.repository.js';
import { findStoreIdByName } from '../stores/stores.repository.js';
import type { ImportChanges, ImportOptions } from './catalog-import.schema.js';
import type { ImportedProduct } from './imported-product.js';
import { mergeProductFields, mergeVariantFields } from './merge-fields.js';

export const NO_CHANGES: ImportChanges = {
  createdProductCount: 0,
  updatedProductCount: 0,
  unchangedProductCount: 0,
  deactivatedVariantCount: 0,
};

interface VariantWrite {
  /** undefined for a new variant. */
  variantId: string | undefined;
  fields: VariantFields;
  stockChange: number;
}

/** The writes that make the stored product match the file. A dry run counts them; an import performs them. */
export interface ProductPlan {
  outcome: 'created' | 'updated' | 'unchanged' | 'skipped';
  productId: string | undefined;
  fields: ProductFields;
  variantWrites: VariantWrite[];
  deactivatedVariants: StoredVariant[];
  hasImageChanges: boolean;
}

function planVariants(
  storedVariants: StoredVariant[],
  product: ImportedProduct,
  defaultStock: number,
): Pick<ProductPlan, 'variantWrites' | 'deactivatedVariants'> {
  const unmatchedVariants = new Map(
    storedVariants.map((stored) => [getOptionsKey(stored.fields.options), stored]),
  );
  const variantWrites: VariantWrite[] = [];
  for (const variant of product.variants) {
    const optionsKey = getOptionsKey(variant.options);
    const stored = unmatchedVariants.get(optionsKey);
    unmatchedVariants.delete(optionsKey);
    const fields = mergeVariantFields(stored?.fields, variant);
    const stockChange = (variant.stock ?? stored?.stock ?? defaultStock) - (stored?.stock ?? 0);
    if (!stored?.active || stockChange !== 0 || !isDeepStrictEqual(fields, stored.fields)) {
      variantWrites.push({ variantId: stored?.id, fields, stockChange });
    }
  }
  return {
    variantWrites,
    deactivatedVariants: [...unmatchedVariants.values()].filter(({ active }) => active),
  };
}

function haveImagesChanged(
  database: Database,
  productId: string,
  { imageSources }: ImportedProduct,
): boolean {
  const storedSources = listProductImages(database, productId).flatMap(({ sourceUrl }) => sourceUrl ?? []);
  return imageSources.length > 0 && !isDeepStrictEqual(new Set(storedSources), new Set(imageSources));
}

export function planProduct(
  database: Database,
  storeId: string | undefined,
  product: ImportedProduct,
  options: ImportOptions,
): ProductPlan {
  const stored =
    storeId === undefined ? undefined : findStoredProductByHandle(database, storeId, product.handle);
  const plan = {
    productId: stored?.id,
    fields: mergeProductFields(stored?.fields, product, options.categoryId),
    ...planVariants(stored ? listStoredVariants(database, stored.id) : [], product, options.defaultStock),
    hasImageChanges: stored === undefined || haveImagesChanged(database, stored.id, product),
  };
  if (stored === undefined) {
    return { ...plan, outcome: product.variants.length > 0 ? 'created' : 'skipped' };
  }
  const hasChanges =
    plan.variantWrites.length > 0 ||
    plan.deactivatedVariants.length > 0 ||
    plan.hasImageChanges ||
    !isDeepStrictEqual(plan.fields, stored.fields);
  return { ...plan, outcome: hasChanges ? 'updated' : 'unchanged' };
}

export function addPlanToChanges(
  changes: ImportChanges,
  { outcome, deactivatedVariants }: ProductPlan,
): ImportChanges {
  return {
    createdProductCount: changes.createdProductCount + Number(outcome === 'created'),
    updatedProductCount: changes.updatedProductCount + Number(outcome === 'updated'),
    unchangedProductCount: changes.unchangedProductCount + Number(outcome === 'unchanged'),
    deactivatedVariantCount: changes.deactivatedVariantCount + deactivatedVariants.length,
  };
}

/** Returns what importing products would change, and writes nothing. */
export function forecastChanges(
  database: Database,
  products: ImportedProduct[],
  options: ImportOptions,
): ImportChanges {
  const storeId = findStoreIdByName(database, options.storeName);
  return products.reduce(
    (changes, product) => addPlanToChanges(changes, planProduct(database, storeId, product, options)),
    NO_CHANGES,
  );
}
