import { MAX_LABEL_LENGTH, MAX_VARIANT_COUNT } from '#api/catalog/products/product-limits.js';
import { assertWithinLimit, MAX_OPTION_COUNT, MAX_PRODUCT_ROW_COUNT } from '../import-limits.js';
import { type SheetRow, SkippedRowError } from '../sheets/sheet-row.js';
import type { SkippedRows } from './skipped-rows.js';
import type { NamedValue, SourceVariant } from './source-product.js';

export interface OptionValues {
  name: string;
  values: string[];
}

/** An option without values is left out. */
export function combineOptions(options: OptionValues[]): NamedValue[][] {
  let combinations: NamedValue[][] = [[]];
  const filledOptions = options.filter(({ values }) => values.length > 0);
  if (filledOptions.reduce((count, { values }) => count * values.length, 1) > MAX_VARIANT_COUNT) {
    throw new SkippedRowError(`Stands for more than ${MAX_VARIANT_COUNT} variants`);
  }
  if (filledOptions.length > MAX_OPTION_COUNT) {
    throw new SkippedRowError(`Has more than ${MAX_OPTION_COUNT} options`);
  }
  for (const { name, values } of filledOptions) {
    if ([name, ...values].some((label) => label.length > MAX_LABEL_LENGTH)) {
      throw new SkippedRowError(`Has an option longer than ${MAX_LABEL_LENGTH} characters`);
    }
    combinations = combinations.flatMap((combination) =>
      values.map((value): NamedValue[] => [...combination, [name, value]]),
    );
  }
  return combinations;
}

/** Reads the variants of one product's rows, each of which may stand for many. */
export function collectVariants(
  rows: SheetRow[],
  skippedRows: SkippedRows,
  readVariants: (row: SheetRow) => SourceVariant[],
): SourceVariant[] {
  const variants: SourceVariant[] = [];
  for (const row of rows) {
    variants.push(...skippedRows.readOrSkip([row], () => readVariants(row)));
    assertWithinLimit(variants.length, MAX_PRODUCT_ROW_COUNT, 'variants for one product', row.rowNumber);
  }
  return variants;
}
