import { getSettings } from '#api/accounts/settings/settings.repository.js';
import { getTimestamp } from '#clock.js';
import { ApiError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import { insertInvoice } from '../invoices/invoices.repository.js';
import { recordOrderEvent } from '../order-status/order-events.service.js';
import { advancePurchasedOrder } from '../order-status/order-transition.service.js';
import { countDeliveryAttempts, listEffectiveEvents, pickEventLine } from '../orders/order-events.js';
import { insertOrderEvent } from '../orders/order-events.repository.js';
import { moveOrderLine } from '../orders/order-lines.repository.js';
import { parseReason, REASON_CODES } from '../orders/order-reasons.js';
import { insertOrder, linkOrders, updateOrderStatus } from '../orders/order-writes.repository.js';
import { inheritVat, type Order } from '../orders/order.js';
import { getOrder, getOrderForAction, getOrderLine } from '../orders/orders.service.js';
import {
  calculateOrderTotals,
  calculateWeightGrams,
  type OrderTotals,
  subtractTotals,
} from '../totals/order-totals.js';
import { prorateCents } from '../totals/prorate.js';
import { parseArrivalDates } from './arrival-revisions.service.js';
import type { OrderSplit } from './order-changes.schema.js';
import {
  applyReduction,
  describeReduction,
  findEarlierWindow,
  type OrderReduction,
} from './order-reduction.service.js';

interface SplitPlan extends OrderReduction {
  movedTotals: OrderTotals;
}

/** Delivery is divided by weight, so the two totals add up to the old one. */
export function planOrderSplit(context: StorageContext, order: Order, lineIds: string[]): SplitPlan {
  const removedLines = lineIds.map((lineId) => getOrderLine(order, lineId));
  const keptLines = order.lines.filter((line) => !removedLines.includes(line));
  if (keptLines.length === 0) {
    throw new ApiError('invalid_state', `lineIds must leave at least one line in order ${order.number}`);
  }
  const [keptDeliveryCents = 0] = prorateCents(
    order.deliveryCents,
    [keptLines, removedLines].map(calculateWeightGrams),
  );
  const totals = calculateOrderTotals(keptLines, keptDeliveryCents);
  const earlierWindow = findEarlierWindow(context, order, keptLines);
  return { removedLines, totals, earlierWindow, movedTotals: subtractTotals(order, totals) };
}

/** The new order has the old one's status, and a copy of the history that led to it. */
function moveLinesToNewOrder(
  { database, clock }: StorageContext,
  order: Order,
  { removedLines, movedTotals }: SplitPlan,
  arrivalWindow: ArrivalWindow | null,
): string {
  const createdAt = getTimestamp(clock);
  const newOrderId = insertOrder(database, { ...order, ...movedTotals, arrivalWindow, createdAt });
  linkOrders(database, order.id, newOrderId);
  for (const line of removedLines) {
    moveOrderLine(database, line.id, newOrderId);
  }
  for (const event of listEffectiveEvents(order.events)) {
    insertOrderEvent(database, newOrderId, event);
  }
  updateOrderStatus(database, newOrderId, order.status, countDeliveryAttempts(order.events));
  insertInvoice(database, newOrderId, {
    ...inheritVat(getSettings(database), order),
    ...movedTotals,
    lbpPerUsd: order.lbpPerUsd,
    lines: removedLines,
    issuedAt: createdAt,
  });
  return newOrderId;
}

/** Returns the new order. */
export function splitOrder(context: StorageContext, orderId: string, request: OrderSplit): Order {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'split', request.expectedRevision);
    const plan = planOrderSplit(context, order, request.lineIds);
    const reason = parseReason(request, REASON_CODES.split);
    const arrivalWindow = request.arrival ? parseArrivalDates(clock, request.arrival) : order.arrivalWindow;

    const newOrderId = moveLinesToNewOrder(context, order, plan, arrivalWindow);
    applyReduction(context, order, plan, 'split');
    recordOrderEvent(context, getOrder(database, orderId), {
      kind: 'lines_moved_out',
      ...reason,
      details: { ...describeReduction(order, plan), linkedOrderId: newOrderId },
    });
    recordOrderEvent(context, getOrder(database, newOrderId), {
      kind: 'lines_moved_in',
      ...reason,
      details: { lines: plan.removedLines.map(pickEventLine), linkedOrderId: orderId, arrivalWindow },
    });
    advancePurchasedOrder(context, orderId);
    return advancePurchasedOrder(context, newOrderId);
  });
}
