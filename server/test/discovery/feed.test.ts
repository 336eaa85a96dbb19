import { expect, it } from 'vitest';
import type { Product } from '#api/catalog/products/products.schema.js';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { createTestProducts, listAllIds, deactivateProduct } from '../support/listings.js';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createShopper, type TestUser } from '../support/users.js';

const CATEGORY_IDS = ['shoes', 'bags', 'audio', 'kitchen', 'makeup', 'toys', 'plants', 'hats'];

/** Each category has one store with 40 products. The shoes are the oldest. */
async function createCatalog() {
  const server = await createTestServer();
  const products = CATEGORY_IDS.flatMap((categoryId) =>
    createTestProducts(server, 40, { categoryId, storeId: createTestStore(server) }),
  );
  return { server, products, shoes: products.slice(0, 3), shopper: createShopper(server) };
}

async function listFirstStoreIds(client: Pick<TestUser, 'get'>) {
  const { body } = await client.get('/feed?limit=12').expect(200);
  return body.items.map((product: Product) => product.store.id) as string[];
}

it('returns an empty page for an empty catalogue', async () => {
  const { guest } = await createTestServer();

  await guest.get('/feed').expect(200, { items: [], nextCursor: null });
});

it('mixes stores for a guest', async () => {
  const { server } = await createCatalog();

  expect(new Set(await listFirstStoreIds(server.guest)).size).toBeGreaterThanOrEqual(7);
});

it('lists each product once while the shopper views and saves between pages', async () => {
  const { products, shopper } = await createCatalog();
  const listedIds: string[] = [];

  let cursor;
  do {
    const { body } = await shopper.get('/feed').query({ cursor, limit: 30 }).expect(200);
    listedIds.push(...body.items.map((product: Product) => product.id));
    await shopper.post(`/products/${body.items[0].id}/views`).expect(204);
    await shopper.put(`/wishlist/items/${body.items[1].id}`).expect(204);
    cursor = body.nextCursor;
  } while (cursor !== null);

  expect(listedIds.sort()).toEqual(products.map((product) => product.id).sort());
});

it.each<[string, (shopper: TestUser, product: Product, server: TestServer) => Promise<unknown>]>([
  ['views', (shopper, product) => shopper.post(`/products/${product.id}/views`)],
  ['saves', (shopper, product) => shopper.put(`/wishlist/items/${product.id}`)],
  ['follows', (shopper, product) => shopper.put(`/stores/${product.storeId}/follow`)],
  ['orders', (shopper, product, server) => placeTestOrder(server, { shopper, variant: product.variants[0] })],
])('favours what the shopper %s without showing only that', async (_signal, showInterest) => {
  const { server, shoes, shopper } = await createCatalog();

  for (const product of shoes) {
    await showInterest(shopper, product, server);
  }

  const shoeCount = (await listFirstStoreIds(shopper)).filter((id) => id === shoes[0].storeId).length;
  expect(shoeCount).toBeGreaterThanOrEqual(4);
  expect(shoeCount).toBeLessThanOrEqual(9);
});

it('ranks a product that other shoppers saved first for a guest', async () => {
  const { server, shoes, shopper } = await createCatalog();

  await shopper.put(`/wishlist/items/${shoes[0].id}`);

  expect((await server.guest.get('/feed')).body.items[0].id).toBe(shoes[0].id);
});

it('ranks a sold-out product after those in stock', async () => {
  const server = await createTestServer();
  createTestProducts(server, 5);
  const soldOut = createTestProduct(server, { variants: [{ stock: 0 }] });

  expect((await listAllIds(server.guest, '/feed')).at(-1)).toBe(soldOut.id);
});

it('omits a product that is withdrawn after the first page', async () => {
  const server = await createTestServer();
  createTestProducts(server, 3);
  const [, secondId, thirdId] = await listAllIds(server.guest, '/feed');
  const { body: firstPage } = await server.guest.get('/feed?limit=1');

  deactivateProduct(server, secondId);

  const { body } = await server.guest.get('/feed').query({ cursor: firstPage.nextCursor });
  expect(body.items).toMatchObject([{ id: thirdId }]);
});

it('returns 400 for a malformed cursor', async () => {
  await (await createTestServer()).guest.get('/feed?cursor=abc').expect(400);
});
