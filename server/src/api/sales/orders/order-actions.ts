import type { Role } from '#roles.js';
import { countDeliveryAttempts, findPreviousStatus } from './order-events.js';
import { listAllowedStatuses } from './order-transitions.js';
import { isOrderLocal, isOrderOpen, type Order } from './order.js';
import { type OrderAction, orderActionSchema, type OrderStatus } from './orders.schema.js';

/** The last attempt ends in delivered or delivery_failed. */
const MAX_DELIVERY_ATTEMPT_COUNT = 3;

/** Whether the attempt that is under way, or else the next one, is the last. */
export function isLastDeliveryAttempt(order: Order): boolean {
  return countDeliveryAttempts(order.events) + 1 >= MAX_DELIVERY_ATTEMPT_COUNT;
}

/** An exchange is cancelled only as a whole, which turns it into a refund. */
function canChangeLines(order: Order): boolean {
  return isOrderOpen(order) && order.status !== 'out_for_delivery' && order.exchangedReturnId === null;
}

function canRevertStatus(order: Order): boolean {
  return order.status === 'delivered'
    ? order.isCashHeld && order.returns.length === 0
    : isOrderOpen(order) && findPreviousStatus(order.events) !== undefined;
}

/** When an operator can take each action other than a status change. */
const ACTION_CONDITIONS: Record<OrderAction, (order: Order) => boolean> = {
  correct_address: (order) => isOrderOpen(order) && order.userId !== null,
  purchase_lines: (order) => order.status === 'confirmed',
  cancel_lines: canChangeLines,
  split: (order) => canChangeLines(order) && order.lines.length > 1,
  revise_arrival: isOrderOpen,
  record_attempt: (order) => order.status === 'out_for_delivery' && !isLastDeliveryAttempt(order),
  revert_status: canRevertStatus,
  change_courier: (order) => order.status === 'out_for_delivery' || order.isCashHeld,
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
