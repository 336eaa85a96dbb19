import type { Role } from '#roles.js';
import { countDeliveryAttempts, findPreviousStatus } from './order-events.js';
import { listAllowedStatuses } from './order-transitions.js';
import { isOrderLocal, isOrderOpen, isOrderVoid, type Order } from './order.js';
import { type OrderAction, orderActionSchema, type OrderStatus } from './orders.schema.js';

/** The last attempt ends in delivered or delivery_failed. */
const MAX_DELIVERY_ATTEMPT_COUNT = 3;

function isAwaitingDispatch(order: Order): boolean {
  return isOrderOpen(order) && order.status !== 'out_for_delivery';
}

/** When an operator can take each action other than a status change. */
const ACTION_CONDITIONS: Record<OrderAction, (order: Order) => boolean> = {
  correct_address: (order) => isOrderOpen(order) && order.userId !== null,
  purchase_lines: (order) => order.status === 'confirmed',
  cancel_lines: isAwaitingDispatch,
  split: (order) => isAwaitingDispatch(order) && order.lines.length > 1,
  revise_arrival: isOrderOpen,
  record_attempt: (order) =>
    order.status === 'out_for_delivery' &&
    countDeliveryAttempts(order.events) + 1 < MAX_DELIVERY_ATTEMPT_COUNT,
  revert_status: (order) => !isOrderVoid(order) && findPreviousStatus(order.events) !== undefined,
  dispose_lines: (order) => order.lines.some((line) => line.disposition === 'pending'),
};

export function isActionAllowed(order: Order, action: OrderAction): boolean {
  return ACTION_CONDITIONS[action](order);
}

export function listAllowedActions(order: Order): OrderAction[] {
  return orderActionSchema.options.filter((action) => isActionAllowed(order, action));
}

export function listNextStatuses(order: Order, role: Role): OrderStatus[] {
  return listAllowedStatuses(order.status, role, isOrderLocal(order));
}
