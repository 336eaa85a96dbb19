import { createSettlement } from '#api/finance/settlements/settlements.service.js';
import { calculateCashDue, type Order } from '#api/sales/orders/order.js';
import { requestReturn } from '#api/sales/return-handling/return-requests.service.js';
import type { DemoContext } from './demo-shoppers.js';

const COURIER_FEE_USD = 2;

export function settleDemoOrder(context: DemoContext, order: Order): void {
  const { usd, lbp } = calculateCashDue(order);
  createSettlement(context, {
    courierId: context.courierId,
    orderIds: [order.id],
    receivedUsd: usd - COURIER_FEE_USD,
    receivedLbp: lbp,
    feeUsd: COURIER_FEE_USD,
    note: '',
  });
}

export function requestDemoReturn(context: DemoContext, { id, userId, lines }: Order): void {
  requestReturn(context, userId ?? '', id, {
    lines: lines.map((line) => ({ lineId: line.id, quantity: line.quantity })),
    reason: 'wrong_size',
    note: 'They pinch at the toes. I only tried them on indoors.',
    photos: [],
  });
}
