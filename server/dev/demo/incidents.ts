// What can happen to an order in place of its usual step.
import { changeOrderStatus } from '#api/sales/order-status/order-status.service.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { getDateAfter } from './context.js';
import { changeStatus, type OrderStep, scheduleFulfilment } from './fulfilment.js';
import { callAsOperator } from './route-calls.js';

export const cancelAsShopper: OrderStep = (context, { id, status }) => {
  changeOrderStatus(context, 'shopper', id, { expectedStatus: status, status: 'cancelled' });
};

export const cancelAsUnreachable: OrderStep = (context, order) => {
  callAsOperator(context, 'addOrderNote', {
    id: order.id,
    body: { text: 'Called three times. The phone is switched off.' },
  });
  changeStatus(context, order, 'cancelled', { reason: 'not_reachable' });
};

export const cancelLastLine: OrderStep = (context, { id, lines }) => {
  const lastLines = lines.slice(-1).map((line) => ({ lineId: line.id, quantity: line.quantity }));
  callAsOperator(context, 'cancelOrderLines', {
    id,
    body: { lines: lastLines, reason: 'supplier_unavailable' },
  });
};

export const splitLastLine: OrderStep = (context, { id, lines }) => {
  const lineIds = lines.slice(-1).map((line) => line.id);
  const arrival = { earliestDate: getDateAfter(context, 16), latestDate: getDateAfter(context, 22) };
  callAsOperator(context, 'splitOrder', { id, body: { lineIds, arrival, reason: 'supplier_delay' } });
  for (const linkedOrder of getOrder(context.database, id).linkedOrders) {
    scheduleFulfilment(context, linkedOrder.id);
  }
};

export const delayAtCustoms: OrderStep = (context, { id }) => {
  const arrival = { earliestDate: getDateAfter(context, 6), latestDate: getDateAfter(context, 9) };
  callAsOperator(context, 'reviseArrivalWindow', { id, body: { arrival, reason: 'customs_delay' } });
};

export const recordAbsence: OrderStep = (context, { id }) => {
  callAsOperator(context, 'recordDeliveryAttempt', { id, body: { outcome: 'absent' } });
};

export const recordPostponement: OrderStep = (context, { id }) => {
  const body = { outcome: 'postponed', nextAttemptDate: getDateAfter(context, 1) };
  callAsOperator(context, 'recordDeliveryAttempt', { id, body });
};

export const recordRefusal: OrderStep = (context, order) => {
  changeStatus(context, order, 'delivery_failed', { reason: 'refused_at_door' });
};

/** The parcel is restocked on the next day, and its phone is blocked. */
export const recordPrank: OrderStep = (context, order) => {
  recordRefusal(context, order);
  context.clock.scheduleAfterDays(1, 10, () => {
    const lines = order.lines.map((line) => ({ lineId: line.id, disposition: 'restocked' }));
    callAsOperator(context, 'disposeOrderLines', { id: order.id, body: { lines } });
    callAsOperator(context, 'setPhoneBlocked', { body: { phone: order.address.phone, isBlocked: true } });
    callAsOperator(context, 'addShopperNote', {
      id: order.userId ?? '',
      body: { text: 'Nobody at this address had ordered anything.' },
    });
  });
};
