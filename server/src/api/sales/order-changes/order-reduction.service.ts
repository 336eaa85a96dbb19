import type { Store } from '#api/catalog/stores/stores.schema.js';
import { getStore } from '#api/catalog/stores/stores.service.js';
import { getTimestamp } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { calculateArrivalWindow } from '../delivery/arrival-window.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { CreditNote } from '../invoices/invoice.js';
import { insertCreditNote } from '../invoices/invoices.repository.js';
import { countDeliveryAttempts, type OrderEventDetails, pickEventLine } from '../orders/order-events.js';
import { updateArrivalWindow, updateOrderTotals } from '../orders/order-writes.repository.js';
import type { Order, OrderLine } from '../orders/order.js';
import { type OrderTotals, subtractTotals } from '../totals/order-totals.js';

/** Units that leave an order, and the order's amounts without them. */
export interface OrderReduction {
  removedLines: OrderLine[];
  totals: OrderTotals;
  /** Absent if the order keeps its window. */
  earlierWindow?: ArrivalWindow;
}

function getMaxLeadTimeDays(stores: Store[]): number {
  return Math.max(...stores.map(({ maxLeadTimeDays }) => maxLeadTimeDays ?? Infinity));
}

/** Once its slowest store's lines have left, an order takes the other stores' lead time from now, if that ends sooner. */
export function findEarlierWindow(
  { database, clock }: StorageContext,
  order: Order,
  keptLines: OrderLine[],
): ArrivalWindow | undefined {
  const listStores = (lines: OrderLine[]): Store[] => lines.map(({ storeId }) => getStore(database, storeId));
  const keptStores = listStores(keptLines);
  const isFaster = getMaxLeadTimeDays(keptStores) < getMaxLeadTimeDays(listStores(order.lines));
  const window = calculateArrivalWindow(clock, keptStores);
  // After an attempt, the date is the one agreed with the shopper.
  if (window === null || !isFaster || countDeliveryAttempts(order.events) > 0) {
    return undefined;
  }
  return order.arrivalWindow === null || window.latestAt < order.arrivalWindow.latestAt ? window : undefined;
}

/** Writes the order's new amounts and window, and issues a credit note for the difference. */
export function applyReduction(
  { database, clock }: StorageContext,
  order: Order,
  { removedLines, totals, earlierWindow }: OrderReduction,
  cause: CreditNote['cause'],
): void {
  updateOrderTotals(database, order.id, totals);
  updateArrivalWindow(database, order.id, earlierWindow ?? order.arrivalWindow);
  insertCreditNote(database, order.id, {
    ...subtractTotals(order, totals),
    cause,
    lines: removedLines,
    issuedAt: getTimestamp(clock),
  });
}

export function describeReduction(
  order: Order,
  { removedLines, totals, earlierWindow }: OrderReduction,
): OrderEventDetails {
  return {
    lines: removedLines.map(pickEventLine),
    previousTotalCents: order.totalCents,
    totalCents: totals.totalCents,
    arrivalWindow: earlierWindow,
  };
}
