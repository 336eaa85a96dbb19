import { CENTS_PER_USD, MAX_PRICE_USD } from '#money.js';
import { calculateCurrentPrice, removeEndedSale, type SalePeriod } from '../products/price-schedules.js';
import type { StorePricing } from '../stores/store-settings.schema.js';
import type { VariantValues } from './supplier-values.js';

/** In the supplier's currency. */
export interface SupplierPrice {
  amount: number;
  /** 0 if there is none. Absent if the file has no such column. */
  compareAtAmount?: number;
  sale?: SalePeriod & { amount: number };
}

export interface PriceRule {
  priceMultiplier: number;
  priceRounding: StorePricing['priceRounding'];
}

/** The result is within the range of a variant's price. */
function convertAmountToCents(amount: number, { priceMultiplier, priceRounding }: PriceRule): number {
  // toPrecision removes the binary error that would round an exact half cent down.
  const exactCents = Math.round(Number((amount * priceMultiplier * CENTS_PER_USD).toPrecision(14)));
  const cents = Math.min(Math.max(exactCents, 1), MAX_PRICE_USD * CENTS_PER_USD);
  const wholeDollarCents = Math.ceil(cents / CENTS_PER_USD) * CENTS_PER_USD;
  return { none: cents, ninety_nine: wholeDollarCents - 1, whole_dollar: wholeDollarCents }[priceRounding];
}

/** Returns values with the supplier's price under rule. */
export function applySupplierPrice(
  values: VariantValues,
  { amount, compareAtAmount, sale }: SupplierPrice,
  rule: PriceRule,
  now: string,
): VariantValues {
  const priceCents = convertAmountToCents(amount, rule);
  const compareAtPriceCents =
    compareAtAmount === undefined
      ? (values.price.compareAtPriceCents ?? 0)
      : convertAmountToCents(compareAtAmount, rule);
  const openSale = removeEndedSale(sale ?? null, now);
  return {
    ...values,
    price: { priceCents, compareAtPriceCents: compareAtPriceCents > priceCents ? compareAtPriceCents : null },
    sale: openSale && {
      priceCents: convertAmountToCents(openSale.amount, rule),
      startsAt: openSale.startsAt,
      endsAt: openSale.endsAt,
    },
  };
}

/** What the supplier charges at now, sale included, in US cents. */
export function calculateCostCents(
  { amount, sale }: SupplierPrice,
  costMultiplier: number,
  now: string,
): number {
  const rule: PriceRule = { priceMultiplier: costMultiplier, priceRounding: 'none' };
  const schedule = {
    priceCents: convertAmountToCents(amount, rule),
    compareAtPriceCents: null,
    sale: sale === undefined ? null : { ...sale, priceCents: convertAmountToCents(sale.amount, rule) },
    discount: null,
  };
  return calculateCurrentPrice(schedule, now).priceCents;
}
