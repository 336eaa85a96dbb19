import { getTimestamp } from '#clock.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import type { VariantChange } from '../operator-products/product-input.schema.js';
import { MAX_VARIANT_COUNT } from '../products/product-limits.js';
import { adjustStock } from '../inventory/stock.repository.js';
import { normalizeOptions } from '../products/variant-options.js';
import {
  findVariantIdByOptions,
  insertVariant,
  listStoredVariants,
  type StoredVariant,
  updateVariant,
  type VariantFields,
} from '../products/variants.repository.js';

function applyChange(
  stored: VariantFields | undefined,
  change: VariantChange,
  fieldPath: string,
): VariantFields {
  const { options, priceUsd, compareAtPriceUsd, weightGrams } = change;
  const priceCents = priceUsd === undefined ? stored?.priceCents : convertUsdToCents(priceUsd);
  if (priceCents === undefined) {
    throw createValidationError(`${fieldPath}.priceUsd`, 'is required for a new variant');
  }
  const compareAtPriceCents =
    compareAtPriceUsd === undefined
      ? (stored?.compareAtPriceCents ?? 0)
      : convertUsdToCents(compareAtPriceUsd ?? 0);
  return {
    options: options === undefined ? (stored?.options ?? {}) : normalizeOptions(Object.entries(options)),
    priceCents,
    compareAtPriceCents: compareAtPriceCents > priceCents ? compareAtPriceCents : null,
    sku: change.sku ?? stored?.sku ?? '',
    weightGrams: weightGrams === undefined ? (stored?.weightGrams ?? null) : weightGrams,
  };
}

/** Refuses a stock that was typed before a sale, which would put the sold units back on offer. */
function calculateStockChange(
  stored: StoredVariant | undefined,
  { stock, expectedStock }: VariantChange,
  fieldPath: string,
): number {
  if (stock === undefined || stored === undefined) {
    return stock ?? 0;
  }
  if (expectedStock === undefined) {
    throw createValidationError(`${fieldPath}.expectedStock`, 'is required with stock');
  }
  if (expectedStock !== stored.stock) {
    throw new ApiError(
      'stock_changed',
      `variant ${stored.id} has stock ${stored.stock}, expected ${expectedStock}`,
    );
  }
  return stock - stored.stock;
}

/** Call it inside a transaction. A variant that changes does not name stays as it is. */
export function writeVariantChanges(
  { database, clock }: StorageContext,
  productId: string,
  changes: VariantChange[],
): void {
  const variantsById = new Map(
    listStoredVariants(database, productId).map((variant) => [variant.id, variant]),
  );
  const changedIds = changes.flatMap(({ id }) => id ?? []);
  if (new Set(changedIds).size < changedIds.length) {
    throw createValidationError('variants', 'must name each variant once');
  }
  for (const [index, change] of changes.entries()) {
    const fieldPath = `variants.${index}`;
    const stored =
      change.id === undefined
        ? undefined
        : requireFound(variantsById.get(change.id), `variant ${change.id} of product ${productId}`);
    const fields = applyChange(stored?.fields, change, fieldPath);
    const sameOptionsId = findVariantIdByOptions(database, productId, fields.options);
    if (sameOptionsId !== undefined && sameOptionsId !== change.id) {
      throw createValidationError(`${fieldPath}.options`, "must differ from every other variant's");
    }
    const variantId = stored?.id ?? insertVariant(database, productId, fields);
    updateVariant(database, variantId, fields, change.active ?? stored?.active ?? true);
    adjustStock(database, {
      variantId,
      quantityChange: calculateStockChange(stored, change, fieldPath),
      reason: 'operator',
      orderId: null,
      createdAt: getTimestamp(clock),
    });
  }
  if (listStoredVariants(database, productId).filter(({ active }) => active).length > MAX_VARIANT_COUNT) {
    throw createValidationError('variants', `must leave at most ${MAX_VARIANT_COUNT} variants active`);
  }
}
