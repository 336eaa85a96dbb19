import { expect, it } from 'vitest';
import { buildSalesReport } from '#api/finance/sales-reports/sales-report.worker.js';
import { DAY_MS } from '#clock.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { listAllItems } from '../support/pages.js';
import { completeReturn } from '../support/returns.js';
import { createSeller, createSellerOrderFixture } from '../support/sellers.js';
import { signInAs } from '../support/users.js';

/** Three delivered shirts at $19.99: $59.97, of which $9.00 is commission and $50.97 the seller's. */
async function createFixture() {
  const fixture = await createSellerOrderFixture('delivered');
  const { server, seller, operator, shopper, lineId } = fixture;
  const signInOperator = () => signInAs(server, operator.id);
  return {
    ...fixture,
    signInOperator,
    closeReturnWindow: () => server.clock.advanceTime(15 * DAY_MS),
    readEarnings: async () => (await signInAs(server, seller.id).get('/seller/earnings').expect(200)).body,
    recordPayout: (fields: object) =>
      signInOperator()
        .post('/operator/stores/1/payouts')
        .send({ method: 'cash', ...fields }),
    returnOneUnit: (fields = {}) =>
      shopper
        .post('/orders/1/returns')
        .send({ lines: [{ lineId, quantity: 1, ...fields }], reason: 'damaged' })
        .expect(200),
  };
}

it('is pending from delivery', async () => {
  expect(await (await createFixture()).readEarnings()).toEqual({
    pendingUsd: 50.97,
    payableUsd: 0,
    paidUsd: 0,
  });
});

it('is payable once the return window closes', async () => {
  const { closeReturnWindow, readEarnings } = await createFixture();

  closeReturnWindow();

  expect(await readEarnings()).toEqual({ pendingUsd: 0, payableUsd: 50.97, paidUsd: 0 });
});

it('is gone when the delivery is reverted', async () => {
  const { operator, readEarnings } = await createFixture();

  await operator
    .post('/operator/orders/1/revert-status')
    .send({ expectedStatus: 'delivered', reason: 'marked_by_mistake' })
    .expect(200);

  expect((await readEarnings()).pendingUsd).toBe(0);
});

it("keeps a line's commission when the store's changes", async () => {
  const { server, seller, operator, variant } = await createFixture();

  await operator.patch('/operator/stores/1/seller').send({ commissionPercent: 12.5 }).expect(200);
  await advanceOrder(operator, (await placeTestOrder(server, { variant })).order.id, 'delivered');

  expect(await listAllItems(seller, '/seller/earnings/entries')).toMatchObject([
    { commissionPercent: 12.5, commissionUsd: 2.5, earningsUsd: 17.49 },
    { commissionPercent: 15, commissionUsd: 9, earningsUsd: 50.97 },
  ]);
});

it('leaves no cent behind when the units come back one by one', async () => {
  const { operator, returnOneUnit, readEarnings } = await createFixture();

  for (let count = 0; count < 3; count++) {
    await completeReturn(operator, (await returnOneUnit()).body.id);
  }

  expect(await readEarnings()).toEqual({ pendingUsd: 0, payableUsd: 0, paidUsd: 0 });
});

it('counts an exchanged unit once', async () => {
  const { operator, variant, returnOneUnit, readEarnings } = await createFixture();
  await returnOneUnit({ exchangeVariantId: variant.id });

  const { exchangeOrder } = await completeReturn(operator, '1');
  await advanceOrder(operator, exchangeOrder.id, 'delivered');

  expect((await readEarnings()).pendingUsd).toBe(50.97);
});

it('takes a return back after the payout', async () => {
  const { returnOneUnit, closeReturnWindow, recordPayout, signInOperator, readEarnings } =
    await createFixture();
  await returnOneUnit();
  closeReturnWindow();
  await recordPayout({ amountUsd: 50.97 }).expect(200);

  await completeReturn(signInOperator(), '1');

  expect(await readEarnings()).toEqual({ pendingUsd: 0, payableUsd: -16.99, paidUsd: 50.97 });
});

it('refuses to pay out what is still pending', async () => {
  await (await createFixture()).recordPayout({ amountUsd: 1 }).expect(409);
});

it('refuses the second of two operators who record the same payout', async () => {
  const { closeReturnWindow, recordPayout } = await createFixture();
  closeReturnWindow();
  await recordPayout({ amountUsd: 20, expectedPaidUsd: 0 }).expect(200);

  await recordPayout({ amountUsd: 20, expectedPaidUsd: 0 }).expect(409);
});

it('makes a reversed payout payable again', async () => {
  const { closeReturnWindow, recordPayout, signInOperator, readEarnings } = await createFixture();
  closeReturnWindow();
  const { body: payout } = await recordPayout({ amountUsd: 20 });

  await signInOperator().post(`/operator/payouts/${payout.id}/reverse`).expect(200);

  expect(await readEarnings()).toMatchObject({ payableUsd: 50.97, paidUsd: 0 });
});

it("shows another seller none of the store's money", async () => {
  const { server, closeReturnWindow, recordPayout } = await createFixture();
  closeReturnWindow();
  await recordPayout({ amountUsd: 20 }).expect(200);

  const otherSeller = createSeller(server);

  await otherSeller.get('/seller/earnings').expect(200, { pendingUsd: 0, payableUsd: 0, paidUsd: 0 });
  expect(await listAllItems(otherSeller, '/seller/earnings/entries')).toEqual([]);
  expect(await listAllItems(otherSeller, '/seller/payouts')).toEqual([]);
});

it("reports the seller's earnings as the cost of the sale", async () => {
  const { server, operator, returnOneUnit } = await createFixture();
  await completeReturn(operator, (await returnOneUnit()).body.id);

  const report = buildSalesReport(server.context.database, { from: '2027-01-01', to: '2027-01-31' });

  expect(report.costUsd).toBe(33.98);
});
