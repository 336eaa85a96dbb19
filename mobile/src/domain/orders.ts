import { DAY_MS } from 'wislet-client/time';
import type { Order, OrderStatus, Store } from 'wislet-client/types';

const OPEN_STATUSES: OrderStatus[] = [
  'placed',
  'confirmed',
  'purchased_from_supplier',
  'in_transit',
  'arrived_lebanon',
  'out_for_delivery',
];

export interface TimelineStep {
  status: OrderStatus;
  /** null for a step that is still to come. */
  at: string | null;
}

export function isOrderOpen(order: Order): boolean {
  return OPEN_STATUSES.includes(order.status);
}

export function listTimelineSteps(order: Order): TimelineStep[] {
  const upcomingStatuses: OrderStatus[] = isOrderOpen(order)
    ? [...OPEN_STATUSES.slice(OPEN_STATUSES.indexOf(order.status) + 1), 'delivered']
    : [];
  return [...order.statusHistory, ...upcomingStatuses.map((status) => ({ status, at: null }))];
}

/** Returns when an order placed now would arrive from store. */
export function getArrivalWindow({ minLeadTimeDays, maxLeadTimeDays }: Store): Order['arrivalWindow'] {
  const getTimestampAfter = (dayCount: number): string =>
    new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return minLeadTimeDays === null || maxLeadTimeDays === null
    ? null
    : { earliestAt: getTimestampAfter(minLeadTimeDays), latestAt: getTimestampAfter(maxLeadTimeDays) };
}
