import { attachSupportPhotos } from '#api/platform/media/media.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { countReturnableUnits, findReturnDeadline, listReturnedUnits } from '../orders/order-returns.js';
import type { Order, OrderLine } from '../orders/order.js';
import { getUserOrder } from '../orders/orders.service.js';
import { calculateDeliveryRefundCents } from '../return-events/delivery-refunds.js';
import { getReturn, recordReturnEvent } from '../return-events/return-events.service.js';
import { isFaultReason, type ReturnReason } from '../returns/return-terms.js';
import { insertReturn } from '../returns/return-writes.repository.js';
import { isReturnInEffect, type OrderReturn, type ReturnLine } from '../returns/return.js';
import { divideLine } from '../totals/order-totals.js';
import { getExchangeVariant } from './exchanges.service.js';
import type { ReturnedUnits, ReturnRequest, ReturnSelection } from './returns.schema.js';

/** An order loads all of its returns, so asking and cancelling cannot go on without end. */
const MAX_ORDER_RETURN_COUNT = 20;

type ReturnPlan = Pick<OrderReturn, 'paidOrderId' | 'lines' | 'deliveryCents'>;

function assertReturnWindowIsOpen(order: Order, now: string): void {
  const deadline = findReturnDeadline(order);
  if (deadline === null) {
    throw new ApiError(
      'invalid_state',
      `order ${order.number} has status ${order.status}, expected delivered`,
    );
  }
  if (now >= deadline) {
    throw new ApiError(
      'return_window_closed',
      `the return window of order ${order.number} closed at ${deadline}`,
    );
  }
}

/** An exchange was paid for by the order that it replaces, so its lines have that order's discounts. */
function getPaidLines(database: Database, order: Order): { paidOrderId: string; paidLines: OrderLine[] } {
  if (order.exchangedReturnId === null) {
    return { paidOrderId: order.id, paidLines: order.lines };
  }
  const { paidOrderId, lines } = getReturn(database, order.exchangedReturnId);
  const replacedLines = lines.filter(({ exchange }) => exchange !== null);
  const paidLines = order.lines.map((line, index) => ({
    ...line,
    discountCents: replacedLines[index]?.discountCents ?? 0,
  }));
  return { paidOrderId, paidLines };
}

function subtractReturnedUnits(order: Order, line: OrderLine): OrderLine {
  const returnedDiscountCents = listReturnedUnits(order, line.id).reduce(
    (sum, units) => sum + units.discountCents,
    0,
  );
  return {
    ...line,
    quantity: countReturnableUnits(order, line),
    discountCents: line.discountCents - returnedDiscountCents,
  };
}

function assertUnitsAreReturnable(line: OrderLine, units: ReturnedUnits, reason: ReturnReason): void {
  if (units.quantity > line.quantity) {
    throw new ApiError(
      'return_quantity_exceeded',
      `line ${line.id} has ${line.quantity} units that are in no return, fewer than quantity ${units.quantity}`,
    );
  }
  if (line.returnsOnlyIfFaulty && !isFaultReason(reason)) {
    throw new ApiError(
      'return_reason_not_accepted',
      `line ${line.id} can be returned only as damaged or wrong_item`,
    );
  }
  if (units.exchangeVariantId === line.variantId && !isFaultReason(reason)) {
    throw new ApiError(
      'exchange_unavailable',
      `the variant of line ${line.id} replaces only a damaged or wrong item`,
    );
  }
}

/** line has only the units that are in no other return. */
function planReturnLine(database: Database, line: OrderLine, units: ReturnedUnits): ReturnLine {
  const { quantity, exchangeVariantId } = units;
  const variant =
    exchangeVariantId === undefined ? null : getExchangeVariant(database, line, exchangeVariantId, quantity);
  return {
    lineId: line.id,
    quantity,
    unitPriceCents: line.unitPriceCents,
    discountCents: divideLine(line, quantity).taken.discountCents,
    exchange: variant && { variantId: variant.id, options: variant.options },
    creditNoteId: null,
  };
}

/** Throws the cause if the selection cannot be returned. */
export function planReturn(
  { database, clock }: StorageContext,
  order: Order,
  selection: ReturnSelection,
): ReturnPlan {
  const { reason } = selection;
  assertReturnWindowIsOpen(order, getTimestamp(clock));
  const { paidOrderId, paidLines } = getPaidLines(database, order);
  const lines = selection.lines.map((units) => {
    const paidLine = requireFound(
      paidLines.find(({ id }) => id === units.lineId),
      `order line ${units.lineId}`,
    );
    const line = subtractReturnedUnits(order, paidLine);
    assertUnitsAreReturnable(line, units, reason);
    return planReturnLine(database, line, units);
  });
  const deliveryCents = calculateDeliveryRefundCents(order, [
    ...order.returns.filter(isReturnInEffect),
    { reason, lines },
  ]);
  return { paidOrderId, lines, deliveryCents };
}

export function requestReturn(
  context: StorageContext,
  userId: string,
  orderId: string,
  request: ReturnRequest,
): OrderReturn {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const order = getUserOrder(database, userId, orderId);
    const plan = planReturn(context, order, request);
    if (order.returns.length >= MAX_ORDER_RETURN_COUNT) {
      throw new ApiError('return_limit_reached', `an order has at most ${MAX_ORDER_RETURN_COUNT} returns`);
    }
    attachSupportPhotos(database, userId, request.photos);
    const returnId = insertReturn(database, { ...request, ...plan, orderId, createdAt: getTimestamp(clock) });
    return recordReturnEvent(context, returnId, { status: 'requested' });
  });
}
