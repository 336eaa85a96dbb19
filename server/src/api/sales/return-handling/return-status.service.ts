import { restockReturnedUnits } from '#api/catalog/product-writer/order-stock.service.js';
import type { Database } from '#database/database.js';
import { ApiError, assertFound, createValidationError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { getOrderedUnits } from '../order-status/order-stock.service.js';
import { transitionOrder } from '../order-status/order-transition.service.js';
import { notifySellers } from '../order-status/seller-notices.service.js';
import { listNextStatuses } from '../orders/order-actions.js';
import { parseReason } from '../orders/order-reasons.js';
import { joinReturnLines } from '../orders/order-returns.js';
import { isOrderVoid, type Order } from '../orders/order.js';
import { getOrder } from '../orders/orders.service.js';
import { getReturn, recordReturnEvent } from '../return-events/return-events.service.js';
import { isFaultReason, REJECTION_REASON_CODES, RETURN_TRANSITIONS } from '../returns/return-terms.js';
import { markReturnRestocked, removeExchanges } from '../returns/return-writes.repository.js';
import type { OrderReturn } from '../returns/return.js';
import { refreshSalesEntries } from '../sales-entries/sales-entries.service.js';
import { placeExchangeOrder } from './exchanges.service.js';
import { payRefund } from './refunds.service.js';
import type { ReturnUpdate } from './returns.schema.js';

export function getUserReturn(database: Database, userId: string, returnId: string): OrderReturn {
  const orderReturn = getReturn(database, returnId);
  assertFound(getOrder(database, orderReturn.orderId).userId === userId, `return ${returnId}`);
  return orderReturn;
}

function assertTransitionAllowed({ id, status }: OrderReturn, update: ReturnUpdate): void {
  if (status !== update.expectedStatus) {
    throw new ApiError(
      'return_changed',
      `return ${id} has status ${status}, expected ${update.expectedStatus}`,
    );
  }
  if (!RETURN_TRANSITIONS[status].operator.includes(update.status)) {
    throw new ApiError(
      'invalid_transition',
      `an operator cannot move a return from ${status} to ${update.status}`,
    );
  }
  if (update.status === 'rejected' && !update.reason) {
    throw createValidationError('reason', 'is required for status rejected');
  }
}

function restockUnits({ database, clock }: StorageContext, order: Order, orderReturn: OrderReturn): void {
  for (const line of joinReturnLines(order, orderReturn.lines)) {
    restockReturnedUnits(database, getOrderedUnits(clock, order.id, line));
  }
  markReturnRestocked(database, orderReturn.id);
}

function completeReturn(
  context: StorageContext,
  order: Order,
  orderReturn: OrderReturn,
  update: ReturnUpdate,
): void {
  payRefund(context, order, orderReturn, update);
  // A return whose exchange failed is completed twice.
  if (!orderReturn.events.some(({ status }) => status === 'completed')) {
    notifySellers(context, 'returned', order, joinReturnLines(order, orderReturn.lines));
  }
}

export function changeReturnStatus(
  context: StorageContext,
  returnId: string,
  update: ReturnUpdate,
): OrderReturn {
  const { database } = context;
  const { status } = update;
  return database.runTransaction(() => {
    const orderReturn = getReturn(database, returnId);
    const order = getOrder(database, orderReturn.orderId);
    assertTransitionAllowed(orderReturn, update);

    const dropsExchanges =
      status === 'approved' && update.refundInstead && orderReturn.lines.some(({ exchange }) => exchange);
    if (dropsExchanges) {
      removeExchanges(database, returnId);
    } else if (status === 'approved') {
      placeExchangeOrder(context, order, orderReturn);
    } else if (status === 'received' && (update.restock ?? !isFaultReason(orderReturn.reason))) {
      restockUnits(context, order, orderReturn);
    } else if (status === 'completed') {
      completeReturn(context, order, orderReturn, update);
    }
    const changedReturn = recordReturnEvent(context, returnId, {
      status,
      ...parseReason(update, REJECTION_REASON_CODES),
      ...(dropsExchanges && { reasonCode: 'exchange_unavailable' }),
    });
    refreshSalesEntries(database, order.id);
    return changedReturn;
  });
}

function findLiveExchangeOrder(database: Database, { exchangeOrderId }: OrderReturn): Order | undefined {
  const order = exchangeOrderId === null ? undefined : getOrder(database, exchangeOrderId);
  return order && !isOrderVoid(order) ? order : undefined;
}

/** Cancelling a return cancels its exchange order, so it is too late once that has shipped. */
export function canCancelReturn(database: Database, orderReturn: OrderReturn): boolean {
  if (!RETURN_TRANSITIONS[orderReturn.status].shopper.includes('cancelled')) {
    return false;
  }
  const exchangeOrder = findLiveExchangeOrder(database, orderReturn);
  return exchangeOrder === undefined || listNextStatuses(exchangeOrder, 'operator').includes('cancelled');
}

export function cancelReturn(context: StorageContext, userId: string, returnId: string): OrderReturn {
  const { database } = context;
  return database.runTransaction(() => {
    const orderReturn = getUserReturn(database, userId, returnId);
    if (!canCancelReturn(database, orderReturn)) {
      throw new ApiError(
        'return_changed',
        `return ${returnId} has status ${orderReturn.status}, or its exchange has shipped`,
      );
    }
    recordReturnEvent(context, returnId, { status: 'cancelled' });
    const exchangeOrder = findLiveExchangeOrder(database, orderReturn);
    if (exchangeOrder !== undefined) {
      transitionOrder(context, exchangeOrder, 'cancelled', { reasonCode: 'shopper_request', note: null });
    }
    return getReturn(database, returnId);
  });
}
