import { pickVariantSummary } from '#api/catalog/products/variant-summary.js';
import { type Clock, getTimestamp } from '#clock.js';
import { convertCentsToUsd } from '#money.js';
import { mapCreditNote, mapInvoice } from '../invoices/invoices.mapper.js';
import { calculateRefundCents, formatReturnNumber } from '../returns/return.js';
import { mapTotals } from '../totals/totals.mapper.js';
import {
  countDeliveryAttempts,
  isStatusEvent,
  listEffectiveEvents,
  type OrderEvent,
} from './order-events.js';
import { formatOrderNumber } from './order-numbers.js';
import { REASON_TEXTS } from './order-reasons.js';
import { countReturnableUnits, findReturnDeadline } from './order-returns.js';
import {
  calculateCashDue,
  isOrderLate,
  isOrderLocal,
  isOrderVoid,
  type Order,
  type OrderLine,
} from './order.js';
import type { OrderLineResponse, OrderResponse, OrderStatusChange, TimelineEntry } from './orders.schema.js';

export function mapOrderLine(order: Order, line: OrderLine): OrderLineResponse {
  return {
    id: line.id,
    ...pickVariantSummary(line),
    storeId: line.storeId,
    storeName: line.storeName,
    isLocal: line.isLocal,
    qty: line.quantity,
    unitPriceUsd: convertCentsToUsd(line.unitPriceCents),
    discountUsd: convertCentsToUsd(line.discountCents),
    weightGrams: line.weightGrams,
    returnableQty: countReturnableUnits(order, line),
    returnsOnlyIfFaulty: line.returnsOnlyIfFaulty,
  };
}

function mapStatusChange({ status, at, reasonCode, note }: OrderEvent): OrderStatusChange {
  const texts = [reasonCode && REASON_TEXTS[reasonCode].en, note];
  return { status, at, reason: texts.filter(Boolean).join(' ') || null };
}

function mapTimeline(events: OrderEvent[]): TimelineEntry[] {
  const effectiveEvents = listEffectiveEvents(events);
  return events.map((event) => {
    const { kind, status, at, reasonCode, note } = event;
    const { lines, previousTotalCents, totalCents, linkedOrderId, arrivalWindow } = event.details;
    return {
      kind,
      status,
      at,
      reason: reasonCode && REASON_TEXTS[reasonCode],
      note,
      isReverted: isStatusEvent(event) && kind !== 'status_reverted' && !effectiveEvents.includes(event),
      lines,
      previousTotalUsd: previousTotalCents && convertCentsToUsd(previousTotalCents),
      totalUsd: totalCents && convertCentsToUsd(totalCents),
      linkedOrder:
        linkedOrderId === undefined
          ? undefined
          : { id: linkedOrderId, number: formatOrderNumber(Number(linkedOrderId)) },
      arrivalWindow,
    };
  });
}

export function mapOrder(order: Order, clock: Clock): OrderResponse {
  const now = getTimestamp(clock);
  const lines = order.lines.map((line) => mapOrderLine(order, line));
  const returnableUntil = findReturnDeadline(order);
  return {
    id: order.id,
    userId: order.userId,
    number: order.number,
    status: order.status,
    statusHistory: order.events.filter(isStatusEvent).map(mapStatusChange),
    timeline: mapTimeline(order.events),
    addressSnapshot: order.address,
    lines,
    ...mapTotals(order),
    couponCode: order.couponCode,
    paymentMethod: 'cod',
    lbpPerUsd: order.lbpPerUsd,
    cashDue: calculateCashDue(order),
    arrivalWindow: order.arrivalWindow,
    isLocal: isOrderLocal(order),
    isLate: isOrderLate(order, now),
    deliveryAttemptCount: countDeliveryAttempts(order.events),
    invoice: mapInvoice(order.id, order.invoice, isOrderVoid(order)),
    creditNotes: order.creditNotes.map((creditNote) => mapCreditNote(order.id, creditNote)),
    linkedOrderIds: order.linkedOrders.map(({ id }) => id),
    linkedOrders: order.linkedOrders,
    returnWindowDays: order.returnWindowDays,
    returnableUntil,
    canReturn: now < (returnableUntil ?? now) && lines.some(({ returnableQty }) => returnableQty > 0),
    returns: order.returns.map((orderReturn) => ({
      id: orderReturn.id,
      number: formatReturnNumber(orderReturn.id),
      status: orderReturn.status,
      refundUsd: convertCentsToUsd(calculateRefundCents(orderReturn)),
    })),
    exchangedReturnId: order.exchangedReturnId,
    createdAt: order.createdAt,
  };
}
