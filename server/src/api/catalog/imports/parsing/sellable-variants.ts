import { MAX_VARIANT_COUNT } from '#api/catalog/products/product-limits.js';
import { normalizeOptions } from '#api/catalog/products/variant-options.js';
import { getOptionsKey } from '#api/catalog/products/variants.repository.js';
import type { SupplierPrice } from '#api/catalog/supplier-values/supplier-prices.js';
import { convertUsdToCents, formatUsd, MAX_PRICE_USD } from '#money.js';
import type { SkippedRows } from '../formats/skipped-rows.js';
import type { SourceVariant } from '../formats/source-product.js';
import type { ImportedVariant } from '../imported-product.js';
import { SkippedRowError } from '../sheets/sheet-row.js';

function assertSellablePrice({ amount, compareAtAmount = 0 }: SupplierPrice, priceMultiplier: number): void {
  if (convertUsdToCents(amount * priceMultiplier) <= 0) {
    throw new SkippedRowError('Unpriced or free');
  }
  if (Math.max(amount, compareAtAmount) * priceMultiplier > MAX_PRICE_USD) {
    throw new SkippedRowError(`Price is above ${formatUsd(MAX_PRICE_USD)}`);
  }
}

/** Skips the rows of one product's variants that cannot be sold. */
export function listSellableVariants(
  sourceVariants: SourceVariant[],
  priceMultiplier: number,
  skippedRows: SkippedRows,
): ImportedVariant[] {
  const optionsKeys = new Set<string>();
  return sourceVariants.flatMap(({ rowNumber, options, ...fields }) =>
    skippedRows.readOrSkip([{ rowNumber }], () => {
      assertSellablePrice(fields.price, priceMultiplier);
      const variant = { ...fields, options: normalizeOptions(options) };
      const optionsKey = getOptionsKey(variant.options);
      if (optionsKeys.has(optionsKey)) {
        throw new SkippedRowError('Same options as another variant of the product');
      }
      if (optionsKeys.size === MAX_VARIANT_COUNT) {
        throw new SkippedRowError(`The product already has ${MAX_VARIANT_COUNT} variants`);
      }
      optionsKeys.add(optionsKey);
      return [variant];
    }),
  );
}
