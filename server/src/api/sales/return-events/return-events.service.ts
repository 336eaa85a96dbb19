import { sendNotification } from '#api/platform/notifications/notifications.service.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { requireFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { Order } from '../orders/order.js';
import { getOrder } from '../orders/orders.service.js';
import {
  insertReturnEvent,
  removeExchanges,
  updateReturnAmounts,
} from '../returns/return-writes.repository.js';
import {
  calculateRefundCents,
  isReturnInEffect,
  type OrderReturn,
  type ReturnEvent,
} from '../returns/return.js';
import { findReturn } from '../returns/returns.repository.js';
import { calculateDeliveryRefundCents } from './delivery-refunds.js';
import { createReturnMessage } from './return-events.messages.js';

export type NewReturnEvent = Pick<ReturnEvent, 'status'> & Partial<Omit<ReturnEvent, 'at'>>;

export function getReturn(database: Database, returnId: string): OrderReturn {
  return requireFound(findReturn(database, returnId), `return ${returnId}`);
}

/** A step of one return can move the delivery refund, which the newest open return carries until one has paid it. */
function refreshOpenReturns(database: Database, order: Order): void {
  const returns = order.returns.filter(isReturnInEffect);
  const openReturns = returns.filter(({ status }) => status !== 'completed');
  const isDeliveryRefunded = returns.some(
    ({ status, deliveryCents }) => status === 'completed' && deliveryCents > 0,
  );
  for (const { id, lines, payments } of openReturns) {
    const carriesDelivery = !isDeliveryRefunded && id === openReturns.at(-1)?.id;
    const deliveryCents = carriesDelivery ? calculateDeliveryRefundCents(order, returns) : 0;
    const paidCents = payments.reduce((sum, { valueCents }) => sum + (valueCents ?? 0), 0);
    updateReturnAmounts(database, {
      id,
      deliveryCents,
      owedCents: calculateRefundCents({ lines, deliveryCents }) - paidCents,
    });
  }
}

/** Every step of a return goes through this function: it writes the status, the amounts and the notification. */
export function recordReturnEvent(
  context: StorageContext,
  returnId: string,
  newEvent: NewReturnEvent,
): OrderReturn {
  const { database, clock } = context;
  const event = { reasonCode: null, note: null, ...newEvent, at: getTimestamp(clock) };
  insertReturnEvent(database, returnId, event);
  const order = getOrder(database, getReturn(database, returnId).orderId);
  refreshOpenReturns(database, order);

  const orderReturn = getReturn(database, returnId);
  if (order.userId !== null) {
    sendNotification(context, {
      userId: order.userId,
      kind: 'order',
      target: `returns/${returnId}`,
      ...createReturnMessage(orderReturn, event),
    });
  }
  return orderReturn;
}

/** An exchange that is cancelled or fails becomes a refund. A completed return reopens, so that the refund is paid. */
export function refundVoidedExchange(context: StorageContext, { exchangedReturnId }: Order): void {
  if (exchangedReturnId === null) {
    return;
  }
  const { status } = getReturn(context.database, exchangedReturnId);
  if (status !== 'cancelled') {
    removeExchanges(context.database, exchangedReturnId);
    recordReturnEvent(context, exchangedReturnId, {
      status: status === 'completed' ? 'received' : status,
      reasonCode: 'exchange_not_delivered',
    });
  }
}
