import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSalesReport } from '#api/finance/sales-reports/sales-report.worker.js';
import { getVariantStock } from '../support/catalog.js';
import { expectBalancedLedger } from './ledger.js';
import {
  advanceReturn,
  cancelReturn,
  requestReturn,
  reverseSettlement,
  settleOrder,
} from './sequences/cash-steps.js';
import {
  cancelUnits,
  changeStatus,
  dispatchOrder,
  disposeLine,
  purchaseLine,
  recordAttempt,
  revertStatus,
  reviseArrival,
  splitOrder,
} from './sequences/order-steps.js';
import { expectEarningsMatchModel, recordPayout, reversePayout } from './sequences/seller-steps.js';
import {
  createShop,
  getStatus,
  getTotalCents,
  type OrderStep,
  type Shop,
  sumBy,
} from './sequences/shop-model.js';
import {
  addToCart,
  changePrice,
  changeStock,
  checkOut,
  orderSeveralVariants,
} from './sequences/shopping-steps.js';
import { SEED, SEQUENCE_COUNT } from './settings.js';

/** The steps whose request the model expects to be accepted in some states and refused in others. */
const GUARDED_STEPS = [
  checkOut,
  purchaseLine,
  cancelUnits,
  splitOrder,
  recordAttempt,
  revertStatus,
  reviseArrival,
  disposeLine,
  requestReturn,
  advanceReturn,
  cancelReturn,
  settleOrder,
  reverseSettlement,
  recordPayout,
  reversePayout,
];
const OTHER_STEPS = [
  addToCart,
  orderSeveralVariants,
  orderSeveralVariants,
  changePrice,
  changeStock,
  changeStatus,
  dispatchOrder,
];

const stepArbitrary = fc.record({
  runStep: fc.constantFrom<((step: OrderStep) => Promise<void>)[]>(...GUARDED_STEPS, ...OTHER_STEPS),
  shopperIndex: fc.nat(1),
  variantIndex: fc.nat(2),
  /** Counts back from the newest order. */
  orderOffset: fc.nat(3),
  amount: fc.noBias(fc.integer({ min: 1, max: 100_000 })),
});

function expectModelState({ server, variants, orders }: Shop) {
  const storedOrders = server.context.database.listRows<{ status: string; totalCents: number }>(
    'SELECT status, total_cents AS totalCents FROM orders ORDER BY id',
  );
  expect(variants.map(({ id }) => getVariantStock(server, id))).toEqual(variants.map(({ stock }) => stock));
  expect(storedOrders).toEqual(
    orders.map((order) => ({ status: getStatus(order), totalCents: getTotalCents(order) })),
  );
  for (const { agreement } of orders) {
    const agreedOrders = storedOrders.filter((_order, index) => orders[index].agreement === agreement);
    expect(sumBy(agreedOrders, ({ totalCents }) => totalCents)).toBeLessThanOrEqual(agreement.totalCents);
  }
}

function expectReportMatchesModel({ server, orders, returns }: Shop) {
  const report = buildSalesReport(server.context.database, { from: '2027-01-01', to: '2027-01-31' });
  const deliveredOrders = orders.filter((order) => getStatus(order) === 'delivered');
  const refundedReturns = returns.filter(({ status, isExchange }) => status === 'completed' && !isExchange);
  const refundedDeliveryUsd = report.stores.at(-1)!.refundsUsd;

  expect(report.salesUsd).toBe(sumBy(deliveredOrders, getTotalCents) / 100);
  expect(report.refundsUsd - refundedDeliveryUsd).toBeCloseTo(
    sumBy(refundedReturns, ({ line, discountCents }) => line.priceCents - discountCents) / 100,
    3,
  );
  for (const name of [
    'salesUsd',
    'refundsUsd',
    'costUsd',
    'courierFeesUsd',
    'vatUsd',
    'marginUsd',
  ] as const) {
    expect(sumBy(report.days, (day) => day[name])).toBeCloseTo(report[name], 3);
    expect(sumBy(report.stores, (store) => store[name])).toBeCloseTo(report[name], 3);
  }
}

it('keeps stock, money and document numbers balanced through any sequence of operations', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
    async (steps) => {
      const shop = await createShop();
      const { server, shoppers, variants, orders } = shop;
      await orderSeveralVariants({
        ...shop,
        shopper: shoppers[0],
        variant: variants[0],
        amount: 2,
        recordOutcome() {},
      });

      for (const { runStep, shopperIndex, variantIndex, orderOffset, amount } of steps) {
        const order = orders.at(-1 - (orderOffset % orders.length))!;
        await runStep({
          ...shop,
          shopper: shoppers[shopperIndex],
          variant: variants[variantIndex],
          order,
          line: order.lines[variantIndex % order.lines.length],
          amount,
          recordOutcome: (isAccepted) => outcomes.add(`${runStep.name} ${isAccepted}`),
        });

        expectBalancedLedger(server.context.database);
        expectModelState(shop);
        expectReportMatchesModel(shop);
        expectEarningsMatchModel(shop);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });

  const expectedOutcomes = GUARDED_STEPS.flatMap(({ name }) => [`${name} true`, `${name} false`]);
  expect([...outcomes]).toEqual(expect.arrayContaining(expectedOutcomes));
});
