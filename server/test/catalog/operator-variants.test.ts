import { describe, expect, it } from 'vitest';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { placeTestOrder } from '../support/orders.js';
import { createProductFixture } from './operator-fixture.js';

describe('PATCH /operator/products/:id/variants', () => {
  it('sets the stock', async () => {
    const { server, variant, patchVariants } = await createProductFixture({ variants: [{ stock: 10 }] });

    await patchVariants({ id: variant.id, stock: 25, expectedStock: 10 }).expect(200);

    expect(getVariantStock(server, variant.id)).toBe(25);
  });

  it('returns 409 and changes nothing if units sold since the operator saw the stock', async () => {
    const { server, variant, patchVariants, getPublicProduct } = await createProductFixture({
      variants: [{ stock: 10 }],
    });
    await placeTestOrder(server, { variant, quantity: 3 });

    const { body } = await patchVariants({ id: variant.id, priceUsd: 12, stock: 11, expectedStock: 10 });

    expect(body.code).toBe('stock_changed');
    expect((await getPublicProduct()).variants).toMatchObject([{ priceUsd: 10, stock: 7 }]);
  });

  it('returns 400 for stock without expectedStock', async () => {
    const { variant, patchVariants } = await createProductFixture();

    await patchVariants({ id: variant.id, stock: 5 }).expect(400);
  });

  it("makes a cheaper new variant the product's price", async () => {
    const { patchVariants, getPublicProduct } = await createProductFixture({
      variants: [{ options: { size: 'M' } }],
    });

    await patchVariants({ options: { size: 'S' }, priceUsd: 8, stock: 1 }).expect(200);

    expect((await getPublicProduct()).priceUsd).toBe(8);
  });

  it("returns 400 for another variant's options", async () => {
    const { patchVariants } = await createProductFixture({ variants: [{ options: { size: 'M' } }] });

    await patchVariants({ options: { Size: 'm' }, priceUsd: 8 }).expect(400);
  });

  it('renames S to M and M to L in one request', async () => {
    const { product, patchVariants } = await createProductFixture({
      variants: [{ options: { size: 'S' } }, { options: { size: 'M' } }],
    });
    const changes = [
      { id: product.variants[0].id, options: { size: 'M' } },
      { id: product.variants[1].id, options: { size: 'L' } },
    ];

    const { body } = await patchVariants(...changes).expect(200);

    expect(body.variants).toMatchObject(changes);
  });

  it('drops a compare-at price that the price has reached', async () => {
    const { variant, patchVariants } = await createProductFixture({
      variants: [{ compareAtPriceCents: 1200 }],
    });

    const { body } = await patchVariants({ id: variant.id, priceUsd: 12 });

    expect(body.variants).toMatchObject([{ compareAtPriceUsd: null }]);
  });

  it("returns 404 for another product's variant", async () => {
    const { server, patchVariants } = await createProductFixture();

    await patchVariants({ id: createTestVariant(server).id, priceUsd: 1 }).expect(404);
  });
});
