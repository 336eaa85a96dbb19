import { expect, it } from 'vitest';
import { importIntoNewShop } from './imports/import-helpers.js';

async function createFixture(category = "Women's shirts", size = 'Medium') {
  const fixture = await importIntoNewShop(`Name,Category,Size,Price\nLinen,${category},${size},10`);
  const createGuide = (fields: object = {}) =>
    fixture.operator.post('/operator/size-guides').send({
      storeId: '1',
      categoryId: 'fashion',
      audience: 'all',
      rows: [{ size: 'M', chestCm: 96, waistCm: 80 }],
      ...fields,
    });
  return { ...fixture, createGuide, getChart: async () => (await fixture.getProduct()).sizeChart };
}

it('gives a chart to a product, whatever the spelling of its size', async () => {
  const { createGuide, getChart } = await createFixture();

  await createGuide().expect(200);

  expect(await getChart()).toEqual([{ variantId: '1', chestCm: 96, waistCm: 80 }]);
});

it("gives one to a later product of the store, and to no other store's", async () => {
  const { createGuide, importCsv, listProducts } = await createFixture();
  await createGuide().expect(200);

  await importCsv('Name,Category,Size,Price\nSilk,Shirts,M,10');
  await importCsv('Name,Category,Size,Price\nSilk,Shirts,M,10', { storeName: 'Other Store' });

  expect((await listProducts()).map(({ sizeChart }) => sizeChart !== null)).toEqual([true, true, false]);
});

it("prefers the guide for the product's audience", async () => {
  const { createGuide, getChart } = await createFixture();
  await createGuide({ categoryId: 'tops' }).expect(200);
  await createGuide({ audience: 'men', rows: [{ size: 'M', chestCm: 100 }] }).expect(200);

  await createGuide({ audience: 'women', rows: [{ size: 'M', chestCm: 90 }] }).expect(200);

  expect(await getChart()).toMatchObject([{ chestCm: 90 }]);
});

it("leaves a product's own chart as it is", async () => {
  const { createGuide, editProduct, getChart } = await createFixture();
  await editProduct({ sizeChart: [{ variantId: '1', chestCm: 88 }] });

  await createGuide().expect(200);

  expect(await getChart()).toEqual([{ variantId: '1', chestCm: 88 }]);
});

it.each([
  ['Trousers', [{ variantId: '1', waistCm: 80 }]],
  ['Shoes', null],
  ["Kids' shirts", null],
])('gives %s only the measurements that apply', async (category, expectedChart) => {
  const { createGuide, getChart } = await createFixture(category);

  await createGuide().expect(200);

  expect(await getChart()).toEqual(expectedChart);
});

it('removes the chart with its guide', async () => {
  const { operator, createGuide, getChart } = await createFixture();
  await createGuide().expect(200);

  await operator.delete('/operator/size-guides/1').expect(204);

  expect(await getChart()).toBeNull();
});

it('refuses two spellings of one size', async () => {
  const { createGuide } = await createFixture();

  await createGuide({
    rows: [
      { size: 'XXL', chestCm: 110 },
      { size: '2XL', chestCm: 120 },
    ],
  }).expect(400);
});

it('covers a store with the standard guides', async () => {
  const { operator } = await createFixture("Men's jackets > Coats", 'Italian 50');

  await operator.post('/operator/stores/1/standard-size-guides').expect(200);

  expect((await operator.get('/operator/stores/1/size-coverage')).body).toEqual({
    sizedProductCount: 1,
    chartedProductCount: 1,
    missingSizes: [],
  });
});

it("keeps a store's own guide when the standard ones are added", async () => {
  const { operator, createGuide, getChart } = await createFixture();
  await createGuide({ audience: 'women' }).expect(200);

  await operator.post('/operator/stores/1/standard-size-guides').expect(200);

  expect(await getChart()).toMatchObject([{ chestCm: 96 }]);
});

it("gives no chart from a guide that has few of the product's sizes", async () => {
  const { createGuide, getChart } = await createFixture('Shirts', '42-43-44');

  await createGuide({ rows: [{ size: '44', chestCm: 88 }] }).expect(200);

  expect(await getChart()).toBeNull();
});

it.each([
  [null, undefined],
  ['FR', 89],
  ['IT', 82],
])('reads a bare 38 in the system %s', async (largeNumbers, expectedChestCm) => {
  const { operator, getChart } = await createFixture('Dresses', '38');

  await operator.post('/operator/stores/1/standard-size-guides').send({ largeNumbers }).expect(200);

  expect((await getChart())?.[0].chestCm).toBe(expectedChestCm);
});
