import { advanceToStatus, enterStatus, restockUnits } from './order-steps.js';
import {
  getStatus,
  getTakenDiscountCents,
  type ModelReturn,
  type OrderStep,
  sendTwice,
  sumBy,
} from './shop-model.js';

const NEXT_RETURN_STATUSES: Record<string, string[]> = {
  requested: ['approved', 'approved', 'rejected'],
  approved: ['received', 'completed'],
  received: ['completed'],
};

/** In three steps of four, the order is delivered first. */
async function deliverMostOrders(step: OrderStep) {
  if (step.amount % 4 > 0) {
    await advanceToStatus(step, 'delivered');
  }
}

function pickReturn({ returns, amount }: OrderStep) {
  return returns.at(-1 - (amount % Math.min(2, returns.length)));
}

/** A damaged unit is exchanged for the same variant in half of the steps. */
export async function requestReturn(step: OrderStep) {
  const { order, line, returns, amount } = step;
  await deliverMostOrders(step);
  const reason = amount % 3 === 0 ? 'wrong_size' : 'damaged';
  const isExchange = amount % 3 === 1;
  const lineReturns = returns.filter(
    (other) => other.line === line && !['rejected', 'cancelled'].includes(other.status),
  );
  const isAllowed =
    getStatus(order) === 'delivered' &&
    lineReturns.length < line.quantity &&
    (!isExchange || canExchange({ line }));
  const lines = [
    { lineId: line.id, quantity: 1, exchangeVariantId: isExchange ? line.variant.id : undefined },
  ];

  const { id } = await sendTwice(
    step,
    order.owner,
    `/orders/${order.id}/returns`,
    { lines, reason },
    isAllowed,
  );

  if (isAllowed) {
    const remainingCents =
      (order.exchangedReturn ?? line).discountCents! - sumBy(lineReturns, (other) => other.discountCents);
    const discountCents = getTakenDiscountCents(remainingCents, line.quantity - lineReturns.length, 1);
    returns.push({ id, order, line, isExchange, discountCents, status: 'requested' });
  }
}

function canExchange({ line }: Pick<ModelReturn, 'line'>) {
  return line.variant.stock > 0 && line.variant.priceCents <= line.priceCents;
}

async function addExchangeOrder({ orders }: OrderStep, exchangedReturn: ModelReturn, orderId: string) {
  const { order, line } = exchangedReturn;
  const { body } = await order.owner.get(`/orders/${orderId}`);
  const lines = [{ id: body.lines[0].id, variant: line.variant, quantity: 1, priceCents: line.priceCents }];
  const { owner, agreement } = order;
  orders.push({
    id: orderId,
    owner,
    agreement,
    lines,
    deliveryCents: 0,
    changes: [{ status: 'placed' }],
    exchangedReturn,
  });
  line.variant.stock -= 1;
}

async function advanceReturnOnce(step: OrderStep, orderReturn: ModelReturn) {
  const nextStatuses = NEXT_RETURN_STATUSES[orderReturn.status] ?? [];
  const status = nextStatuses[step.amount % nextStatuses.length] ?? 'completed';
  const placesOrder = status === 'approved' && orderReturn.isExchange;
  const isAllowed = nextStatuses.length > 0 && (!placesOrder || canExchange(orderReturn));
  const restock = step.amount % 5 > 0;
  const update = {
    status,
    expectedStatus: orderReturn.status,
    reason: 'item_used',
    restock,
    refundMethod: 'cash',
  };

  const body = await sendTwice(
    step,
    step.operator,
    `/operator/returns/${orderReturn.id}/status`,
    update,
    isAllowed,
  );

  if (isAllowed) {
    orderReturn.status = status;
    orderReturn.wasCompleted ||= status === 'completed';
    restockUnits(orderReturn.line.variant, status === 'received' && restock ? 1 : 0);
  }
  if (isAllowed && placesOrder) {
    await addExchangeOrder(step, orderReturn, body.exchangeOrder.id);
  }
}

/** Takes one to three steps. */
export async function advanceReturn(step: OrderStep) {
  const orderReturn = pickReturn(step);
  for (let index = 0; orderReturn !== undefined && index <= step.amount % 7 && index < 3; index++) {
    await advanceReturnOnce(step, orderReturn);
  }
}

export async function cancelReturn(step: OrderStep) {
  const orderReturn = pickReturn(step);
  if (orderReturn === undefined) {
    return;
  }
  const exchangeOrder = step.orders.find(
    (order) => order.exchangedReturn === orderReturn && orderReturn.isExchange,
  );
  const isAllowed =
    ['requested', 'approved'].includes(orderReturn.status) &&
    (!exchangeOrder || ['placed', 'confirmed', 'purchased_from_supplier'].includes(getStatus(exchangeOrder)));

  await sendTwice(step, orderReturn.order.owner, `/returns/${orderReturn.id}/cancel`, {}, isAllowed);

  if (isAllowed) {
    orderReturn.status = 'cancelled';
  }
  if (isAllowed && exchangeOrder) {
    enterStatus({ ...step, order: exchangeOrder }, 'cancelled');
  }
}

export async function settleOrder(step: OrderStep) {
  const { order, amount } = step;
  await deliverMostOrders(step);
  const isAllowed = getStatus(order) === 'delivered' && order.settlementId === undefined;
  const { cashDue } = (await step.operator.get(`/operator/orders/${order.id}`)).body;
  const settlement = {
    courierId: '1',
    orderIds: [order.id],
    receivedUsd: amount % 100,
    receivedLbp: 5000 * (amount % 7),
    feeUsd: Math.min(amount % 3, cashDue.usd),
  };

  const { id } = await sendTwice(step, step.operator, '/operator/settlements', settlement, isAllowed);

  if (isAllowed) {
    order.settlementId = id;
    step.settlementIds.push(id);
  }
}

export async function reverseSettlement(step: OrderStep) {
  const settlementId = step.settlementIds.at(-1);
  if (settlementId === undefined) {
    return;
  }
  const settledOrders = step.orders.filter((order) => order.settlementId === settlementId);
  await sendTwice(
    step,
    step.operator,
    `/operator/settlements/${settlementId}/reverse`,
    {},
    settledOrders.length > 0,
  );
  settledOrders.forEach((order) => delete order.settlementId);
}
