import { listHeldOrders } from '#api/finance/courier-accounts/courier-accounts.repository.js';
import type { DemoContext } from './context.js';
import { callAsOperator } from './route-calls.js';

const SETTLEMENT_DAYS = [-35, -31, -28, -24, -21, -17, -14, -10, -7, -3];
const FEE_USD_PER_ORDER = 2;
const SHORTFALL = { day: -7, usd: 5, note: 'Short of $5, to be brought next time.' };

function settleCash(context: DemoContext, courierId: string, shortfall?: typeof SHORTFALL): void {
  const orders = listHeldOrders(context.database, courierId, { limit: 100 }).items;
  if (orders.length === 0) {
    return;
  }
  const feeUsd = FEE_USD_PER_ORDER * orders.length;
  const body = {
    courierId,
    orderIds: orders.map(({ id }) => id),
    receivedUsd: orders.reduce((sum, { cash }) => sum + cash.usd, 0) - feeUsd - (shortfall?.usd ?? 0),
    receivedLbp: orders.reduce((sum, { cash }) => sum + cash.lbp, 0),
    feeUsd,
    note: shortfall?.note,
  };
  callAsOperator(context, 'createSettlement', { body });
}

/** Each courier settles twice a week. */
export function scheduleSettlements(context: DemoContext): void {
  const { capital, regions } = context.courierIds;
  for (const day of SETTLEMENT_DAYS) {
    context.clock.scheduleAction([day, 18], () => {
      settleCash(context, capital);
      settleCash(context, regions, day === SHORTFALL.day ? SHORTFALL : undefined);
    });
  }
}
