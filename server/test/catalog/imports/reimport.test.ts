import { describe, expect, it } from 'vitest';
import { buildShopifyCsv, createSizeRow, importIntoNewShop } from './import-helpers.js';

describe('a second import', () => {
  it('of the same file changes nothing', async () => {
    const csv = buildShopifyCsv(
      createSizeRow('S', { Vendor: 'Northline', 'Image Src': 'https://images.test/a.jpg' }),
      createSizeRow('M'),
    );
    const { importCsv, listProducts, products } = await importIntoNewShop(csv);

    const { changes } = await importCsv(csv);

    expect(changes).toMatchObject({
      createdProductCount: 0,
      updatedProductCount: 0,
      unchangedProductCount: 1,
    });
    expect(await listProducts()).toEqual(products);
  });

  it('writes stock 0 over stock 12', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(
      buildShopifyCsv({ 'Variant Inventory Qty': 12 }),
    );

    await importCsv(buildShopifyCsv({ 'Variant Inventory Qty': 0 }));

    expect(await listProducts()).toMatchObject([{ variants: [{ stock: 0 }] }]);
  });

  it('keeps the stock of an untracked variant', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(buildShopifyCsv({}), { defaultStock: '7' });

    await importCsv(buildShopifyCsv({}));

    expect(await listProducts()).toMatchObject([{ variants: [{ stock: 7 }] }]);
  });

  it('keeps what the file does not carry', async () => {
    const { operator, importCsv, listProducts, product } = await importIntoNewShop(buildShopifyCsv({}));
    const edits = {
      title: { ar: 'قميص كتان' },
      description: { en: 'Soft linen' },
      categoryId: 'tops',
      attributes: [{ name: { en: 'Care' }, value: { en: 'Hand wash' } }],
      sizeChart: [{ variantId: product.variants[0].id, chestCm: 96 }],
    };
    await operator.patch(`/operator/products/${product.id}`).send(edits).expect(200);

    await importCsv(buildShopifyCsv({ 'Variant Price': 12 }));

    expect(await listProducts()).toMatchObject([{ ...edits, priceUsd: 12 }]);
  });

  it('deactivates a variant that its product no longer has', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(
      buildShopifyCsv(createSizeRow('S'), createSizeRow('M')),
    );

    await importCsv(buildShopifyCsv(createSizeRow('M')));

    expect(await listProducts()).toMatchObject([{ variants: [{ options: { size: 'M' } }] }]);
  });

  it('reactivates a variant that returns', async () => {
    const { importCsv, listProducts, products } = await importIntoNewShop(
      buildShopifyCsv(createSizeRow('S')),
    );
    await importCsv(buildShopifyCsv(createSizeRow('M')));

    await importCsv(buildShopifyCsv(createSizeRow('S')));

    expect(await listProducts()).toEqual(products);
  });

  it('only reports a product that is missing from the file', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(
      buildShopifyCsv({}, { Handle: 'mug', Title: 'Mug' }),
    );

    const { report } = await importCsv(buildShopifyCsv({}));

    expect(report.missingProductTitles).toEqual(['Mug']);
    expect(await listProducts()).toHaveLength(2);
  });

  it('withdraws a product that became a draft', async () => {
    const { importCsv, listProducts } = await importIntoNewShop(buildShopifyCsv({}));

    await importCsv(buildShopifyCsv({ Status: 'draft' }));

    expect(await listProducts()).toEqual([]);
  });

  it('does not reactivate a product that an operator deactivated', async () => {
    const { operator, importCsv, listProducts, product } = await importIntoNewShop(buildShopifyCsv({}));
    await operator.patch(`/operator/products/${product.id}`).send({ active: false }).expect(200);

    await importCsv(buildShopifyCsv({ 'Variant Price': 12 }));

    expect(await listProducts()).toEqual([]);
  });
});
