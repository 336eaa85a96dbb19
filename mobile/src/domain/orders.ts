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

/** A status as the shopper reads it. */
export type OrderStage = OrderStatus | 'local_in_transit' | 'local_ready';

// An order of only Lebanese stores does not travel to Lebanon, and usually skips these two statuses.
const LOCAL_STAGES: Partial<Record<OrderStatus, OrderStage>> = {
  in_transit: 'local_in_transit',
  arrived_lebanon: 'local_ready',
};

export function getOrderStage(status: OrderStatus, isLocal: boolean): OrderStage {
  return isLocal ? (LOCAL_STAGES[status] ?? status) : status;
}

export function isOrderOpen(order: Order): boolean {
  return OPEN_STATUSES.includes(order.status);
}

export function listUpcomingStatuses(order: Order): OrderStatus[] {
  if (!isOrderOpen(order)) {
    return [];
  }
  const skipsTransit = order.isLocal && !(order.status in LOCAL_STAGES);
  const statuses = OPEN_STATUSES.slice(OPEN_STATUSES.indexOf(order.status) + 1);
  return [...statuses.filter((status) => !(skipsTransit && status in LOCAL_STAGES)), 'delivered'];
}

/** Returns an order that is out for delivery, or else the newest open order, or an order linked to it that arrives sooner. */
export function findNextOrder(newestOrders: Order[]): Order | undefined {
  const openOrders = newestOrders.filter(isOrderOpen);
  const [newestOrder] = openOrders;
  const arrivesSooner = ({ id, arrivalWindow }: Order): boolean =>
    newestOrder?.linkedOrderIds.includes(id) === true &&
    arrivalWindow !== null &&
    arrivalWindow.latestAt < (newestOrder.arrivalWindow?.latestAt ?? '');
  return (
    openOrders.find(({ status }) => status === 'out_for_delivery') ??
    openOrders.find(arrivesSooner) ??
    newestOrder
  );
}

/** Returns when an order placed now would arrive from store. */
export function getArrivalWindow({ minLeadTimeDays, maxLeadTimeDays }: Store): Order['arrivalWindow'] {
  const getTimestampAfter = (dayCount: number): string =>
    new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return minLeadTimeDays === null || maxLeadTimeDays === null
    ? null
    : { earliestAt: getTimestampAfter(minLeadTimeDays), latestAt: getTimestampAfter(maxLeadTimeDays) };
}
