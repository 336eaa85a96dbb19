import { expect, it } from 'vitest';
import { createTestVariant } from '../support/catalog.js';
import { prepareCheckout } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

/** The current rate is 150,000 and delivery is $3. */
async function submitOrderAtRate(priceCents: number, expectedLbpPerUsd: number | null) {
  const server = await createTestServer();
  await createOperator(server).patch('/operator/settings').send({ lbpPerUsd: 150_000 }).expect(200);
  const { shopper, address } = await prepareCheckout(server, {
    variant: createTestVariant(server, { priceCents }),
  });
  const request = { addressId: address.id, expectedTotalUsd: (priceCents + 300) / 100, expectedLbpPerUsd };
  return (await shopper.post('/orders').set('Idempotency-Key', 'key').send(request)).body;
}

it.each([89_500, null])('refuses an order whose cash was shown at rate %s', async (expectedLbpPerUsd) => {
  expect(await submitOrderAtRate(2040, expectedLbpPerUsd)).toMatchObject({
    status: 409,
    code: 'exchange_rate_changed',
  });
});

it('places an order whose cash was shown at the current rate', async () => {
  expect((await submitOrderAtRate(2040, 150_000)).cashDue).toEqual({ usd: 23, lbp: 60_000 });
});

it('places an order of whole dollars whatever the rate was', async () => {
  expect((await submitOrderAtRate(2000, 89_500)).cashDue).toEqual({ usd: 23, lbp: 0 });
});
