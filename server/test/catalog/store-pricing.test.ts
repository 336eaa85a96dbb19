import { describe, expect, it } from 'vitest';
import { createTestStore } from '../support/catalog.js';
import { createTestProducts } from '../support/listings.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';
import { buildShopifyCsv, importIntoNewShop } from './imports/import-helpers.js';

async function createStoreFixture() {
  const fixture = await importIntoNewShop(buildShopifyCsv({ 'Variant Price': 10 }));
  const setPricing = (pricing: object) =>
    fixture.operator
      .put('/operator/stores/1/pricing')
      .send({ priceMultiplier: 1, costMultiplier: null, priceRounding: 'none', ...pricing })
      .expect(200);
  const setPaused = (isPaused: boolean) =>
    fixture.operator.put('/operator/stores/1/pause').send({ isPaused }).expect(200);
  return { ...fixture, setPricing, setPaused };
}

describe('repricing', () => {
  it.each([
    ['none', 12.3],
    ['ninety_nine', 12.99],
    ['whole_dollar', 13],
  ])('rounds by %s to %d', async (priceRounding, priceUsd) => {
    const { setPricing, getProduct } = await createStoreFixture();

    await setPricing({ priceMultiplier: 1.23, priceRounding });

    expect(await getProduct()).toMatchObject({ priceUsd });
  });

  it('is previewed without a change', async () => {
    const { operator, getProduct } = await createStoreFixture();

    const { body } = await operator.get(
      '/operator/stores/1/repricing-preview?priceMultiplier=2&priceRounding=none',
    );

    expect(body).toMatchObject({
      changedVariantCount: 1,
      changes: [{ oldValue: '$10.00', newValue: '$20.00' }],
    });
    expect((await getProduct()).priceUsd).toBe(10);
  });

  it("keeps an operator's price", async () => {
    const { editVariant, setPricing, getProduct } = await createStoreFixture();
    await editVariant({ priceUsd: 9 });

    await setPricing({ priceMultiplier: 2 });

    expect((await getProduct()).priceUsd).toBe(9);
  });

  it('reaches every product of a large store', async () => {
    const { server, importCsv, setPricing } = await createStoreFixture();
    await importCsv(buildShopifyCsv(...Array.from({ length: 120 }, (_, index) => ({ Handle: index }))));

    await setPricing({ priceMultiplier: 2 });
    await server.runDueJobs();

    expect((await server.guest.get('/products?maxPriceUsd=19')).body.items).toEqual([]);
  });

  it('is not undone by an earlier preview', async () => {
    const { operator, previewCsv, setPricing } = await createStoreFixture();
    const { body } = await previewCsv(buildShopifyCsv({}));

    await setPricing({ priceMultiplier: 3 });

    await operator.post(`/operator/catalog-imports/${body.id}/start`).expect(409);
  });

  it('applies to the next file', async () => {
    const { operator, setPricing } = await createStoreFixture();
    await setPricing({ priceMultiplier: 2, priceRounding: 'ninety_nine' });

    const { body } = await operator
      .post('/operator/catalog-imports')
      .field({ storeName: 'Test Store', categoryId: 'home' })
      .attach('file', Buffer.from(buildShopifyCsv({ 'Variant Price': 11 })), 'products.csv');

    expect(body.report.sampleProducts).toMatchObject([{ priceUsd: 21.99 }]);
  });
});

describe('a paused store', () => {
  it('sells nothing, also after an import', async () => {
    const { setPaused, importCsv, listProducts } = await createStoreFixture();

    await setPaused(true);
    await importCsv(buildShopifyCsv({ Handle: 'mug' }));

    expect(await listProducts()).toEqual([]);
  });

  it('cannot be bought from before its last product is unlisted', async () => {
    const server = await createTestServer();
    const storeId = createTestStore(server);
    const [firstVariantId, lastVariantId] = createTestProducts(server, 30, { storeId })
      .slice(-2)
      .map(({ variants }) => variants[0].id);
    const shopper = createShopper(server);
    await shopper.post('/cart/lines').send({ variantId: firstVariantId, quantity: 1 }).expect(200);

    await createOperator(server)
      .put(`/operator/stores/${storeId}/pause`)
      .send({ isPaused: true })
      .expect(200);

    await shopper.post('/cart/lines').send({ variantId: lastVariantId, quantity: 1 }).expect(404);
    expect((await shopper.get('/cart')).body.lines).toMatchObject([{ issue: 'unavailable' }]);
  });

  it('sells again when it is resumed', async () => {
    const { setPaused, listProducts, products } = await createStoreFixture();
    await setPaused(true);

    await setPaused(false);

    expect(await listProducts()).toEqual(products);
  });
});
