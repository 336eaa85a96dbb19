import { isDeepStrictEqual } from 'node:util';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, createValidationError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { adjustStock, setSupplierStock, type StockMovement } from '../inventory/stock.repository.js';
import { MAX_VARIANT_COUNT } from '../products/product-limits.js';
import {
  getOptionsKey,
  insertVariant,
  listStoredVariants,
  type Measurements,
  releaseOptionsKey,
  type StoredVariant,
  updateVariant,
  updateVariantMeasurements,
  type VariantFields,
} from '../products/variants.repository.js';
import { hasMeasurement, planSharedMeasurements } from './shared-measurements.js';
import { createDefaultVariantFields, mergeVariantFields, type VariantChange } from './variant-fields.js';

interface VariantWrite {
  stored: StoredVariant | undefined;
  fields: VariantFields;
  active: boolean;
  stockChange: number;
  measurements: Measurements | undefined;
}

/** Refuses a stale expectedStock, which would restore the units sold since it was read. */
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

function planVariantWrite(
  stored: StoredVariant | undefined,
  change: VariantChange,
  fieldPath: string,
): VariantWrite {
  const priceCents = change.priceCents ?? stored?.fields.priceCents;
  if (priceCents === undefined) {
    throw createValidationError(`${fieldPath}.priceUsd`, 'is required for a new variant');
  }
  return {
    stored,
    fields: mergeVariantFields(stored?.fields ?? createDefaultVariantFields(priceCents), change),
    active: change.active ?? stored?.active ?? true,
    stockChange: calculateStockChange(stored, change, fieldPath),
    measurements: change.measurements,
  };
}

/** Validates the product's variants as they will be after writes, so that two of them can exchange options. */
function assertValidResult(storedVariants: StoredVariant[], writes: VariantWrite[]): void {
  const changedVariants = writes.flatMap(({ stored }) => stored ?? []);
  const changedVariantSet = new Set(changedVariants);
  if (changedVariantSet.size < changedVariants.length) {
    throw createValidationError('variants', 'must name each variant once');
  }

  const unchangedVariants = storedVariants.filter((variant) => !changedVariantSet.has(variant));
  const optionsKeys = new Set(unchangedVariants.map(({ fields }) => getOptionsKey(fields.options)));
  for (const [index, { fields }] of writes.entries()) {
    const optionsKey = getOptionsKey(fields.options);
    if (optionsKeys.has(optionsKey)) {
      throw createValidationError(`variants.${index}.options`, "must differ from every other variant's");
    }
    optionsKeys.add(optionsKey);
  }

  if ([...unchangedVariants, ...writes].filter(({ active }) => active).length > MAX_VARIANT_COUNT) {
    throw createValidationError('variants', `must leave at most ${MAX_VARIANT_COUNT} variants active`);
  }
}

function shareMeasurements(
  database: Database,
  productId: string,
  earlierVariants: StoredVariant[],
  measuredIds: Set<string>,
): void {
  if (measuredIds.size > 0 || earlierVariants.some(hasMeasurement)) {
    const variants = listStoredVariants(database, productId);
    for (const { id, measurements } of planSharedMeasurements(earlierVariants, variants, measuredIds)) {
      updateVariantMeasurements(database, id, measurements);
    }
  }
}

/** The only writer of a variant's fields. A variant that changes does not name stays as it is. */
export function writeVariants(
  { database, clock }: StorageContext,
  productId: string,
  changes: VariantChange[],
  stockReason: StockMovement['reason'],
): void {
  database.assertInTransaction();
  const storedVariants = listStoredVariants(database, productId);
  const variantsById = new Map(storedVariants.map((variant) => [variant.id, variant]));
  const writes = changes.map((change, index) => {
    const stored =
      change.id === undefined
        ? undefined
        : requireFound(variantsById.get(change.id), `variant ${change.id} of product ${productId}`);
    return planVariantWrite(stored, change, `variants.${index}`);
  });
  assertValidResult(storedVariants, writes);

  for (const { stored, fields } of writes) {
    if (stored !== undefined && !isDeepStrictEqual(stored.fields.options, fields.options)) {
      releaseOptionsKey(database, stored.id);
    }
  }
  const createdAt = getTimestamp(clock);
  const measuredIds = new Set<string>();
  for (const { stored, fields, active, stockChange, measurements } of writes) {
    const variantId = stored?.id ?? insertVariant(database, productId, { fields, active }, createdAt);
    if (stored !== undefined) {
      updateVariant(database, variantId, { fields, active }, createdAt);
    }
    if (stockChange !== 0 && stockReason !== 'import') {
      setSupplierStock(database, variantId, null);
    }
    if (measurements !== undefined) {
      updateVariantMeasurements(database, variantId, measurements);
      measuredIds.add(variantId);
    }
    adjustStock(database, {
      variantId,
      quantityChange: stockChange,
      reason: stockReason,
      orderId: null,
      createdAt,
    });
  }
  shareMeasurements(database, productId, storedVariants, measuredIds);
}
