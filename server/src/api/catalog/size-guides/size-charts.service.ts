import type { Database } from '#database/database.js';
import { createValidationError } from '#http/api-error.js';
import { convertToLatinDigits } from '#numbers.js';
import {
  listStoredVariants,
  type Measurements,
  updateVariantMeasurements,
} from '../products/variants.repository.js';

/** A variant without a row loses its measurements. */
export function replaceSizeChart(
  database: Database,
  productId: string,
  rows: (Measurements & { variantId: string })[],
): void {
  const variantIds = new Set(listStoredVariants(database, productId).map(({ id }) => id));
  const unknownIndex = rows.findIndex(({ variantId }) => !variantIds.has(variantId));
  if (unknownIndex !== -1) {
    throw createValidationError(
      `sizeChart.${unknownIndex}.variantId`,
      `must be a variant of product ${productId}`,
    );
  }
  const rowsByVariantId = new Map(rows.map((row) => [row.variantId, row]));
  for (const variantId of variantIds) {
    updateVariantMeasurements(database, variantId, rowsByVariantId.get(variantId) ?? {});
  }
}

/** Stores spell one size in several ways: `2XL`, `XXL` and `XX-Large` are equal, and so are `M` and `Medium`. */
function normalizeSizeLabel(label: string): string {
  return convertToLatinDigits(label)
    .toLowerCase()
    .replace(/\s|(?<=[a-z])-/g, '')
    .replaceAll('extra', 'x')
    .replace(/small|medium|large/, (word) => word.charAt(0))
    .replace(/^(\d)x(?=[sl]$)/, (_match, count: string) => 'x'.repeat(Number(count)));
}

/** Gives each variant the row of its size; other sizes stay. Returns false if no variant has one of the sizes. */
export function applySizeLabelRows(
  database: Database,
  productId: string,
  rows: (Measurements & { size: string })[],
): boolean {
  const rowsBySize = new Map(rows.map((row) => [normalizeSizeLabel(row.size), row]));
  let hasMatch = false;
  for (const { id, fields } of listStoredVariants(database, productId)) {
    const row = rowsBySize.get(normalizeSizeLabel(fields.options.size ?? ''));
    if (row !== undefined) {
      updateVariantMeasurements(database, id, row);
      hasMatch = true;
    }
  }
  return hasMatch;
}
