import { expect, it } from 'vitest';
import { prepareCheckout } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper, type TestUser } from '../support/users.js';

const idempotencyKey = 'attempt';

async function resolveAttempt(shopper: TestUser) {
  return (await shopper.post('/orders/resolve').set('Idempotency-Key', idempotencyKey).expect(200)).body;
}

it('resolves to the order that the key placed', async () => {
  const { shopper, submitOrder } = await prepareCheckout(await createTestServer());
  const { body: order } = await submitOrder({ idempotencyKey }).expect(200);

  expect(await resolveAttempt(shopper)).toEqual({ order });
});

it('refuses a request that arrives after its key resolved to no order', async () => {
  const { shopper, submitOrder } = await prepareCheckout(await createTestServer());
  expect(await resolveAttempt(shopper)).toEqual({ order: null });

  await submitOrder({ idempotencyKey }).expect(409);

  expect((await shopper.get('/orders')).body.items).toEqual([]);
});

it('places the same cart with a new key', async () => {
  const { shopper, submitOrder } = await prepareCheckout(await createTestServer());
  await resolveAttempt(shopper);

  expect((await submitOrder()).status).toBe(200);
});

it("does not void another shopper's equal key", async () => {
  const server = await createTestServer();
  const { submitOrder } = await prepareCheckout(server);

  await resolveAttempt(createShopper(server));

  expect((await submitOrder({ idempotencyKey })).status).toBe(200);
});

it("does not resolve to another shopper's order", async () => {
  const server = await createTestServer();
  await (await prepareCheckout(server)).submitOrder({ idempotencyKey }).expect(200);

  expect(await resolveAttempt(createShopper(server))).toEqual({ order: null });
});
