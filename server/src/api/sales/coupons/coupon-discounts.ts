import { convertUsdToCents } from '#money.js';
import type { LineItem } from '../cart/cart.js';
import {
  calculateDeliveryCents,
  calculateLineCents,
  calculateSubtotalCents,
  type DeliveryPricing,
} from '../totals/order-totals.js';
import { calculatePercentCents, prorateCents } from '../totals/prorate.js';
import type { CouponTerms } from './coupons.schema.js';

export function listCoveredLines({ storeId }: CouponTerms, lines: LineItem[]): LineItem[] {
  return lines.filter((line) => storeId === null || line.storeId === storeId);
}

function calculateDiscountCents({ kind, value }: CouponTerms, subtotalCents: number): number {
  return kind === 'percent'
    ? calculatePercentCents(subtotalCents, value ?? 0)
    : Math.min(subtotalCents, convertUsdToCents(value ?? 0));
}

/** The discount is rounded once, and then divided over the covered lines by price. Returns it by variant id. */
export function divideDiscount(coupon: CouponTerms, lines: LineItem[]): Map<string, number> {
  const coveredLines = listCoveredLines(coupon, lines);
  const discountCents = calculateDiscountCents(coupon, calculateSubtotalCents(coveredLines));
  const shares = prorateCents(discountCents, coveredLines.map(calculateLineCents));
  return new Map(coveredLines.map(({ variantId }, index) => [variantId, shares[index] ?? 0]));
}

/** With free delivery from one store, the other stores' lines pay as if they travelled alone. */
export function calculateChargedDeliveryCents(
  coupon: CouponTerms | undefined,
  lines: LineItem[],
  pricing: DeliveryPricing,
): number {
  const freeLines = coupon?.kind === 'free_delivery' ? listCoveredLines(coupon, lines) : [];
  const chargedLines = lines.filter((line) => !freeLines.includes(line));
  return freeLines.length > 0 && chargedLines.length === 0
    ? 0
    : calculateDeliveryCents(chargedLines, pricing);
}
