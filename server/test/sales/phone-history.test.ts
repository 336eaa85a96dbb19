import { expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createOrderFixture } from '../support/order-fixture.js';
import {
  advanceOrder,
  changeStatus,
  placeTestOrder,
  prepareCheckout,
  TEST_ADDRESS,
} from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

function setBlocked(server: TestServer, phone: string, isBlocked: boolean) {
  return createOperator(server).put('/operator/phone-blocks').send({ phone, isBlocked }).expect(200);
}

async function submitOrder(server: TestServer, shopper = createShopper(server)) {
  return (await (await prepareCheckout(server, { shopper })).submitOrder()).body;
}

it.each([
  ['refused_at_door', 1],
  ['lost_or_damaged', 0],
])("counts another account's delivery that failed for %s as %i refusals", async (reason, refusedCount) => {
  const { server, operator, order } = await createOrderFixture();
  await advanceOrder(operator, order.id, 'out_for_delivery');
  await changeStatus(operator, order.id, 'out_for_delivery', 'delivery_failed', reason);
  await advanceOrder(operator, (await placeTestOrder(server)).order.id, 'delivered');

  const { body } = await operator.get(`/operator/orders/${(await submitOrder(server)).id}`);

  expect(body.phoneHistory).toEqual({ deliveredCount: 1, refusedCount, cancelledCount: 0, isBlocked: false });
});

it('refuses an order to a blocked phone, however it was typed', async () => {
  const server = await createTestServer();
  await setBlocked(server, '٠٣١٢٣٤٥٦', true);

  expect((await submitOrder(server)).code).toBe('phone_blocked');
});

it('refuses an order from an account with a blocked phone', async () => {
  const server = await createTestServer();
  await setBlocked(server, '71 111 222', true);

  expect((await submitOrder(server, createShopper(server, { phone: '+96171111222' }))).code).toBe(
    'phone_blocked',
  );
});

it('keeps a block after the account is erased', async () => {
  const { server, shopper } = await createOrderFixture();
  await setBlocked(server, TEST_ADDRESS.phone, true);
  await shopper.delete('/me').expect(204);
  server.clock.advanceTime(DAY_MS);
  await server.runDueJobs();

  expect((await submitOrder(server)).code).toBe('phone_blocked');
});

it('accepts an order once the phone is unblocked', async () => {
  const server = await createTestServer();
  await setBlocked(server, TEST_ADDRESS.phone, true);

  await setBlocked(server, TEST_ADDRESS.phone, false);

  expect((await submitOrder(server)).status).toBe('placed');
});
