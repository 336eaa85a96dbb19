import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import type { VariantChange } from '../product-writer/variant-fields.js';
import { normalizeSizeLabel } from '../products/size-labels.js';
import { listStoredVariants, type Measurements } from '../products/variants.repository.js';
import type { SizeLabelRow } from './size-guides.schema.js';

/** Returns the changes that make rows the product's size chart. A variant without a row loses its measurements. */
export function planSizeChart(
  database: Database,
  productId: string,
  rows: (Measurements & { variantId: string })[],
): VariantChange[] {
  const variantIds = new Set(listStoredVariants(database, productId).map(({ id }) => id));
  const unknownIndex = rows.findIndex(({ variantId }) => !variantIds.has(variantId));
  if (unknownIndex !== -1) {
    throw createValidationError(
      `sizeChart.${unknownIndex}.variantId`,
      `must be a variant of product ${productId}`,
    );
  }
  const rowsByVariantId = new Map(rows.map((row) => [row.variantId, row]));
  return [...variantIds].map((id) => ({ id, measurements: rowsByVariantId.get(id) ?? {} }));
}

/** Returns a change for each variant whose size has a row. */
export function planSizeLabelRows(
  database: Database,
  productId: string,
  rows: SizeLabelRow[],
): VariantChange[] {
  const rowsBySize = new Map(rows.map((row) => [normalizeSizeLabel(row.size), row]));
  return listStoredVariants(database, productId).flatMap(({ id, fields }) => {
    const measurements = rowsBySize.get(normalizeSizeLabel(fields.options.size ?? ''));
    return measurements === undefined ? [] : { id, measurements };
  });
}
