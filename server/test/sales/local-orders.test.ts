import { describe, expect, it } from 'vitest';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import {
  advanceOrder,
  changeStatus,
  fillCart,
  placeTestOrder,
  setDeliveryRate,
  TEST_ADDRESS,
  type TestLine,
} from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

describe('local items first', () => {
  /** Delivery is a flat $3. */
  async function createCartFixture(lines: TestLine[] = [{ priceCents: 3000 }, { isLocal: true }]) {
    const server = await createTestServer();
    const shopper = createShopper(server);
    setDeliveryRate(server);
    const { body: address } = await shopper.post('/addresses').send(TEST_ADDRESS);
    await fillCart(server, shopper, lines);
    const submitOrder = (expectedTotalUsd: number, deliverLocalItemsFirst?: boolean) =>
      shopper
        .post('/orders')
        .set('Idempotency-Key', 'key')
        .send({ addressId: address.id, expectedTotalUsd, deliverLocalItemsFirst });
    return { shopper, submitOrder };
  }

  it('is offered for a mixed cart, with both dates and subtotals', async () => {
    const { shopper } = await createCartFixture();

    expect((await shopper.get('/cart')).body.separateShipments).toMatchObject({
      local: { subtotalUsd: 10, arrivalWindow: { latestAt: '2027-01-10T08:00:00.000Z' } },
      foreign: { subtotalUsd: 30, arrivalWindow: { latestAt: '2027-01-22T08:00:00.000Z' } },
    });
  });

  it('is not the default', async () => {
    const { submitOrder } = await createCartFixture();

    expect((await submitOrder(43).expect(200)).body).toMatchObject({ isLocal: false, linkedOrderIds: [] });
  });

  it('places two linked orders, each with its own delivery charge', async () => {
    const { shopper, submitOrder } = await createCartFixture();

    await submitOrder(46, true).expect(200);

    expect((await shopper.get('/orders')).body.items).toMatchObject([
      { id: '2', isLocal: false, totalUsd: 33, linkedOrderIds: ['1'], invoice: { number: 'INV-000002' } },
      { id: '1', isLocal: true, totalUsd: 13, linkedOrderIds: ['2'], invoice: { number: 'INV-000001' } },
    ]);
  });

  it('returns 409 for the total of one delivery', async () => {
    const { submitOrder } = await createCartFixture();

    expect((await submitOrder(43, true).expect(409)).body.code).toBe('total_changed');
  });

  it('returns the local order again for a repeated key', async () => {
    const { submitOrder } = await createCartFixture();
    const { body: order } = await submitOrder(46, true);

    expect((await submitOrder(46, true)).body).toEqual(order);
  });

  it('places one order for a cart that is not mixed', async () => {
    const { submitOrder } = await createCartFixture([{ isLocal: true }]);

    expect((await submitOrder(13, true).expect(200)).body.linkedOrderIds).toEqual([]);
  });
});

describe('an order of only Lebanese stores', () => {
  it.each([
    [true, 200],
    [false, 409],
  ])(
    'with a second line of isLocal %s, answers %i to going straight out',
    async (isLocal, expectedStatusCode) => {
      const { operator, order } = await createMultiLineFixture(
        [{ isLocal: true }, { isLocal }],
        'purchased_from_supplier',
      );

      await changeStatus(operator, order.id, 'purchased_from_supplier', 'out_for_delivery').expect(
        expectedStatusCode,
      );
    },
  );

  it('returns to purchased after an attempt', async () => {
    const { operator, order, changeOrder } = await createMultiLineFixture(
      [{ isLocal: true }],
      'purchased_from_supplier',
    );
    await changeStatus(operator, order.id, 'purchased_from_supplier', 'out_for_delivery');

    expect((await changeOrder('delivery-attempts', { outcome: 'absent' })).body.status).toBe(
      'purchased_from_supplier',
    );
  });

  it('never announces Lebanon', async () => {
    const { shopper } = await createMultiLineFixture([{ isLocal: true }], 'delivered');

    expect(JSON.stringify(await readNotifications(shopper))).not.toMatch(/Lebanon|لبنان/);
  });

  async function createPurchasedPair() {
    const { server, operator } = await createMultiLineFixture([{ isLocal: true }], 'purchased_from_supplier');
    await advanceOrder(operator, (await placeTestOrder(server)).order.id, 'purchased_from_supplier');
    server.runWorkerTasksInline();
    return operator;
  }

  it('goes out in a bulk change that skips a foreign order', async () => {
    const operator = await createPurchasedPair();

    const { body } = await operator
      .post('/operator/orders/status')
      .send({ orderIds: ['2', '1'], expectedStatus: 'purchased_from_supplier', status: 'out_for_delivery' });

    expect(body).toEqual({ changedCount: 1, skippedOrderNumbers: ['W-10002'] });
  });

  it('is on the courier sheet once purchased, unlike a foreign order', async () => {
    const operator = await createPurchasedPair();

    expect((await operator.get('/operator/courier-sheet')).text.match(/W-\d+/g)).toEqual(['W-10001']);
  });
});
