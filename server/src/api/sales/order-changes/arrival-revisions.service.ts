import { isDeepStrictEqual } from 'node:util';
import { type Clock, getBeirutDate } from '#clock.js';
import { createValidationError } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { createArrivalWindow } from '../delivery/arrival-window.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import { recordOrderEvent } from '../order-status/order-events.service.js';
import { parseReason, REASON_CODES } from '../orders/order-reasons.js';
import { updateArrivalWindow } from '../orders/order-writes.repository.js';
import type { Order } from '../orders/order.js';
import { getOrderForAction } from '../orders/orders.service.js';
import type { ArrivalDates, ArrivalRevision } from './order-changes.schema.js';

function assertNotBefore(path: string, date: string, minDate: string): void {
  if (date < minDate) {
    throw createValidationError(path, `must be ${minDate} or later`);
  }
}

export function assertNotInPast(clock: Clock, path: string, date: string): void {
  assertNotBefore(path, date, getBeirutDate(clock));
}

export function parseArrivalDates(clock: Clock, { earliestDate, latestDate }: ArrivalDates): ArrivalWindow {
  assertNotInPast(clock, 'arrival.earliestDate', earliestDate);
  assertNotBefore('arrival.latestDate', latestDate, earliestDate);
  return createArrivalWindow(earliestDate, latestDate);
}

export function reviseArrivalWindow(
  context: StorageContext,
  orderId: string,
  request: ArrivalRevision,
): Order {
  const { database, clock } = context;
  return database.runTransaction(() => {
    const order = getOrderForAction(database, orderId, 'revise_arrival', request.expectedRevision);
    const arrivalWindow = parseArrivalDates(clock, request.arrival);
    if (isDeepStrictEqual(arrivalWindow, order.arrivalWindow)) {
      return order;
    }
    updateArrivalWindow(database, orderId, arrivalWindow);
    return recordOrderEvent(
      context,
      { ...order, arrivalWindow },
      {
        kind: 'arrival_revised',
        ...parseReason(request, REASON_CODES.arrivalRevision),
        details: { arrivalWindow },
      },
    );
  });
}
