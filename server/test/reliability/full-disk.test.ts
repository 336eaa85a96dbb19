import { readdirSync } from 'node:fs';
import { expect, it, vi } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { createTestImage } from '../support/images.js';
import { advanceOrder, placeTestOrder, prepareCheckout } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';
import { expectBalancedLedger } from './ledger.js';

const STORAGE_FULL = { status: 507, code: 'storage_full' };

/** Makes every write that needs a new database page fail with SQLITE_FULL. Returns the function that undoes it. */
function fillDisk({ context: { database } }: TestServer) {
  database.connection.exec('VACUUM; PRAGMA max_page_count = 1');
  return () => database.connection.pragma('max_page_count = 1000000');
}

/** The order's first rows fit in existing pages; its line, with a title longer than a page, does not. */
async function prepareLargeCheckout() {
  const server = await createTestServer();
  const [variant] = createTestProduct(server, { title: { en: 'shirt '.repeat(1000), ar: '' } }).variants;
  return { server, ...(await prepareCheckout(server, { variant })) };
}

it('refuses a checkout and writes no part of it', async () => {
  const { server, shopper, cart, submitOrder } = await prepareLargeCheckout();
  fillDisk(server);

  expect((await submitOrder()).body).toMatchObject(STORAGE_FULL);

  expect((await shopper.get('/orders')).body.items).toEqual([]);
  expect((await shopper.get('/cart')).body).toEqual(cart);
  expectBalancedLedger(server.context.database);
});

it('accepts the same checkout once space is free, with no gap in invoice numbers', async () => {
  const { server, submitOrder } = await prepareLargeCheckout();
  const freeDisk = fillDisk(server);
  await submitOrder({ idempotencyKey: 'key' }).expect(507);

  freeDisk();

  expect((await submitOrder({ idempotencyKey: 'key' })).body.invoice.number).toBe('INV-000001');
});

it('rolls back an operator write whose audit entry does not fit', async () => {
  const server = await createTestServer();
  const operator = createOperator(server);
  const setBaseUsd = (baseUsd: number) =>
    operator.put('/operator/delivery-rates/beirut').send({ baseUsd, perKgUsd: 0, available: true });
  fillDisk(server);

  let acceptedBaseUsd = 0;
  while ((await setBaseUsd(acceptedBaseUsd + 1)).ok) {
    acceptedBaseUsd += 1;
  }

  await setBaseUsd(acceptedBaseUsd + 1).expect(507);
  expect((await server.guest.get('/delivery-rates')).body.items).toContainEqual(
    expect.objectContaining({ governorate: 'beirut', baseUsd: acceptedBaseUsd }),
  );
});

it('keeps no file of an upload that does not fit', async () => {
  const server = await createTestServer();
  const { mediaStore, dataDirectory } = server.context;
  const writeImage = mediaStore.writeImage.bind(mediaStore);
  vi.spyOn(mediaStore, 'writeImage').mockImplementation(async (url, content) => {
    await writeImage(url, content);
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });

  const { body } = await createShopper(server)
    .post('/media')
    .field('purpose', 'post')
    .attach('file', await createTestImage().toBuffer(), 'photo.jpg');

  expect(body).toMatchObject(STORAGE_FULL);
  expect(readdirSync(`${dataDirectory}/media/public`)).toEqual([]);
});

it('sends an SMS once although its job cannot be marked as done', async () => {
  const server = await createTestServer();
  const { database, smsSender } = server.context;
  const { order } = await placeTestOrder(server);
  await advanceOrder(createOperator(server), order.id, 'out_for_delivery');
  database.connection.pragma('query_only = ON');

  const jobCompletion = server.runDueJobs();
  await vi.waitUntil(() => server.logLines.some((line) => line.includes('send_delivery_sms')), 30_000);
  database.connection.pragma('query_only = OFF');
  await jobCompletion;

  expect(smsSender.sentMessages).toHaveLength(1);
});
