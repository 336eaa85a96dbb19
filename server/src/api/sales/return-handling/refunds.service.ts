import { getTimestamp } from '#clock.js';
import { ApiError, createValidationError } from '#http/api-error.js';
import { convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { insertCreditNote } from '../invoices/invoices.repository.js';
import { joinReturnLines } from '../orders/order-returns.js';
import type { Order } from '../orders/order.js';
import { getOrder } from '../orders/orders.service.js';
import { calculatePaidMoney, type PaymentMethod } from '../payments/payment.js';
import { insertPayment, reversePayment } from '../payments/payments.repository.js';
import { getReturn } from '../return-events/return-events.service.js';
import { markLinesRefunded, updateReturnAmounts } from '../returns/return-writes.repository.js';
import type { OrderReturn } from '../returns/return.js';
import { addRefundEntries } from '../sales-entries/sales-entries.service.js';
import { calculateOrderTotals } from '../totals/order-totals.js';
import type { RefundCorrection, ReturnUpdate } from './returns.schema.js';

interface RefundPayment {
  returnId: string;
  valueCents: number;
  method: PaymentMethod;
  reference: string;
}

function recordRefundPayment(
  { database, clock }: StorageContext,
  paidOrder: Order,
  payment: RefundPayment,
): void {
  const money = calculatePaidMoney(payment.valueCents, payment.method, paidOrder.lbpPerUsd);
  insertPayment(
    database,
    { ...payment, ...money, kind: 'refund', createdAt: getTimestamp(clock) },
    { orderId: paidOrder.id, returnId: payment.returnId },
  );
}

/** Records the payment of what the return owes, with its credit note. */
export function payRefund(
  context: StorageContext,
  order: Order,
  orderReturn: OrderReturn,
  update: ReturnUpdate,
): void {
  const { database, clock } = context;
  const { id: returnId, owedCents, deliveryCents } = orderReturn;
  const { refundMethod: method, reference, expectedOwedUsd } = update;
  if (expectedOwedUsd !== undefined && convertUsdToCents(expectedOwedUsd) !== owedCents) {
    throw new ApiError(
      'return_changed',
      `return ${returnId} owes ${owedCents} cents, expected ${expectedOwedUsd} USD`,
    );
  }
  if (owedCents === 0) {
    return;
  }
  if (method === undefined) {
    throw createValidationError('refundMethod', 'is required when a refund is owed');
  }
  const paidOrder = getOrder(database, orderReturn.paidOrderId);
  const lines = joinReturnLines(order, orderReturn.lines).filter(
    (line) => line.exchange === null && line.creditNoteId === null,
  );
  const refund = { ...calculateOrderTotals(lines, deliveryCents), lines, issuedAt: getTimestamp(clock) };

  const creditNoteId = insertCreditNote(database, paidOrder.id, { ...refund, cause: 'return' });
  markLinesRefunded(database, returnId, creditNoteId);
  updateReturnAmounts(database, { ...orderReturn, owedCents: 0 });
  recordRefundPayment(context, paidOrder, { returnId, valueCents: refund.totalCents, method, reference });
  addRefundEntries(database, paidOrder, { ...refund, creditNoteId });
}

/** Reverses a refund's payment, and records it again with another method or reference. */
export function correctRefund(
  context: StorageContext,
  returnId: string,
  correction: RefundCorrection,
): OrderReturn {
  const { database, clock } = context;
  const { paymentId, refundMethod: method, reference } = correction;
  return database.runTransaction(() => {
    const { payments, paidOrderId } = getReturn(database, returnId);
    const valueCents = payments.find(({ id }) => id === paymentId)?.valueCents;
    if (!valueCents) {
      throw new ApiError(
        'return_changed',
        `payment ${paymentId} is not a current payment of return ${returnId}`,
      );
    }
    reversePayment(database, paymentId, getTimestamp(clock));
    recordRefundPayment(context, getOrder(database, paidOrderId), {
      returnId,
      valueCents,
      method,
      reference,
    });
    return getReturn(database, returnId);
  });
}
