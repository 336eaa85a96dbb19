import { expect } from 'vitest';
import { getEarnings } from '#api/sellers/earnings/earnings.repository.js';
import { getTimestamp } from '#clock.js';
import { COMMISSION_PERCENT, getStatus, type OrderStep, sendTwice, type Shop, sumBy } from './shop-model.js';

/** The seller supplies the local variant, and earns on each delivered unit that has not come back. */
function getEarnedCents({ orders, returns }: Shop) {
  const lines = orders.filter((order) => getStatus(order) === 'delivered').flatMap((order) => order.lines);
  return sumBy(
    lines.filter(({ variant }) => variant.isLocal),
    (line) => {
      const returnedCount = returns.filter((other) => other.line === line && other.wasCompleted).length;
      const priceCents = (line.quantity - returnedCount) * line.priceCents;
      return priceCents - Math.round((priceCents * COMMISSION_PERCENT) / 100);
    },
  );
}

function getPaidCents({ payouts }: Shop) {
  return sumBy(payouts, ({ cents, isReversed }) => (isReversed ? 0 : cents));
}

export function expectEarningsMatchModel(shop: Shop) {
  const { database, clock } = shop.server.context;
  const { pendingUsd, payableUsd, paidUsd } = getEarnings(database, shop.seller.storeId, getTimestamp(clock));

  expect(Math.round(100 * (pendingUsd + payableUsd + paidUsd))).toBe(getEarnedCents(shop));
  expect(paidUsd).toBe(getPaidCents(shop) / 100);
}

export async function recordPayout(step: OrderStep) {
  const { server, operator, seller, payouts, amount } = step;
  // The model's clock stands still, so that orders stay returnable after a payout.
  server.context.database.runStatement('UPDATE earning_entries SET payable_at = created_at');
  const cents = 1 + (amount % 3000);
  const isAllowed = cents <= getEarnedCents(step) - getPaidCents(step);
  const payout = { amountUsd: cents / 100, method: 'cash' };

  const { id } = await sendTwice(
    step,
    operator,
    `/operator/stores/${seller.storeId}/payouts`,
    payout,
    isAllowed,
  );

  if (isAllowed) {
    payouts.push({ id, cents, isReversed: false });
  }
}

export async function reversePayout(step: OrderStep) {
  const payout = step.payouts.at(-1);
  if (payout !== undefined) {
    await sendTwice(step, step.operator, `/operator/payouts/${payout.id}/reverse`, {}, !payout.isReversed);
    payout.isReversed = true;
  }
}
