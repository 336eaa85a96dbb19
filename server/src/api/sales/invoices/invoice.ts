import type { Settings } from '#api/accounts/settings/settings.schema.js';
import type { LineItem } from '../cart/cart.js';
import type { OrderTotals } from '../totals/order-totals.js';

export type InvoiceLine = Pick<
  LineItem,
  'title' | 'storeName' | 'options' | 'sku' | 'quantity' | 'unitPriceCents'
>;

export type BusinessDetails = Pick<
  Settings,
  'businessName' | 'businessAddress' | 'businessPhone' | 'businessRegistrationNumber'
>;

/** A snapshot that never changes. The recipient is not part of it: it follows the order's corrections and erasure. */
export interface Invoice extends OrderTotals, BusinessDetails {
  number: string;
  orderId: string;
  issuedAt: string;
  lbpPerUsd: number | null;
  lines: InvoiceLine[];
}
