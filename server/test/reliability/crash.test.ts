import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import type { Agent } from 'supertest';
import { expect, it, vi } from 'vitest';
import { buildShopifyCsv } from '../catalog/imports/import-helpers.js';
import { createTestVariant } from '../support/catalog.js';
import { prepareCheckout } from '../support/orders.js';
import { createOperator } from '../support/users.js';
import { expectBalancedLedger } from './ledger.js';
import { createProductionFixture } from './production-server.js';
import { CRASH_ROUND_COUNT } from './settings.js';

const SHOPPER_COUNT = 8;
const WAIT_OPTIONS = { timeout: 50_000, interval: 5 };

type Checkout = Awaited<ReturnType<typeof prepareCheckout>> & { orderIds: number[] };

/** Like the app, it repeats an unanswered order with the same Idempotency-Key. */
async function placeNextOrder(client: Agent, { variant, address, orderIds }: Checkout) {
  if ((await client.get('/cart').expect(200)).body.lines.length === 0) {
    await client.post('/cart/lines').send({ variantId: variant.id, quantity: 1 }).expect(200);
  }
  const { body: order } = await client
    .post('/orders')
    .set('Idempotency-Key', `order-${orderIds.length}`)
    .send({ addressId: address.id, expectedTotalUsd: 13 })
    .expect(200);
  orderIds.push(Number(order.id));
}

/** Returns the error that ended the loop. */
async function placeOrdersUntilFailure(client: Agent, checkout: Checkout) {
  try {
    for (;;) {
      await placeNextOrder(client, checkout);
    }
  } catch (error) {
    return String(error);
  }
}

it('loses and duplicates no acknowledged order when SIGKILL interrupts checkouts', async () => {
  const { server, startProcess } = await createProductionFixture();
  const { database } = server.context;
  await createOperator(server)
    .patch('/operator/settings')
    .send({
      maxPlacedOrderCount: 1_000_000,
      maxOpenOrderValueUsd: 10_000_000,
      maxUnverifiedOrderValueUsd: 10_000_000,
      maxUnverifiedOrderCount: 100_000,
    })
    .expect(200);
  const variant = createTestVariant(server, { stock: 1_000_000 });
  const checkouts: Checkout[] = [];
  while (checkouts.length < SHOPPER_COUNT) {
    checkouts.push({ ...(await prepareCheckout(server, { variant })), orderIds: [] });
  }
  const listAcknowledgedIds = () => checkouts.flatMap(({ orderIds }) => orderIds).sort((a, b) => a - b);

  for (let round = 0; round < CRASH_ROUND_COUNT; round++) {
    const { createClient, sendSignal } = await startProcess();
    const targetCount = listAcknowledgedIds().length + SHOPPER_COUNT;
    const failures = checkouts.map((checkout) =>
      placeOrdersUntilFailure(createClient(checkout.shopper), checkout),
    );
    await vi.waitUntil(() => listAcknowledgedIds().length >= targetCount, WAIT_OPTIONS);
    await delay(randomInt(200));
    await sendSignal('SIGKILL');
    for (const failure of failures) {
      expect(await failure).toMatch(/ECONN|EPIPE|socket hang up|aborted/);
    }
  }
  const { createClient } = await startProcess();
  await Promise.all(checkouts.map((checkout) => placeNextOrder(createClient(checkout.shopper), checkout)));

  expect(database.connection.prepare('SELECT id FROM orders ORDER BY id').pluck().all()).toEqual(
    listAcknowledgedIds(),
  );
  expectBalancedLedger(database);
  expect(database.connection.pragma('integrity_check', { simple: true })).toBe('ok');
});

it('resumes an import that SIGKILL interrupted', async () => {
  const { server, startProcess } = await createProductionFixture();
  const operator = createOperator(server);
  const rows = Array.from({ length: 1000 }, (_, index) => ({ Handle: `shirt-${index}` }));
  await operator
    .post('/operator/catalog-imports')
    .field({ storeName: 'Test Store', categoryId: 'home', priceMultiplier: '1' })
    .attach('file', Buffer.from(buildShopifyCsv(...rows)), 'products.csv')
    .expect(200);
  const getImport = async () => (await operator.get('/operator/catalog-imports/1')).body;
  const { sendSignal } = await startProcess();
  await operator.post('/operator/catalog-imports/1/start').expect(200);
  await vi.waitUntil(async () => (await getImport()).processedCount > 0, WAIT_OPTIONS);

  await sendSignal('SIGKILL');
  await startProcess();

  await vi.waitUntil(async () => (await getImport()).status === 'completed', WAIT_OPTIONS);
  expect((await getImport()).changes).toMatchObject({
    createdProductCount: rows.length,
    unchangedProductCount: 0,
  });
  expectBalancedLedger(server.context.database);
});
