import { isDeepStrictEqual } from 'node:util';
import type { Database } from '#database/database.js';
import { listProductImages } from '../product-images/product-images.repository.js';
import { findStoredProductByHandle } from '../product-writer/stored-products.repository.js';
import { mergeVariantFields, type VariantChange } from '../product-writer/variant-fields.js';
import type { ProductFields } from '../products/products.repository.js';
import { getOptionsKey, listStoredVariants, type StoredVariant } from '../products/variants.repository.js';
import { findStoreIdByName } from '../stores/stores.repository.js';
import type { ImportChanges, ImportOptions } from './catalog-import.schema.js';
import type { ImportedProduct } from './imported-product.js';
import { mergeProductFields } from './merge-fields.js';

export const NO_CHANGES: ImportChanges = {
  createdProductCount: 0,
  updatedProductCount: 0,
  unchangedProductCount: 0,
  deactivatedVariantCount: 0,
};

/** The writes that make the stored product match the file. A dry run counts them; an import performs them. */
export interface ProductPlan {
  outcome: 'created' | 'updated' | 'unchanged' | 'skipped';
  productId: string | undefined;
  fields: ProductFields;
  variantChanges: VariantChange[];
  hasImageChanges: boolean;
}

/** Matches variants by their options, and deactivates the stored ones that the file lacks. */
function planVariants(
  storedVariants: StoredVariant[],
  product: ImportedProduct,
  defaultStock: number,
): VariantChange[] {
  const unmatchedVariants = new Map(
    storedVariants.map((stored) => [getOptionsKey(stored.fields.options), stored]),
  );
  const changes: VariantChange[] = [];
  for (const variant of product.variants) {
    const optionsKey = getOptionsKey(variant.options);
    const stored = unmatchedVariants.get(optionsKey);
    unmatchedVariants.delete(optionsKey);
    const stock = variant.stock ?? stored?.stock ?? defaultStock;
    if (
      !stored?.active ||
      stock !== stored.stock ||
      !isDeepStrictEqual(mergeVariantFields(stored.fields, variant), stored.fields)
    ) {
      changes.push({ ...variant, id: stored?.id, active: true, stock, expectedStock: stored?.stock });
    }
  }
  const deactivations = [...unmatchedVariants.values()]
    .filter(({ active }) => active)
    .map(({ id }) => ({ id, active: false }));
  return [...changes, ...deactivations];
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
    variantChanges: planVariants(
      stored ? listStoredVariants(database, stored.id) : [],
      product,
      options.defaultStock,
    ),
    hasImageChanges: stored === undefined || haveImagesChanged(database, stored.id, product),
  };
  if (stored === undefined) {
    return { ...plan, outcome: product.variants.length > 0 ? 'created' : 'skipped' };
  }
  const hasChanges =
    plan.variantChanges.length > 0 || plan.hasImageChanges || !isDeepStrictEqual(plan.fields, stored.fields);
  return { ...plan, outcome: hasChanges ? 'updated' : 'unchanged' };
}

export function addPlanToChanges(
  changes: ImportChanges,
  { outcome, variantChanges }: ProductPlan,
): ImportChanges {
  return {
    createdProductCount: changes.createdProductCount + Number(outcome === 'created'),
    updatedProductCount: changes.updatedProductCount + Number(outcome === 'updated'),
    unchangedProductCount: changes.unchangedProductCount + Number(outcome === 'unchanged'),
    deactivatedVariantCount:
      changes.deactivatedVariantCount + variantChanges.filter(({ active }) => !active).length,
  };
}

/** Returns what importing products would change, and writes nothing. */
export function calculateImportChanges(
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
