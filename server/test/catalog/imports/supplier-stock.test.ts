import { describe, expect, it } from 'vitest';
import { advanceOrder, placeTestOrder } from '../../support/orders.js';
import { buildShopifyCsv, buildWooCommerceCsv, createSizeRow, importIntoNewShop } from './import-helpers.js';

const buildStockCsv = (quantity: number) => buildShopifyCsv({ 'Variant Inventory Qty': quantity });

async function importAndOrder(csv: string) {
  const fixture = await importIntoNewShop(csv);
  const placed = await placeTestOrder(fixture.server, { variant: fixture.product.variants[0] });
  const listStocks = async () => (await fixture.getProduct()).variants.map(({ stock }) => stock);
  const cancelOrder = () => placed.shopper.post(`/orders/${placed.order.id}/cancel`).expect(200);
  return { ...fixture, order: placed.order, listStocks, cancelOrder };
}

it('does not restore a unit that is ordered and not yet purchased', async () => {
  const { importCsv, listStocks } = await importAndOrder(buildStockCsv(1));

  await importCsv(buildStockCsv(1));

  expect(await listStocks()).toEqual([0]);
});

it('does not subtract a purchased unit', async () => {
  const { operator, order, importCsv, listStocks } = await importAndOrder(buildStockCsv(5));
  await advanceOrder(operator, order.id, 'purchased_from_supplier');

  await importCsv(buildStockCsv(4));

  expect(await listStocks()).toEqual([4]);
});

it.each([0, 1])("restocks a cancellation up to the supplier's %d", async (quantity) => {
  const { importCsv, cancelOrder, listStocks } = await importAndOrder(buildStockCsv(1));
  await importCsv(buildStockCsv(quantity));

  await cancelOrder();

  expect(await listStocks()).toEqual([quantity]);
});

it('restocks in full after an operator has set the stock', async () => {
  const { editVariant, cancelOrder, listStocks } = await importAndOrder(buildStockCsv(1));
  await editVariant({ stock: 7, expectedStock: 0 });

  await cancelOrder();

  expect(await listStocks()).toEqual([8]);
});

it('gives the default stock to an untracked variant that comes back', async () => {
  const { importCsv, getProduct } = await importIntoNewShop(buildWooCommerceCsv({ 'In stock?': 0 }));

  await importCsv(buildWooCommerceCsv({ 'In stock?': 1 }));

  expect((await getProduct()).variants).toMatchObject([{ stock: 100 }]);
});

describe('shared stock', () => {
  const buildRingCsv = (stock: number) =>
    buildWooCommerceCsv(
      { ID: 1, Type: 'variable', Stock: stock },
      ...[6, 7].map((size) => ({
        Type: 'variation',
        Parent: 'id:1',
        Stock: 'parent',
        'Attribute 1 name': 'Size',
        'Attribute 1 value(s)': size,
      })),
    );

  it('is divided', async () => {
    const { product } = await importIntoNewShop(buildRingCsv(3));

    expect(product.variants.map(({ stock }) => stock)).toEqual([2, 1]);
  });

  it('is reduced as a whole by an open order', async () => {
    const { importCsv, listStocks } = await importAndOrder(buildRingCsv(3));

    await importCsv(buildRingCsv(1));

    expect(await listStocks()).toEqual([0, 0]);
  });
});

describe("a product's price", () => {
  const CSV = buildShopifyCsv(
    createSizeRow('S', { 'Variant Inventory Qty': 1, 'Variant Price': 5 }),
    createSizeRow('L', { 'Variant Inventory Qty': 3, 'Variant Price': 50 }),
  );

  it('leaves out a variant that has sold out', async () => {
    const { server } = await importAndOrder(CSV);

    expect((await server.guest.get('/products?q=shirt&minPriceUsd=50')).body.items).toMatchObject([
      { priceUsd: 50 },
    ]);
  });

  it('includes it again after a cancellation', async () => {
    const { cancelOrder, getProduct } = await importAndOrder(CSV);

    await cancelOrder();

    expect((await getProduct()).priceUsd).toBe(5);
  });
});
