import { describe, expect, it } from 'vitest';
import { createTestVariant } from '../support/catalog.js';
import { advanceOrder, changeStatus, placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

/** Each order is $23.40, paid as $23 + 35,000 LBP. */
async function createCourierFixture() {
  const server = await createTestServer();
  const operator = createOperator(server);
  await operator.patch('/operator/settings').send({ lbpPerUsd: 89_500 }).expect(200);
  const { body: courier } = await operator
    .post('/operator/couriers')
    .send({ name: 'Beirut route' })
    .expect(200);

  async function dispatchOrder(fields: object = { courierId: courier.id }) {
    const { order } = await placeTestOrder(server, {
      variant: createTestVariant(server, { priceCents: 2040 }),
    });
    await advanceOrder(operator, order.id, 'arrived_lebanon');
    return operator
      .post(`/operator/orders/${order.id}/status`)
      .send({ expectedStatus: 'arrived_lebanon', status: 'out_for_delivery', ...fields });
  }

  async function deliverOrder(fields?: object) {
    await changeStatus(
      operator,
      (await dispatchOrder(fields)).body.id,
      'out_for_delivery',
      'delivered',
    ).expect(200);
  }

  return {
    server,
    operator,
    courier,
    dispatchOrder,
    deliverOrder,
    readCourier: async (courierId = courier.id) =>
      (await operator.get(`/operator/couriers/${courierId}`)).body,
    settleOrders: (orderIds: string[], fields: object = {}) =>
      operator
        .post('/operator/settlements')
        .send({ courierId: courier.id, orderIds, receivedUsd: 23, receivedLbp: 35_000, ...fields }),
    revertDelivery: () =>
      operator
        .post('/operator/orders/1/revert-status')
        .send({ expectedStatus: 'delivered', reason: 'marked_by_mistake' }),
  };
}

describe('a courier', () => {
  it('holds the dollars and pounds of delivered orders only', async () => {
    const { deliverOrder, dispatchOrder, readCourier } = await createCourierFixture();
    await deliverOrder();
    await deliverOrder();
    await dispatchOrder();

    expect(await readCourier()).toMatchObject({
      heldOrderCount: 2,
      heldCash: { usd: 46, lbp: 70_000 },
      outOrderCount: 1,
    });
  });

  it('is the built-in record when none is named', async () => {
    const { deliverOrder, readCourier } = await createCourierFixture();

    await deliverOrder({});

    expect(await readCourier('1')).toMatchObject({ isUnnamed: true, heldOrderCount: 1 });
  });

  it('holds nothing once the delivery is reverted', async () => {
    const { deliverOrder, revertDelivery, readCourier } = await createCourierFixture();
    await deliverOrder();

    await revertDelivery().expect(200);

    expect((await readCourier()).heldCash).toEqual({ usd: 0, lbp: 0 });
  });

  it('takes over the cash of an order that is reassigned', async () => {
    const { operator, courier, deliverOrder, readCourier } = await createCourierFixture();
    await deliverOrder({});

    await operator.put('/operator/orders/1/courier').send({ courierId: courier.id }).expect(204);

    expect([await readCourier('1'), await readCourier()]).toMatchObject([
      { heldOrderCount: 0 },
      { heldOrderCount: 1 },
    ]);
  });

  it('takes no order while inactive', async () => {
    const { operator, courier, dispatchOrder } = await createCourierFixture();
    await operator
      .put(`/operator/couriers/${courier.id}`)
      .send({ ...courier, active: false })
      .expect(200);

    expect((await dispatchOrder()).status).toBe(400);
  });

  it('has a sheet of only their own orders', async () => {
    const { server, operator, courier, dispatchOrder } = await createCourierFixture();
    server.runWorkerTasksInline();
    await dispatchOrder({});
    await dispatchOrder();

    expect(
      (await operator.get(`/operator/courier-sheet?courierId=${courier.id}`)).text.match(/W-\d+/g),
    ).toEqual(['W-10002']);
  });
});

describe('a settlement', () => {
  it('is refused with a fee above the dollars held', async () => {
    const { deliverOrder, settleOrders } = await createCourierFixture();
    await deliverOrder();

    const { body } = await settleOrders(['1'], { feeUsd: 23.01 });

    expect(body.errors).toMatchObject([{ path: 'feeUsd' }]);
  });

  it("does not hide another courier's cash behind a surplus", async () => {
    const { operator, deliverOrder, settleOrders } = await createCourierFixture();
    await deliverOrder();
    await deliverOrder({});

    await settleOrders(['1'], { receivedUsd: 100 }).expect(200);

    expect((await operator.get('/operator/dashboard')).body.courierCash).toEqual({ usd: 23, lbp: 35_000 });
  });

  it("leaves a shortfall on the courier's balance", async () => {
    const { deliverOrder, settleOrders, readCourier } = await createCourierFixture();
    await deliverOrder();
    await deliverOrder();

    await settleOrders(['1'], { receivedUsd: 15, receivedLbp: 30_000, feeUsd: 3 }).expect(200);

    expect(await readCourier()).toMatchObject({
      heldCash: { usd: 23, lbp: 35_000 },
      shortfall: { usd: 5, lbp: 5000 },
    });
  });

  it('with no orders pays off a shortfall', async () => {
    const { deliverOrder, settleOrders, readCourier } = await createCourierFixture();
    await deliverOrder();
    await settleOrders(['1'], { receivedUsd: 18 });

    await settleOrders([], { receivedUsd: 5, receivedLbp: 0 }).expect(200);

    expect((await readCourier()).shortfall).toEqual({ usd: 0, lbp: 0 });
  });

  it('covers an order only once', async () => {
    const { deliverOrder, settleOrders } = await createCourierFixture();
    await deliverOrder();

    expect((await settleOrders(['1', '1'])).body.expected).toEqual({ usd: 23, lbp: 35_000 });
    await settleOrders(['1']).expect(409);
  });

  it("returns 409 for another courier's order", async () => {
    const { deliverOrder, settleOrders } = await createCourierFixture();
    await deliverOrder({});

    await settleOrders(['1']).expect(409);
  });

  it('returns 409 when another operator has settled since', async () => {
    const { settleOrders } = await createCourierFixture();
    await settleOrders([], { expectedSettlementCount: 0 }).expect(200);

    await settleOrders([], { expectedSettlementCount: 0 }).expect(409);
  });

  it('stops the delivery from being reverted', async () => {
    const { deliverOrder, settleOrders, revertDelivery } = await createCourierFixture();
    await deliverOrder();
    await settleOrders(['1']);

    await revertDelivery().expect(409);
  });

  it('is reversed, after which the courier holds the cash again', async () => {
    const { operator, deliverOrder, settleOrders, readCourier } = await createCourierFixture();
    await deliverOrder();
    await settleOrders(['1'], { receivedUsd: 2 });

    await operator.post('/operator/settlements/1/reverse').expect(200);

    expect(await readCourier()).toMatchObject({ heldOrderCount: 1, shortfall: { usd: 0, lbp: 0 } });
  });
});

it.each(['UPDATE payments SET cents = 0', 'DELETE FROM payments'])('refuses %s', async (sql) => {
  const { server, deliverOrder } = await createCourierFixture();
  await deliverOrder();

  expect(() => server.context.database.runStatement(sql)).toThrow('append-only');
});
