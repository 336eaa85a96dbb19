import { expect, it } from 'vitest';
import {
  createTestProduct,
  createTestVariant,
  getVariantStock,
  setVariantColumn,
} from '../support/catalog.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { advanceReturn, completeReturn } from '../support/returns.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

/** A delivered $10 shirt in size M. L costs the same, and XL more. */
async function createExchangeFixture() {
  const server = await createTestServer();
  const operator = createOperator(server);
  const [medium, large, extraLarge] = createTestProduct(server, {
    variants: [
      { options: { size: 'M' } },
      { options: { size: 'L' } },
      { options: { size: 'XL' }, priceCents: 1001 },
    ],
  }).variants;
  const { shopper, order } = await placeTestOrder(server, { variant: medium });
  await advanceOrder(operator, order.id, 'delivered');

  const requestExchange = (exchangeVariantId = large.id, reason = 'wrong_size') =>
    shopper
      .post(`/orders/${order.id}/returns`)
      .send({ lines: [{ lineId: order.lines[0].id, quantity: 1, exchangeVariantId }], reason });

  async function approveExchange() {
    await advanceReturn(operator, (await requestExchange().expect(200)).body.id, ['approved']);
    return (await shopper.get('/orders/2').expect(200)).body;
  }

  return { server, operator, shopper, medium, large, extraLarge, requestExchange, approveExchange };
}

it('places a linked order with nothing to pay', async () => {
  const { server, large, approveExchange } = await createExchangeFixture();

  expect(await approveExchange()).toMatchObject({
    status: 'placed',
    totalUsd: 0,
    linkedOrderIds: ['1'],
    lines: [{ variantId: large.id, options: { size: 'L' } }],
  });
  expect(getVariantStock(server, large.id)).toBe(99);
});

it('tells the courier which item to take back', async () => {
  const { server, operator, approveExchange } = await createExchangeFixture();
  server.runWorkerTasksInline();

  await advanceOrder(operator, (await approveExchange()).id, 'out_for_delivery');

  expect((await operator.get('/operator/courier-sheet')).text).toContain('1 × Linen shirt, M');
});

it('tells the shopper to hand over the returned item', async () => {
  const { operator, shopper, approveExchange } = await createExchangeFixture();

  await advanceOrder(operator, (await approveExchange()).id, 'out_for_delivery');

  expect((await shopper.get('/notifications')).body.items[0].body.en).toContain(
    'Give the courier what you are returning.',
  );
});

it('completes with no refund and no credit note', async () => {
  const { operator, requestExchange } = await createExchangeFixture();
  await requestExchange();

  expect(await completeReturn(operator, '1', { refundMethod: undefined })).toMatchObject({
    refundUsd: 0,
    payments: [],
    creditNotes: [],
  });
});

it('offers the variants in stock that cost no more', async () => {
  const { shopper, medium, large } = await createExchangeFixture();

  const { body } = await shopper.get('/orders/1/exchange-options');

  expect(body.items[0].variants).toMatchObject([{ variantId: medium.id }, { variantId: large.id }]);
});

it('returns 409 for a variant that costs more', async () => {
  const { extraLarge, requestExchange } = await createExchangeFixture();

  expect((await requestExchange(extraLarge.id).expect(409)).body.code).toBe('exchange_unavailable');
});

it("returns 409 for another product's variant", async () => {
  const { server, requestExchange } = await createExchangeFixture();

  await requestExchange(createTestVariant(server).id).expect(409);
});

it.each([
  ['wrong_size', 409],
  ['damaged', 200],
])('for the same variant and reason %s returns %i', async (reason, expectedStatusCode) => {
  const { medium, requestExchange } = await createExchangeFixture();

  await requestExchange(medium.id, reason).expect(expectedStatusCode);
});

it('is not approved once the variant has sold out', async () => {
  const { server, operator, large, requestExchange } = await createExchangeFixture();
  await requestExchange();
  setVariantColumn(server, large.id, 'stock', 0);

  await operator
    .post('/operator/returns/1/status')
    .send({ expectedStatus: 'requested', status: 'approved' })
    .expect(409);
});

it('can be approved as a refund instead', async () => {
  const { operator, shopper, requestExchange } = await createExchangeFixture();
  await requestExchange();

  expect((await advanceReturn(operator, '1', ['approved'], { refundInstead: true })).refundUsd).toBe(10);
  await shopper.get('/orders/2').expect(404);
});

it('cancels its order when the return is cancelled', async () => {
  const { shopper, approveExchange } = await createExchangeFixture();
  await approveExchange();

  expect((await shopper.post('/returns/1/cancel')).body.exchangeOrder.status).toBe('cancelled');
});

it('cannot be cancelled once its order has shipped', async () => {
  const { operator, shopper, approveExchange } = await createExchangeFixture();
  await advanceOrder(operator, (await approveExchange()).id, 'in_transit');

  await shopper.post('/returns/1/cancel').expect(409);
});

it('reopens as a refund when its order is cancelled', async () => {
  const { operator, shopper, approveExchange } = await createExchangeFixture();
  await approveExchange();
  await advanceReturn(operator, '1', ['received', 'completed']);

  await shopper.post('/orders/2/cancel').expect(200);

  expect((await operator.get('/operator/returns/1')).body).toMatchObject({ status: 'received', owedUsd: 10 });
});

it('refunds a returned replacement against the invoice that paid for it', async () => {
  const { operator, shopper, approveExchange } = await createExchangeFixture();
  const { id, lines } = await approveExchange();
  await advanceOrder(operator, id, 'delivered');
  await shopper
    .post(`/orders/${id}/returns`)
    .send({ lines: [{ lineId: lines[0].id, quantity: 1 }], reason: 'wrong_size' })
    .expect(200);

  expect((await completeReturn(operator, '2')).creditNotes).toMatchObject([{ orderId: '1', amountUsd: 10 }]);
});
