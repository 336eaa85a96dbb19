import { pickVariantSummary } from '#api/catalog/products/variant-summary.js';
import type { Database } from '#database/database.js';
import { calculateCashAmount, convertCentsToUsd } from '#money.js';
import { mapCreditNote } from '../invoices/invoices.mapper.js';
import { listCreditNotes } from '../invoices/invoices.repository.js';
import { joinReturnLines } from '../orders/order-returns.js';
import type { Order } from '../orders/order.js';
import { getOrder } from '../orders/orders.service.js';
import { mapMoney } from '../payments/payments.mapper.js';
import { RETURN_STEP_REASON_TEXTS, RETURN_TRANSITIONS } from '../returns/return-terms.js';
import {
  calculatePaidCents,
  calculateRefundCents,
  formatReturnNumber,
  isReturnInEffect,
  type OrderReturn,
} from '../returns/return.js';
import { canCancelReturn } from './return-status.service.js';
import type { OperatorReturnResponse, RefundPreview, ReturnResponse } from './returns.schema.js';

export function mapRefund(refund: Pick<OrderReturn, 'lines' | 'deliveryCents'>): RefundPreview {
  return {
    refundUsd: convertCentsToUsd(calculateRefundCents(refund)),
    deliveryRefundUsd: convertCentsToUsd(refund.deliveryCents),
  };
}

function mapReturnOfOrder(database: Database, orderReturn: OrderReturn, order: Order): ReturnResponse {
  const { id, paidOrderId, lines } = orderReturn;
  return {
    id,
    number: formatReturnNumber(id),
    orderId: order.id,
    orderNumber: order.number,
    status: orderReturn.status,
    reason: orderReturn.reason,
    note: orderReturn.note,
    photos: orderReturn.photos,
    lines: joinReturnLines(order, lines).map((line) => ({
      lineId: line.lineId,
      ...pickVariantSummary(line),
      quantity: line.quantity,
      paidUsd: convertCentsToUsd(calculatePaidCents([line])),
      exchange: line.exchange,
    })),
    ...mapRefund(orderReturn),
    exchangeOrder: order.linkedOrders.find((linkedOrder) => linkedOrder.id === orderReturn.exchangeOrderId),
    timeline: orderReturn.events.map(({ reasonCode, ...step }) => ({
      ...step,
      reason: reasonCode && RETURN_STEP_REASON_TEXTS[reasonCode],
    })),
    payments: orderReturn.payments.map((payment) => ({
      id: payment.id,
      method: payment.method,
      amount: mapMoney(payment),
      reference: payment.reference,
      paidAt: payment.createdAt,
    })),
    creditNotes: listCreditNotes(database, paidOrderId)
      .filter((creditNote) => lines.some(({ creditNoteId }) => creditNoteId === creditNote.id))
      .map((creditNote) => mapCreditNote(paidOrderId, creditNote)),
    canCancel: canCancelReturn(database, orderReturn),
    createdAt: orderReturn.createdAt,
  };
}

export function mapReturn(database: Database, orderReturn: OrderReturn): ReturnResponse {
  return mapReturnOfOrder(database, orderReturn, getOrder(database, orderReturn.orderId));
}

export function mapOperatorReturn(database: Database, orderReturn: OrderReturn): OperatorReturnResponse {
  const order = getOrder(database, orderReturn.orderId);
  const owedCents = isReturnInEffect(orderReturn) ? orderReturn.owedCents : 0;
  return {
    ...mapReturnOfOrder(database, orderReturn, order),
    userId: order.userId,
    addressSnapshot: order.address,
    nextStatuses: RETURN_TRANSITIONS[orderReturn.status].operator,
    isRestocked: orderReturn.isRestocked,
    owedUsd: convertCentsToUsd(owedCents),
    owedCash: calculateCashAmount(owedCents, order.lbpPerUsd),
  };
}
