import { expect, it } from 'vitest';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer, type TestServer } from '../support/test-server.js';

function createProductsAtPrices(server: TestServer, pricesCents: number[]) {
  return server.context.database.runTransaction(() =>
    pricesCents.map((priceCents) => createTestProduct(server, { variants: [{ priceCents }] })),
  );
}

it.each(['newest', 'price_asc', 'price_desc'])(
  'lists each of 100 products with one createdAt and price once, by %s',
  async (sort) => {
    const server = await createTestServer();
    const products = createProductsAtPrices(server, Array(100).fill(1000));

    const items = await listAllItems(server.guest, '/products', { sort, limit: 7 });

    expect(items.map((item) => item.id).sort()).toEqual(products.map((product) => product.id).sort());
  },
);

it.each([
  ['price_asc', [5, 12.5, 12.5, 30]],
  ['price_desc', [30, 12.5, 12.5, 5]],
  ['newest', [12.5, 5, 30, 12.5]],
])('orders by %s across pages', async (sort, expectedPricesUsd) => {
  const server = await createTestServer();
  createProductsAtPrices(server, [1250, 3000, 500, 1250]);

  const items = await listAllItems(server.guest, '/products', { sort, limit: 1 });

  expect(items.map((item) => item.priceUsd)).toEqual(expectedPricesUsd);
});

it('includes both ends of a price range', async () => {
  const server = await createTestServer();
  createProductsAtPrices(server, [998, 999, 1999, 2000]);

  const items = await listAllItems(server.guest, '/products', { minPriceUsd: 9.99, maxPriceUsd: 19.99 });

  expect(items.map((item) => item.priceUsd)).toEqual([19.99, 9.99]);
});

it("includes a category's descendants", async () => {
  const server = await createTestServer();
  const shoes = createTestProduct(server, { categoryId: 'shoes' });
  createTestProduct(server, { categoryId: 'kitchen' });

  const { body } = await server.guest.get('/products?categoryId=fashion');

  expect(body.items).toMatchObject([{ id: shoes.id }]);
});

it('filters by store', async () => {
  const server = await createTestServer();
  const storeId = createTestStore(server);
  const product = createTestProduct(server, { storeId });
  createTestProduct(server);

  const { body } = await server.guest.get('/products').query({ storeId });

  expect(body.items).toMatchObject([{ id: product.id }]);
});

it("shows the cheapest variant's price and compare-at price", async () => {
  const server = await createTestServer();
  createTestProduct(server, {
    variants: [
      { options: { size: 'L' }, priceCents: 2000, compareAtPriceCents: 9000 },
      { options: { size: 'M' }, priceCents: 1500, compareAtPriceCents: 1800 },
    ],
  });

  const { body } = await server.guest.get('/products');

  expect(body.items).toMatchObject([{ priceUsd: 15, compareAtPriceUsd: 18 }]);
});

it.each(['limit=101', 'limit=0', 'cursor=abc', 'sort=oldest', 'minPriceUsd=-1'])(
  'returns 400 for %s',
  async (query) => {
    const server = await createTestServer();

    await server.guest.get(`/products?${query}`).expect(400);
  },
);
