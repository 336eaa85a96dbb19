import { describe, expect, it } from 'vitest';
import { createTestProduct, createTestVariant } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { listAllItems } from '../support/pages.js';
import { createProductFixture } from './operator-fixture.js';

describe('POST /operator/products', () => {
  it('offers the product to shoppers', async () => {
    const { server, operator, product } = await createProductFixture();

    const { body } = await operator.post('/operator/products').send({
      storeId: product.storeId,
      categoryId: 'kitchen',
      title: { en: 'Mug' },
      variants: [{ options: { Color: 'Red' }, priceUsd: 4.5, stock: 3 }],
    });

    expect((await server.guest.get(`/products/${body.id}`)).body).toMatchObject({
      priceUsd: 4.5,
      variants: [{ options: { colour: 'Red' }, stock: 3 }],
    });
  });
});

describe('PATCH /operator/products/:id', () => {
  it('keeps an omitted language', async () => {
    const { patchProduct } = await createProductFixture();

    const { body } = await patchProduct({ title: { en: 'Summer shirt' } });

    expect(body.title).toEqual({ en: 'Summer shirt', ar: 'قميص كتان' });
  });

  it.each([
    ['title', { title: { en: '', ar: '' } }],
    ['categoryId', { categoryId: 'unknown' }],
    ['images.0', { images: [`/media/public/${'0'.repeat(24)}`] }],
  ])('returns 400 for an invalid %s', async (path, update) => {
    const { patchProduct } = await createProductFixture();

    expect((await patchProduct(update)).body).toMatchObject({ status: 400, errors: [{ path }] });
  });

  it('hides a deactivated product from shoppers', async () => {
    const { patchProduct, getPublicProduct } = await createProductFixture();

    await patchProduct({ active: false }).expect(200);

    expect(await getPublicProduct()).toMatchObject({ status: 404 });
  });

  it('reorders the images', async () => {
    const { operator, patchProduct } = await createProductFixture();
    const images = [await uploadTestImage(operator, 'product'), await uploadTestImage(operator, 'product')];
    await patchProduct({ images }).expect(200);

    const { body } = await patchProduct({ images: images.toReversed() });

    expect(body.images).toEqual(images.toReversed());
  });

  it('clears the size chart with null', async () => {
    const { patchProduct } = await createProductFixture({ variants: [{ measurements: { chestCm: 96 } }] });

    expect((await patchProduct({ sizeChart: null })).body.sizeChart).toBeNull();
  });

  it("returns 400 for a size chart row of another product's variant", async () => {
    const { server, patchProduct } = await createProductFixture();

    await patchProduct({ sizeChart: [{ variantId: createTestVariant(server).id, chestCm: 96 }] }).expect(400);
  });
});

describe('GET /operator/products', () => {
  it.each(['lin shi', 'كتان', 'ls-01'])('finds an inactive product by "%s"', async (q) => {
    const { server, operator, product, patchProduct } = await createProductFixture({
      variants: [{ sku: 'LS-01' }],
    });
    createTestProduct(server, { title: { en: 'Mug', ar: 'كوب' } });
    await patchProduct({ active: false }).expect(200);

    expect(await listAllItems(operator, '/operator/products', { q })).toMatchObject([{ id: product.id }]);
  });

  it('no longer finds a product by its former title', async () => {
    const { operator, patchProduct } = await createProductFixture();

    await patchProduct({ title: { en: 'Tunic' } }).expect(200);

    expect(await listAllItems(operator, '/operator/products', { q: 'linen' })).toEqual([]);
  });

  it.each(['"', 'AND', '*'])('treats %s as text', async (q) => {
    const { operator } = await createProductFixture();

    expect(await listAllItems(operator, '/operator/products', { q })).toEqual([]);
  });

  it.each([
    ['missing_translation', { description: { en: 'Soft linen' } }],
    ['missing_image', { images: [] }],
    ['inactive', { active: false }],
  ])('lists only the products with issue %s', async (issue, update) => {
    const { server, operator, product, patchProduct } = await createProductFixture();
    createTestProduct(server, { images: [await uploadTestImage(operator, 'product')] });

    await patchProduct(update).expect(200);

    expect(await listAllItems(operator, '/operator/products', { issue })).toMatchObject([{ id: product.id }]);
  });
});

describe('a bulk edit', () => {
  it('applies a size chart however the store spells the size', async () => {
    const { operator, product, getPublicProduct } = await createProductFixture({
      variants: [
        { options: { size: 'Medium' } },
        { options: { size: 'XX-Large' } },
        { options: { size: 'S' } },
      ],
    });
    const rows = [
      { size: 'M', chestCm: 96 },
      { size: '2XL', chestCm: 114 },
    ];

    await operator
      .post('/operator/products/size-chart')
      .send({ productIds: [product.id], rows })
      .expect(200);

    expect((await getPublicProduct()).sizeChart).toEqual([
      { variantId: product.variants[0].id, chestCm: 96 },
      { variantId: product.variants[1].id, chestCm: 114 },
    ]);
  });

  it('moves products under another root category', async () => {
    const { server, operator, product } = await createProductFixture();

    await operator
      .post('/operator/products/category')
      .send({ productIds: [product.id], categoryId: 'kitchen' })
      .expect(200);

    expect(await listAllItems(server.guest, '/products', { categoryId: 'home' })).toHaveLength(1);
  });

  it('counts a product that is named twice once', async () => {
    const { operator, product } = await createProductFixture();

    const { body } = await operator
      .post('/operator/products/category')
      .send({ productIds: [product.id, product.id], categoryId: 'kitchen' });

    expect(body).toEqual({ changedCount: 1 });
  });
});
