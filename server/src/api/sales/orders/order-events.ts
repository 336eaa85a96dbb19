import type { LineItem } from '../cart/cart.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { Reason } from './order-reasons.js';
import type { OrderEventKind, OrderStatus } from './orders.schema.js';

export type EventLine = Pick<LineItem, 'title' | 'labelAr' | 'options' | 'quantity'>;

export interface OrderEventDetails {
  /** The units that were cancelled or moved. */
  lines?: EventLine[];
  previousTotalCents?: number;
  totalCents?: number;
  /** The other order of a split. */
  linkedOrderId?: string;
  /** The window that the event set. */
  arrivalWindow?: ArrivalWindow | null;
  /** The window that reverting a delivery attempt restores. */
  previousArrivalWindow?: ArrivalWindow | null;
  /** The lines that reverting purchased_from_supplier marks as not purchased. */
  purchasedLineIds?: string[];
}

export interface OrderEvent extends Reason {
  kind: OrderEventKind;
  /** The order's status after the event. */
  status: OrderStatus;
  at: string;
  details: OrderEventDetails;
}

export function pickEventLine({ title, labelAr, options, quantity }: EventLine): EventLine {
  return { title, labelAr, options, quantity };
}

export function isStatusEvent({ kind }: OrderEvent): boolean {
  return kind === 'status_changed' || kind === 'delivery_attempted' || kind === 'status_reverted';
}

/** Lists the status events that led to the current status. A revert cancels the latest of them. */
export function listEffectiveEvents(events: OrderEvent[]): OrderEvent[] {
  const effectiveEvents: OrderEvent[] = [];
  for (const event of events.filter(isStatusEvent)) {
    if (event.kind === 'status_reverted') {
      effectiveEvents.pop();
    } else {
      effectiveEvents.push(event);
    }
  }
  return effectiveEvents;
}

/** Returns the status to which a revert or a delivery attempt leads. placed has none. */
export function findPreviousStatus(events: OrderEvent[]): OrderStatus | undefined {
  return listEffectiveEvents(events).at(-2)?.status;
}

export function countDeliveryAttempts(events: OrderEvent[]): number {
  return listEffectiveEvents(events).filter(({ kind }) => kind === 'delivery_attempted').length;
}
