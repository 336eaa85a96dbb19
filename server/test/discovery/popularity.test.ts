import { expect, it } from 'vitest';
import { DAY_MS } from '#clock.js';
import { createTestProduct } from '../support/catalog.js';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

async function createPopularityFixture() {
  const server = await createTestServer();
  const product = createTestProduct(server);
  // At the decay epoch, a signal adds exactly its weight.
  server.clock.setTime('2027-01-01T00:00:00Z');
  const getScore = () =>
    server.context.database.getRow<{ score: number }>('SELECT score FROM product_popularity').score;
  return { server, product, shopper: createShopper(server), getScore };
}

it("scores a shopper's repeated views as 1", async () => {
  const { product, shopper, getScore } = await createPopularityFixture();

  await shopper.post(`/products/${product.id}/views`).expect(204);
  await shopper.post(`/products/${product.id}/views`).expect(204);

  expect(getScore()).toBe(1);
});

it("scores a shopper's repeated saves as 3", async () => {
  const { product, shopper, getScore } = await createPopularityFixture();

  await shopper.put(`/wishlist/items/${product.id}`).send({}).expect(204);
  await shopper.put(`/wishlist/items/${product.id}`).send({}).expect(204);

  expect(getScore()).toBe(3);
});

it('scores an order line as 5', async () => {
  const { server, product, getScore } = await createPopularityFixture();

  await placeTestOrder(server, { variant: product.variants[0], quantity: 2 });

  expect(getScore()).toBe(5);
});

it("doubles a signal's weight after 30 days", async () => {
  const { server, product, getScore } = await createPopularityFixture();
  server.clock.advanceTime(30 * DAY_MS);

  await createShopper(server).post(`/products/${product.id}/views`).expect(204);

  expect(getScore()).toBe(2);
});
