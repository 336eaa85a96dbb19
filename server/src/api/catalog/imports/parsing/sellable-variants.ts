import { MAX_VARIANT_COUNT } from '#api/catalog/products/product-limits.js';
import { normalizeOptions } from '#api/catalog/products/variant-options.js';
import { getOptionsKey } from '#api/catalog/products/variants.repository.js';
import { CENTS_PER_USD, formatUsd, MAX_PRICE_USD } from '#money.js';
import type { ImportedVariant } from '../imported-product.js';
import { SkippedRowError } from './csv-row.js';
import type { SkippedRows } from './skipped-rows.js';
import type { SourceVariant } from './source-product.js';

function convertPriceToCents(price: number, priceMultiplier: number): number {
  // toPrecision removes the binary error that would round an exact half cent down.
  const cents = Math.round(Number((price * priceMultiplier * CENTS_PER_USD).toPrecision(14)));
  if (cents > MAX_PRICE_USD * CENTS_PER_USD) {
    throw new SkippedRowError(`Price is above ${formatUsd(MAX_PRICE_USD)}`);
  }
  return cents;
}

function convertVariant(variant: SourceVariant, priceMultiplier: number): ImportedVariant {
  const { price, compareAtPrice, stock } = variant;
  const priceCents = convertPriceToCents(price ?? 0, priceMultiplier);
  if (priceCents <= 0) {
    throw new SkippedRowError('Unpriced or free');
  }
  return {
    options: normalizeOptions(variant.options),
    priceCents,
    compareAtPriceCents:
      compareAtPrice === undefined ? undefined : convertPriceToCents(compareAtPrice, priceMultiplier),
    sku: variant.sku || undefined,
    weightGrams: variant.weightGrams,
    stock: stock === undefined ? undefined : Math.max(stock, 0),
  };
}

/** Prices one product's variants in US cents, and skips the rows that cannot be sold. */
export function listSellableVariants(
  sourceVariants: SourceVariant[],
  priceMultiplier: number,
  skippedRows: SkippedRows,
): ImportedVariant[] {
  const optionsKeys = new Set<string>();
  return sourceVariants.flatMap((sourceVariant) =>
    skippedRows.readOrSkip([sourceVariant], () => {
      const variant = convertVariant(sourceVariant, priceMultiplier);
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
