import type { VariantOptions } from '#api/catalog/products/products.schema.js';
import type { StoredPayment } from '../payments/payments.repository.js';
import type { ReturnReason, ReturnStatus, ReturnStepReasonCode } from './return-terms.js';

const RETURN_NUMBER_OFFSET = 1000;

export interface ReturnLine {
  lineId: string;
  quantity: number;
  unitPriceCents: number;
  /** The units' share of the discount that the shopper got when paying for them. */
  discountCents: number;
  /** The variant that replaces the units. null if they are refunded. */
  exchange: { variantId: string; options: VariantOptions } | null;
  /** null until the units are refunded. */
  creditNoteId: string | null;
}

export interface ReturnEvent {
  status: ReturnStatus;
  reasonCode: ReturnStepReasonCode | null;
  note: string | null;
  at: string;
}

export interface OrderReturn {
  id: string;
  orderId: string;
  /** The order whose invoice a refund reduces. It differs from orderId if that order is an exchange. */
  paidOrderId: string;
  status: ReturnStatus;
  reason: ReturnReason;
  note: string;
  photos: string[];
  lines: ReturnLine[];
  /** The delivery charge that this return refunds. */
  deliveryCents: number;
  /** The part of the refund that is not paid yet. */
  owedCents: number;
  isRestocked: boolean;
  exchangeOrderId: string | null;
  events: ReturnEvent[];
  payments: StoredPayment[];
  createdAt: string;
}

export function formatReturnNumber(returnId: string): string {
  return `R-${RETURN_NUMBER_OFFSET + Number(returnId)}`;
}

/** A rejected or cancelled return gives its units back, so they can be returned again. */
export function isReturnInEffect({ status }: Pick<OrderReturn, 'status'>): boolean {
  return status !== 'rejected' && status !== 'cancelled';
}

export function calculatePaidCents(
  lines: Pick<ReturnLine, 'quantity' | 'unitPriceCents' | 'discountCents'>[],
): number {
  return lines.reduce((sum, line) => sum + line.quantity * line.unitPriceCents - line.discountCents, 0);
}

export function calculateRefundCents({
  lines,
  deliveryCents,
}: Pick<OrderReturn, 'lines' | 'deliveryCents'>): number {
  return calculatePaidCents(lines.filter(({ exchange }) => exchange === null)) + deliveryCents;
}
