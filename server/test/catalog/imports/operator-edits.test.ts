import { describe, expect, it } from 'vitest';
import type { Product } from '#api/catalog/products/products.schema.js';
import { buildShopifyCsv, createSizeRow, importIntoNewShop } from './import-helpers.js';

const FIRST_CELLS = { Title: 'Shirt', 'Body (HTML)': 'Linen', Type: 'Shirts', 'Variant Price': 10 };
const SECOND_CELLS = { Title: 'Tunic', 'Body (HTML)': 'Silk', Type: 'Dresses', 'Variant Price': 12 };

async function importAndEdit() {
  const fixture = await importIntoNewShop(buildShopifyCsv(FIRST_CELLS));
  await fixture.editProduct({ title: { en: 'Our shirt' }, categoryId: 'knitwear' });
  await fixture.editVariant({ priceUsd: 8, compareAtPriceUsd: 10 });
  return fixture;
}

const EDITS = { title: { en: 'Our shirt' }, categoryId: 'knitwear', priceUsd: 8, compareAtPriceUsd: 10 };

it('keeps edits through the same file', async () => {
  const { importCsv, getProduct } = await importAndEdit();

  const { report } = await importCsv(buildShopifyCsv(FIRST_CELLS));

  expect(await getProduct()).toMatchObject(EDITS);
  expect(report.keptEdits).toEqual([]);
});

it("takes the supplier's changes only for the fields that were not edited", async () => {
  const { importCsv, getProduct } = await importAndEdit();

  await importCsv(buildShopifyCsv(SECOND_CELLS));

  expect(await getProduct()).toMatchObject({ ...EDITS, description: { en: 'Silk' } });
});

it('reports each change, and each edit that it kept', async () => {
  const { previewCsv } = await importAndEdit();

  const { body } = await previewCsv(buildShopifyCsv(SECOND_CELLS));

  expect(body.report).toMatchObject({
    valueChanges: [{ field: 'descriptionEn', oldValue: 'Linen', newValue: 'Silk' }],
    keptEdits: [
      { field: 'titleEn', oldValue: 'Our shirt', newValue: 'Tunic' },
      { field: 'categoryId', oldValue: 'knitwear', newValue: 'dresses' },
      { field: 'price', oldValue: '$8.00 (was $10.00)', newValue: '$12.00' },
    ],
  });
});

it("offers the supplier's value of each edited field", async () => {
  const { operator } = await importAndEdit();

  const { body } = await operator.get('/operator/products/1/supplier-differences');

  expect(body.items.map(({ supplierValue }) => supplierValue)).toEqual(['Shirt', 'tops', '$10.00']);
});

it('follows the supplier again once its value is used', async () => {
  const { operator, importCsv, getProduct } = await importAndEdit();
  await operator
    .post('/operator/products/1/supplier-values')
    .send({ fields: [{ field: 'titleEn' }, { field: 'price', variantId: '1' }] })
    .expect(200);

  await importCsv(buildShopifyCsv(SECOND_CELLS));

  expect(await getProduct()).toMatchObject({ title: { en: 'Tunic' }, priceUsd: 12, categoryId: 'knitwear' });
});

it('lets the file win over data that has no earlier supplier values', async () => {
  const { server, importCsv, getProduct } = await importAndEdit();
  server.context.database.connection.exec('DELETE FROM supplier_products; DELETE FROM supplier_variants');

  await importCsv(buildShopifyCsv(FIRST_CELLS));

  expect(await getProduct()).toMatchObject({ title: { en: 'Shirt' }, priceUsd: 10 });
});

it('does not restore a removed photo', async () => {
  const csv = buildShopifyCsv({ 'Image Src': 'https://images.test/a.jpg' });
  const { server, operator, importCsv } = await importIntoNewShop(csv);
  server.context.database.runStatement('DELETE FROM product_images');

  await importCsv(csv);

  expect((await operator.get('/operator/products/1')).body.pendingImages).toEqual([]);
});

describe('variants', () => {
  const CSV = buildShopifyCsv(createSizeRow('S'), createSizeRow('M'));
  const listSizes = (product: Product) => product.variants.map(({ options }) => options.size);

  it('stay off, also after the supplier drops and restores them', async () => {
    const { editVariant, importCsv, getProduct } = await importIntoNewShop(CSV);
    await editVariant({ active: false });

    await importCsv(buildShopifyCsv(createSizeRow('M')));
    await importCsv(CSV);

    expect(listSizes(await getProduct())).toEqual(['M']);
  });

  it('stay if they were added by hand', async () => {
    const { editProduct, importCsv, getProduct } = await importIntoNewShop(CSV);
    await editProduct({ variants: [{ options: { size: 'L' }, priceUsd: 10 }] });

    await importCsv(CSV);

    expect(listSizes(await getProduct())).toEqual(['S', 'M', 'L']);
  });

  it('are still updated after they are renamed', async () => {
    const { editVariant, importCsv, getProduct } = await importIntoNewShop(CSV);
    await editVariant({ options: { size: 'Small' } });

    await importCsv(buildShopifyCsv(createSizeRow('S', { 'Variant Price': 11 })));

    expect((await getProduct()).variants).toMatchObject([{ options: { size: 'Small' }, priceUsd: 11 }]);
  });
});

describe('a missing product', () => {
  const CSV = buildShopifyCsv({}, { Handle: 'mug', Title: 'Mug' });

  async function switchOffMug() {
    const fixture = await importIntoNewShop(CSV);
    const { body } = await fixture.previewCsv(buildShopifyCsv({}));
    await fixture.operator
      .post(`/operator/catalog-imports/${body.id}/start`)
      .send({ deactivateMissingProducts: true })
      .expect(200);
    await fixture.server.runDueJobs();
    return fixture;
  }

  it('is switched off on request', async () => {
    const { listProducts } = await switchOffMug();

    expect(await listProducts()).toMatchObject([{ title: { en: 'Linen shirt' } }]);
  });

  it('is found while the store is paused', async () => {
    const { operator, previewCsv } = await importIntoNewShop(CSV);
    await operator.put('/operator/stores/1/pause').send({ isPaused: true }).expect(200);

    const { body } = await previewCsv(buildShopifyCsv({}));

    expect(body.report.missingProductTitles).toEqual(['Mug']);
  });

  it('returns with a later file', async () => {
    const { importCsv, listProducts } = await switchOffMug();

    await importCsv(CSV);

    expect(await listProducts()).toHaveLength(2);
  });
});

it.each([
  ['price_change', { 'Variant Price': 13.01 }, 'Linen shirt: $10.00 → $13.01'],
  ['heavy_weight', { 'Variant Grams': 43_000 }, 'Linen shirt: 43 kg'],
  ['assumed_stock', createSizeRow('M'), 'Linen shirt, M'],
])('warns of %s', async (kind, cells, example) => {
  const { previewCsv } = await importIntoNewShop(buildShopifyCsv({}));

  const { body } = await previewCsv(buildShopifyCsv(cells));

  expect(body.report.warnings).toMatchObject([{ kind, examples: [example] }, { kind: 'no_lead_time' }]);
});

it('leaves a product as it is when its row has an unreadable cell', async () => {
  const { importCsv, getProduct, product } = await importIntoNewShop('Name,Price,Stock\nCap,5,3');

  await importCsv('Name,Price,Stock\nCap,5,a few');

  expect(await getProduct()).toEqual(product);
});

it('keeps edits when a sheet respells a name and a size', async () => {
  const { editVariant, importCsv, listProducts } = await importIntoNewShop(
    'SKU,Name,Size,Price\nA1,Dres,M,10',
  );
  await editVariant({ priceUsd: 9 });

  await importCsv('SKU,Name,Size,Price\nA1,Dress,Medium,10');

  expect(await listProducts()).toMatchObject([
    { title: { en: 'Dress' }, variants: [{ options: { size: 'Medium' }, priceUsd: 9 }] },
  ]);
});
