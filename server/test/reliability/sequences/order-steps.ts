import { expect } from 'vitest';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import {
  getDeliveryCents,
  getStatus,
  getTakenDiscountCents,
  getWeightGrams,
  type ModelLine,
  type ModelOrder,
  type ModelVariant,
  type OrderStep,
  sendTwice,
  sumBy,
} from './shop-model.js';

const CANCELLABLE_STATUSES = ['placed', 'confirmed', 'purchased_from_supplier'];
const UNDISPATCHED_STATUSES = [...CANCELLABLE_STATUSES, 'in_transit', 'arrived_lebanon'];
const OPEN_STATUSES = [...UNDISPATCHED_STATUSES, 'out_for_delivery'];

function changeOrder(step: OrderStep, action: string, body: object, isAllowed: boolean) {
  return sendTwice(step, step.operator, `/operator/orders/${step.order.id}/${action}`, body, isAllowed);
}

function countUnpurchasedUnits(orders: ModelOrder[], variant: ModelVariant) {
  const lines = orders.filter((order) => getStatus(order) !== 'cancelled').flatMap((order) => order.lines);
  return sumBy(lines, (line) => (line.variant === variant && !line.isPurchased ? line.quantity : 0));
}

function releaseUnits({ orders }: OrderStep, variant: ModelVariant, quantity: number, reason?: string) {
  if (reason === 'supplier_unavailable') {
    Object.assign(variant, { stock: 0, supplierStock: 0 });
  } else if (reason !== 'lost_or_damaged') {
    const maxStock = (variant.supplierStock ?? Infinity) - countUnpurchasedUnits(orders, variant);
    variant.stock = Math.max(variant.stock, Math.min(variant.stock + quantity, maxStock));
  }
}

export function restockUnits(variant: ModelVariant, quantity: number) {
  variant.stock += quantity;
  if (variant.supplierStock !== undefined) {
    variant.supplierStock += quantity;
  }
}

export function enterStatus(step: OrderStep, status: OrderStatus, reason?: string) {
  const { order } = step;
  const purchasedLines =
    status === 'purchased_from_supplier' ? order.lines.filter((line) => !line.isPurchased) : [];
  order.changes.push({ status, purchasedLines });
  purchasedLines.forEach((line) => (line.isPurchased = true));
  if (status === 'cancelled') {
    order.lines.forEach((line) => releaseUnits(step, line.variant, line.quantity, reason));
  }
  if (order.exchangedReturn && ['cancelled', 'delivery_failed'].includes(status)) {
    order.exchangedReturn.isExchange = false;
    order.exchangedReturn.status = order.exchangedReturn.status.replace('completed', 'received');
  }
}

function advanceIfPurchased(order: ModelOrder, purchasedLines: ModelLine[] = []) {
  if (getStatus(order) === 'confirmed' && order.lines.every((line) => line.isPurchased)) {
    order.changes.push({ status: 'purchased_from_supplier', purchasedLines });
  }
}

/** In a third of the steps the shopper cancels at the same time as the operator acts. */
export async function changeStatus(step: OrderStep) {
  const { operator, order, amount } = step;
  const { nextStatuses } = (await operator.get(`/operator/orders/${order.id}`)).body;
  const update = {
    status: nextStatuses.at(amount % 2 === 0 ? -1 : 0) ?? 'cancelled',
    expectedStatus: getStatus(order),
  };
  const responses = await Promise.all([
    ...(amount % 3 === 0 ? [order.owner.post(`/orders/${order.id}/cancel`)] : []),
    operator.post(`/operator/orders/${order.id}/status`).send({ ...update, reason: 'Refused' }),
  ]);
  const acceptedResponses = responses.filter((response) => response.ok);
  expect(acceptedResponses).toHaveLength(OPEN_STATUSES.includes(getStatus(order)) ? 1 : 0);
  acceptedResponses.forEach(({ body }) => enterStatus(step, body.status));
}

/** Moves the order toward delivered, and stops at targetStatus. */
export async function advanceToStatus(step: OrderStep, targetStatus: OrderStatus) {
  const { operator, order } = step;
  while (OPEN_STATUSES.includes(getStatus(order)) && getStatus(order) !== targetStatus) {
    const [status] = (await operator.get(`/operator/orders/${order.id}`)).body.nextStatuses;
    await operator
      .post(`/operator/orders/${order.id}/status`)
      .send({ status, expectedStatus: getStatus(order) })
      .expect(200);
    enterStatus(step, status);
  }
}

export function dispatchOrder(step: OrderStep) {
  return advanceToStatus(step, 'out_for_delivery');
}

export async function purchaseLine(step: OrderStep) {
  const { order, line } = step;
  if (getStatus(order) === 'placed' && step.amount % 4 > 0) {
    await advanceToStatus(step, 'confirmed');
  }
  const isAllowed = getStatus(order) === 'confirmed' && !line.isPurchased;
  await sendTwice(
    step,
    step.operator,
    '/operator/purchases',
    { lines: [{ lineId: line.id, unitCostUsd: 7.25 }] },
    isAllowed,
  );
  if (isAllowed) {
    line.isPurchased = true;
    advanceIfPurchased(order, [line]);
  }
}

export async function cancelUnits(step: OrderStep) {
  const { order, line, amount } = step;
  const quantity = 1 + (amount % 2);
  const reason = ['supplier_unavailable', 'lost_or_damaged'][amount % 7] ?? 'shopper_request';
  const cancelsOrder = order.lines.length === 1 && quantity === line.quantity;
  const isAllowed =
    !order.exchangedReturn &&
    quantity <= line.quantity &&
    (cancelsOrder ? CANCELLABLE_STATUSES : UNDISPATCHED_STATUSES).includes(getStatus(order));

  await changeOrder(
    step,
    'line-cancellations',
    { lines: [{ lineId: line.id, quantity }], reason },
    isAllowed,
  );

  if (isAllowed && cancelsOrder) {
    enterStatus(step, 'cancelled', reason);
  } else if (isAllowed) {
    const { discountCents = 0 } = line;
    line.discountCents = discountCents - getTakenDiscountCents(discountCents, line.quantity, quantity);
    line.quantity -= quantity;
    order.lines = order.lines.filter((orderLine) => orderLine.quantity > 0);
    order.deliveryCents = Math.min(order.deliveryCents, getDeliveryCents(order.lines));
    releaseUnits(step, line.variant, quantity, reason);
    advanceIfPurchased(order);
  }
}

export async function splitOrder(step: OrderStep) {
  const { order, line } = step;
  const isAllowed = order.lines.length > 1 && UNDISPATCHED_STATUSES.includes(getStatus(order));

  const { id } = await changeOrder(step, 'split', { lineIds: [line.id] }, isAllowed);

  if (isAllowed) {
    const keptLines = order.lines.filter((orderLine) => orderLine !== line);
    const keptCents = Math.round(
      (order.deliveryCents * getWeightGrams(keptLines)) / getWeightGrams(order.lines),
    );
    const newOrder = {
      ...order,
      id,
      lines: [line],
      deliveryCents: order.deliveryCents - keptCents,
      changes: [...order.changes],
    };
    Object.assign(order, { lines: keptLines, deliveryCents: keptCents });
    step.orders.push(newOrder);
    advanceIfPurchased(order);
    advanceIfPurchased(newOrder);
  }
}

export async function recordAttempt(step: OrderStep) {
  const { changes } = step.order;
  if (step.amount % 4 > 0) {
    await dispatchOrder(step);
  }
  const isAllowed =
    getStatus(step.order) === 'out_for_delivery' && changes.filter(({ isAttempt }) => isAttempt).length < 2;
  await changeOrder(step, 'delivery-attempts', { outcome: 'absent' }, isAllowed);
  if (isAllowed) {
    changes.push({ status: changes.at(-2)!.status, isAttempt: true });
  }
}

export async function revertStatus(step: OrderStep) {
  const { order } = step;
  const expectedStatus = getStatus(order);
  const isAllowed =
    !['placed', 'cancelled', 'delivery_failed'].includes(expectedStatus) &&
    order.settlementId === undefined &&
    step.returns.every((orderReturn) => orderReturn.order !== order);
  await changeOrder(step, 'revert-status', { expectedStatus, reason: 'marked_by_mistake' }, isAllowed);
  if (isAllowed) {
    const { purchasedLines = [] } = order.changes.pop()!;
    order.lines.filter((line) => purchasedLines.includes(line)).forEach((line) => (line.isPurchased = false));
  }
}

export async function reviseArrival(step: OrderStep) {
  const arrival = { earliestDate: '2027-02-01', latestDate: `2027-02-1${step.amount % 10}` };
  await changeOrder(step, 'arrival-revisions', { arrival }, OPEN_STATUSES.includes(getStatus(step.order)));
}

export async function disposeLine(step: OrderStep) {
  const { order, line, amount } = step;
  if (amount % 3 === 0 && OPEN_STATUSES.includes(getStatus(order))) {
    await dispatchOrder(step);
    const update = {
      expectedStatus: 'out_for_delivery',
      status: 'delivery_failed',
      reason: 'refused_at_door',
    };
    await step.operator.post(`/operator/orders/${order.id}/status`).send(update).expect(200);
    enterStatus(step, 'delivery_failed');
  }
  const disposition = amount % 2 === 0 ? 'restocked' : 'written_off';
  const isAllowed = getStatus(order) === 'delivery_failed' && !line.isDisposed;
  await changeOrder(step, 'dispositions', { lines: [{ lineId: line.id, disposition }] }, isAllowed);
  if (isAllowed) {
    line.isDisposed = true;
    restockUnits(line.variant, disposition === 'restocked' ? line.quantity : 0);
  }
}
