import type { Settings } from '#api/accounts/settings/settings.schema.js';
import type { LineItem } from '../cart/cart.js';
import type { OrderTotals } from '../totals/order-totals.js';

export type InvoiceLine = Pick<
  LineItem,
  'title' | 'storeName' | 'options' | 'sku' | 'quantity' | 'unitPriceCents'
>;

export type BusinessDetails = Pick<
  Settings,
  | 'businessName'
  | 'businessAddress'
  | 'businessPhone'
  | 'businessRegistrationNumber'
  | 'vatRatePercent'
  | 'vatNumber'
>;

/** A snapshot that never changes. The recipient is not part of it: it follows the order's corrections and erasure. */
export interface BillingDocument extends OrderTotals {
  number: string;
  issuedAt: string;
  lines: InvoiceLine[];
}

export interface Invoice extends BillingDocument, BusinessDetails {
  lbpPerUsd: number | null;
}

/** A reduction of its order's invoice, whose business details it shares. Its amounts are positive. */
export interface CreditNote extends BillingDocument {
  id: string;
  cause: 'cancellation' | 'split' | 'return';
}

export function formatInvoiceNumber(sequence: number): string {
  return `INV-${String(sequence).padStart(6, '0')}`;
}

export function formatCreditNoteNumber(sequence: number): string {
  return `CN-${String(sequence).padStart(6, '0')}`;
}

export function pickInvoiceLine(line: InvoiceLine): InvoiceLine {
  const { title, storeName, options, sku, quantity, unitPriceCents } = line;
  return { title, storeName, options, sku, quantity, unitPriceCents };
}
