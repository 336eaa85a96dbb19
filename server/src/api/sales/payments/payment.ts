import { calculateCashAmount, convertUsdToCents } from '#money.js';

export const PAYMENT_METHODS = ['cash', 'whish', 'omt'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Dollars and pounds, counted apart and never converted. */
export interface Money {
  cents: number;
  lbp: number;
}

export interface Payment extends Money {
  /**
   * collection: shopper to courier. handover: courier to shop. courier_fee: kept by the courier.
   * refund: shop to shopper. payout: shop to seller.
   */
  kind: 'collection' | 'handover' | 'courier_fee' | 'refund' | 'payout';
  method: PaymentMethod;
  /** The amount that the money pays, which exceeds it when pounds were rounded down. null for a handover. */
  valueCents: number | null;
  reference: string;
  createdAt: string;
}

/** Cash is whole dollars plus pounds, as at the door. A transfer is exact. */
export function calculatePaidMoney(
  valueCents: number,
  method: PaymentMethod,
  lbpPerUsd: number | null,
): Money {
  const { usd, lbp } = calculateCashAmount(valueCents, method === 'cash' ? lbpPerUsd : null);
  return { cents: convertUsdToCents(usd), lbp };
}
