import { expect, it } from 'vitest';
import { HOUR_MS } from '#clock.js';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

async function createFixture() {
  const server = await createTestServer();
  const [shopper, operator] = [createShopper(server), createOperator(server)];
  await shopper
    .post('/product-requests')
    .send({ link: 'https://example.com/boots', note: 'Size 39' })
    .expect(200);
  const newProduct = {
    storeId: createTestStore(server),
    categoryId: 'shoes',
    title: { en: 'Boots' },
    variants: [{ priceUsd: 80, stock: 1 }],
  };
  const decideRequest = (action: string, body: object) =>
    operator.post(`/operator/product-requests/1/${action}`).send(body);
  return { server, shopper, newProduct, decideRequest };
}

it.each([
  ['example.com/boots?size=39', 'https://example.com/boots?size=39'],
  ['Look at this on Example.com! https://example.com/p/12 شو رأيك', 'https://example.com/p/12'],
])('reads the link in %j', async (link, expectedLink) => {
  const { body } = await createShopper(await createTestServer())
    .post('/product-requests')
    .send({ link });

  expect(body.link).toBe(expectedLink);
});

it.each([{ note: 'Boots' }, { link: 'javascript:alert(1)' }, { link: 'red boots' }])(
  'refuses %o',
  async (request) => {
    await createShopper(await createTestServer())
      .post('/product-requests')
      .send(request)
      .expect(400);
  },
);

it('makes a product from a request, and sends the shopper its price', async () => {
  const { shopper, newProduct, decideRequest } = await createFixture();

  await decideRequest('answer', { newProduct }).expect(200);

  expect(await readNotifications(shopper)).toMatchObject([
    { target: 'products/1', body: { en: 'Boots is $80.00 with customs included, plus delivery.' } },
  ]);
});

it('refuses an answer that the shopper could not buy', async () => {
  const { server, decideRequest } = await createFixture();

  await decideRequest('answer', {
    productId: createTestProduct(server, { variants: [{ stock: 0 }] }).id,
  }).expect(400);
});

it('makes no product for a request that another operator has declined', async () => {
  const { server, newProduct, decideRequest } = await createFixture();
  await decideRequest('decline', { reason: 'Discontinued' }).expect(200);

  await decideRequest('answer', { newProduct }).expect(409);

  expect(await listAllItems(server.guest, '/products')).toEqual([]);
});

it('tells the shopper why a request was declined', async () => {
  const { shopper, decideRequest } = await createFixture();

  await decideRequest('decline', { reason: 'Discontinued' });

  expect(await readNotifications(shopper)).toMatchObject([{ body: { en: 'Discontinued' } }]);
});

it('erases requests with the account', async () => {
  const { server, shopper } = await createFixture();

  await shopper.delete('/me').expect(204);
  server.clock.advanceTime(HOUR_MS);
  await server.runDueJobs();

  expect(await listAllItems(createOperator(server), '/operator/product-requests')).toEqual([]);
});
