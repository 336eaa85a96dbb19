import { calculatePercentCents } from '../totals/prorate.js';
import { findReturnDeadline } from './order-returns.js';
import type { Order, OrderLine } from './order.js';

export interface Earnings {
  commissionCents: number;
  earningsCents: number;
}

/** What a delivery adds to a seller's earnings. A return's quantity and amounts are negative. */
export interface EarningEntry extends Earnings {
  storeId: string;
  lineId: string;
  returnId: string | null;
  quantity: number;
  payableAt: string;
  createdAt: string;
}

export function isSellerLine({ commissionPercent }: OrderLine): boolean {
  return commissionPercent !== null;
}

/** The shop pays for discounts, so the seller's share is of the full price. */
export function calculateEarnings({
  quantity,
  unitPriceCents,
  commissionPercent,
}: Pick<OrderLine, 'quantity' | 'unitPriceCents' | 'commissionPercent'>): Earnings {
  const priceCents = quantity * unitPriceCents;
  const commissionCents = calculatePercentCents(priceCents, commissionPercent ?? 0);
  return { commissionCents, earningsCents: priceCents - commissionCents };
}

type QuantityChange = Pick<EarningEntry, 'returnId' | 'quantity' | 'createdAt'>;

function listCompletedReturns({ returns }: Order, lineId: string): QuantityChange[] {
  return returns
    .flatMap(({ id, events, lines }) => {
      const completion = events.find(({ status }) => status === 'completed');
      const units = lines.find((line) => line.lineId === lineId);
      return completion && units ? { returnId: id, quantity: -units.quantity, createdAt: completion.at } : [];
    })
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));
}

/** Each entry is the change in the earnings of the units that stay sold, so rounding never accumulates. */
export function listEarningEntries(order: Order): EarningEntry[] {
  const { deliveredAt } = order;
  const payableAt = findReturnDeadline(order);
  if (deliveredAt === null || payableAt === null) {
    return [];
  }
  return order.lines.filter(isSellerLine).flatMap((line) => {
    const sale = { returnId: null, quantity: line.quantity, createdAt: deliveredAt };
    let soldQuantity = 0;
    return [sale, ...listCompletedReturns(order, line.id)].map((change) => {
      const before = calculateEarnings({ ...line, quantity: soldQuantity });
      soldQuantity += change.quantity;
      const after = calculateEarnings({ ...line, quantity: soldQuantity });
      return {
        ...change,
        storeId: line.storeId,
        lineId: line.id,
        payableAt,
        commissionCents: after.commissionCents - before.commissionCents,
        earningsCents: after.earningsCents - before.earningsCents,
      };
    });
  });
}
