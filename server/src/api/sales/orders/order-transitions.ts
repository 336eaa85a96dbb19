import type { Role } from '#roles.js';
import { type OrderStatus, orderStatusSchema } from './orders.schema.js';

/** The statuses to which each role may move an order. */
const ORDER_TRANSITIONS: Record<OrderStatus, Record<Role, OrderStatus[]>> = {
  placed: { operator: ['confirmed', 'cancelled'], shopper: ['cancelled'] },
  confirmed: { operator: ['purchased_from_supplier', 'cancelled'], shopper: [] },
  purchased_from_supplier: { operator: ['in_transit', 'cancelled'], shopper: [] },
  in_transit: { operator: ['arrived_lebanon', 'delivery_failed'], shopper: [] },
  arrived_lebanon: { operator: ['out_for_delivery', 'delivery_failed'], shopper: [] },
  out_for_delivery: { operator: ['delivered', 'delivery_failed'], shopper: [] },
  delivered: { operator: [], shopper: [] },
  cancelled: { operator: [], shopper: [] },
  delivery_failed: { operator: [], shopper: [] },
};

/** An order of only Lebanese stores can skip the two statuses of the journey to Lebanon. */
export function listAllowedStatuses(status: OrderStatus, role: Role, isLocal: boolean): OrderStatus[] {
  const statuses = ORDER_TRANSITIONS[status][role];
  return isLocal && role === 'operator' && status === 'purchased_from_supplier'
    ? ['out_for_delivery', ...statuses]
    : statuses;
}

export const OPEN_STATUSES = orderStatusSchema.options.filter(
  (status) => ORDER_TRANSITIONS[status].operator.length > 0,
);

/** The final statuses in which no payment is due and the invoice is void. */
export const VOID_STATUSES: OrderStatus[] = ['cancelled', 'delivery_failed'];
