import { describe, expect, it, vi } from 'vitest';
import { type OrderStatus, orderStatusSchema } from '#api/sales/orders/orders.schema.js';
import { MINUTE_MS } from '#clock.js';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, type TestUser } from '../support/users.js';

const STATUSES = orderStatusSchema.options;

function requestStatus(user: TestUser, orderId: string, expectedStatus: OrderStatus, status: OrderStatus) {
  return user
    .post(`/operator/orders/${orderId}/status`)
    .send({ expectedStatus, status, reason: 'Test reason' });
}

async function createOrderInStatus(server: TestServer, status: OrderStatus) {
  const operator = createOperator(server);
  const fixture = await placeTestOrder(server, {
    variant: createTestVariant(server, { stock: 5 }),
    quantity: 2,
  });
  if (status === 'cancelled') {
    await requestStatus(operator, fixture.order.id, 'placed', status).expect(200);
  } else if (status === 'delivery_failed') {
    await advanceOrder(operator, fixture.order.id, 'in_transit');
    await requestStatus(operator, fixture.order.id, 'in_transit', status).expect(200);
  } else {
    await advanceOrder(operator, fixture.order.id, status);
  }
  return { ...fixture, operator };
}

describe('an operator', () => {
  it.each<[OrderStatus, OrderStatus[]]>([
    ['placed', ['confirmed', 'cancelled']],
    ['confirmed', ['purchased_from_supplier', 'cancelled']],
    ['purchased_from_supplier', ['in_transit', 'cancelled']],
    ['in_transit', ['arrived_lebanon', 'delivery_failed']],
    ['arrived_lebanon', ['out_for_delivery', 'delivery_failed']],
    ['out_for_delivery', ['delivered', 'delivery_failed']],
    ['delivered', []],
    ['cancelled', []],
    ['delivery_failed', []],
  ])('moves an order from %s only to %j', async (initialStatus, allowedStatuses) => {
    const server = await createTestServer();

    for (const status of STATUSES) {
      const { operator, order } = await createOrderInStatus(server, initialStatus);
      const response = await requestStatus(operator, order.id, initialStatus, status);
      expect(response.status, status).toBe(allowedStatuses.includes(status) ? 200 : 409);
    }
  });

  it('must give a reason for a failed delivery', async () => {
    const { operator, order } = await createOrderInStatus(await createTestServer(), 'in_transit');

    const { body } = await operator
      .post(`/operator/orders/${order.id}/status`)
      .send({ expectedStatus: 'in_transit', status: 'delivery_failed' });

    expect(body).toMatchObject({ status: 400, errors: [{ path: 'reason' }] });
  });

  it('does not restock a failed delivery', async () => {
    const server = await createTestServer();

    const { variant } = await createOrderInStatus(server, 'delivery_failed');

    expect(getVariantStock(server, variant.id)).toBe(3);
  });

  it('leaves an audit entry', async () => {
    const { operator, order } = await createOrderInStatus(await createTestServer(), 'confirmed');

    const { body } = await operator.get('/operator/audit-entries');

    expect(body.items).toMatchObject([
      { path: `/operator/orders/${order.id}/status`, details: { status: 'confirmed' } },
    ]);
  });
});

describe('a shopper', () => {
  it.each(STATUSES)('cancels from %s only if it is placed', async (status) => {
    const { shopper, order } = await createOrderInStatus(await createTestServer(), status);

    await shopper.post(`/orders/${order.id}/cancel`).expect(status === 'placed' ? 200 : 409);
  });

  it.each(STATUSES)('cannot set any status on an order in %s', async (initialStatus) => {
    const { shopper, order } = await createOrderInStatus(await createTestServer(), initialStatus);

    for (const status of STATUSES) {
      await requestStatus(shopper, order.id, initialStatus, status).expect(403);
    }
  });

  it('cancels once when the request is sent twice at once', async () => {
    const server = await createTestServer();
    const { shopper, order, variant } = await createOrderInStatus(server, 'placed');

    await Promise.all([
      shopper.post(`/orders/${order.id}/cancel`),
      shopper.post(`/orders/${order.id}/cancel`),
    ]);

    expect((await shopper.get(`/orders/${order.id}`)).body.statusHistory).toMatchObject([
      { status: 'placed' },
      { status: 'cancelled' },
    ]);
    expect((await shopper.get('/notifications')).body.items).toMatchObject([
      { title: { en: 'Order cancelled' } },
      { title: { en: 'Order placed' } },
    ]);
    expect(getVariantStock(server, variant.id)).toBe(5);
  });

  it("and an operator's confirmation cannot both succeed", async () => {
    const { shopper, operator, order } = await createOrderInStatus(await createTestServer(), 'placed');

    const responses = await Promise.all([
      shopper.post(`/orders/${order.id}/cancel`),
      requestStatus(operator, order.id, 'placed', 'confirmed'),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('the out-for-delivery SMS', () => {
  it('names the cash amount', async () => {
    const server = await createTestServer();
    await createOrderInStatus(server, 'out_for_delivery');

    await server.runDueJobs();

    expect(server.context.smsSender.sentMessages).toEqual([
      { to: '+9613123456', text: 'Wislet: order W-10001 is out for delivery. Have $23 ready.' },
    ]);
  });

  it('is retried after the gateway was down', async () => {
    const server = await createTestServer();
    vi.spyOn(server.context.smsSender, 'sendSms').mockRejectedValueOnce(new Error('gateway is down'));
    await createOrderInStatus(server, 'out_for_delivery');
    await server.runDueJobs();

    server.clock.advanceTime(MINUTE_MS);
    await server.runDueJobs();

    expect(server.context.smsSender.sentMessages).toHaveLength(1);
  });

  it('is dropped once the order is delivered', async () => {
    const server = await createTestServer();
    await createOrderInStatus(server, 'delivered');

    await server.runDueJobs();

    expect(server.context.smsSender.sentMessages).toEqual([]);
  });
});
