import { expect, it } from 'vitest';
import { calculateCostCents } from '#api/catalog/supplier-values/supplier-prices.js';
import { buildShopifyCsv, createImportFixture } from '../catalog/imports/import-helpers.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { advanceOrder, cancelUnits, changeStatus, placeTestOrder } from '../support/orders.js';

async function createPurchaseFixture() {
  const fixture = await createMultiLineFixture([{ quantity: 2 }, {}]);
  const { operator, order } = fixture;
  return {
    ...fixture,
    purchasePath: `/operator/order-lines/${order.lines[0].id}/purchase`,
    purchaseLine: (index: number, fields = {}) =>
      operator.post('/operator/purchases').send({
        lines: [{ lineId: order.lines[index].id, unitCostUsd: 6.5, ...fields }],
        supplierReference: 'TR-77',
      }),
    listUnpurchasedStoreIds: async () =>
      (await operator.get('/operator/purchase-list')).body.items.map(({ storeId }) => storeId),
  };
}

it("records one store's line with its cost and reference, and leaves the order confirmed", async () => {
  const { purchaseLine, readOrder } = await createPurchaseFixture();

  await purchaseLine(0).expect(204);

  expect(await readOrder()).toMatchObject({
    status: 'confirmed',
    lines: [{ purchase: { unitCostUsd: 6.5, supplierReference: 'TR-77' } }, { purchase: null }],
  });
});

it('takes a purchased line off the purchase list', async () => {
  const { order, purchaseLine, listUnpurchasedStoreIds } = await createPurchaseFixture();

  await purchaseLine(0);

  expect(await listUnpurchasedStoreIds()).toEqual([order.lines[1].storeId]);
});

it('never shows the shopper a cost or a reference', async () => {
  const { shopper, order, purchaseLine } = await createPurchaseFixture();
  await purchaseLine(0);
  await purchaseLine(1);

  expect((await shopper.get(`/orders/${order.id}`)).text).not.toMatch(/cost|TR-77/i);
});

it('moves the order on with its last line', async () => {
  const { purchaseLine, readOrder } = await createPurchaseFixture();
  await purchaseLine(0);

  await purchaseLine(1);

  expect((await readOrder()).status).toBe('purchased_from_supplier');
});

it('moves the order on when its last unpurchased line is cancelled', async () => {
  const { operator, order, purchaseLine } = await createPurchaseFixture();
  await purchaseLine(1);

  expect((await cancelUnits(operator, order, { quantity: 2 })).body.status).toBe('purchased_from_supplier');
});

it('marks the remaining lines when the order is moved', async () => {
  const { operator, order, purchaseLine, readOrder } = await createPurchaseFixture();
  await purchaseLine(0);

  await changeStatus(operator, order.id, 'confirmed', 'purchased_from_supplier');

  expect((await readOrder()).lines).toMatchObject([
    { purchase: { unitCostUsd: 6.5 } },
    { purchase: { unitCostUsd: null } },
  ]);
});

it('unmarks only the last purchase when the status is reverted', async () => {
  const { order, purchaseLine, changeOrder, listUnpurchasedStoreIds } = await createPurchaseFixture();
  await purchaseLine(0);
  await purchaseLine(1);

  await changeOrder('revert-status', {
    expectedStatus: 'purchased_from_supplier',
    reason: 'marked_by_mistake',
  });

  expect(await listUnpurchasedStoreIds()).toEqual([order.lines[1].storeId]);
});

it('returns 409 for a line that another operator purchased', async () => {
  const { purchaseLine } = await createPurchaseFixture();
  await purchaseLine(0);

  await purchaseLine(0).expect(409);
});

it('returns 409 when the quantity has changed', async () => {
  const { operator, order, purchaseLine } = await createPurchaseFixture();
  await cancelUnits(operator, order);

  await purchaseLine(0, { expectedQuantity: 2 }).expect(409);
});

it('corrects a cost', async () => {
  const { operator, purchasePath, purchaseLine, readOrder } = await createPurchaseFixture();
  await purchaseLine(0);

  await operator.patch(purchasePath).send({ unitCostUsd: 7 }).expect(204);

  expect((await readOrder()).lines[0].purchase).toMatchObject({ unitCostUsd: 7, supplierReference: 'TR-77' });
});

it('puts a line back on the purchase list', async () => {
  const { operator, purchasePath, purchaseLine, listUnpurchasedStoreIds } = await createPurchaseFixture();
  await purchaseLine(0);

  await operator.delete(purchasePath).expect(204);

  expect(await listUnpurchasedStoreIds()).toHaveLength(2);
});

it("prefills the cost from the supplier's price and the store's cost multiplier", async () => {
  const { server, operator, importCsv } = await createImportFixture();
  await importCsv(buildShopifyCsv({ 'Variant Price': '20' }));
  server.context.database.runStatement('UPDATE stores SET cost_multiplier = 0.6');
  const [variant] = (await server.guest.get('/products/1')).body.variants;
  await advanceOrder(operator, (await placeTestOrder(server, { variant })).order.id, 'confirmed');

  const { body } = await operator.get('/operator/purchase-list');

  expect(body.items[0].lines[0].estimatedUnitCostUsd).toBe(12);
});

it.each([
  ['2027-01-08T00:00:00.000Z', 750],
  ['2027-02-08T00:00:00.000Z', 1000],
])("at %s, estimates %i cents under a supplier's January sale", (now, expectedCents) => {
  const sale = { amount: 15, startsAt: null, endsAt: '2027-02-01T00:00:00.000Z' };

  expect(calculateCostCents({ amount: 20, sale }, 0.5, now)).toBe(expectedCents);
});
