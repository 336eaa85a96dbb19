import { describe, expect, it } from 'vitest';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { createTestVariant, getVariantStock } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { advanceOrder, cancelUnits, changeStatus, placeTestOrder } from '../support/orders.js';
import { listAllItems } from '../support/pages.js';
import { createSellerFixture, createSellerOrderFixture } from '../support/sellers.js';
import { createShopper } from '../support/users.js';

/** An order of the seller's shirt and another store's product, moved to status. */
async function createMixedOrderFixture(status: OrderStatus = 'confirmed') {
  const fixture = await createSellerFixture();
  const { server, operator, variant } = fixture;
  const shopper = createShopper(server);
  const otherVariant = createTestVariant(server);
  await shopper.post('/cart/lines').send({ variantId: otherVariant.id, quantity: 1 });
  const { order } = await placeTestOrder(server, { shopper, variant });
  await advanceOrder(operator, order.id, status);
  return { ...fixture, otherVariant, shopper, order };
}

it('shows the seller nothing of an order that is not confirmed', async () => {
  const { seller, shopper } = await createSellerOrderFixture('placed');
  expect(await listAllItems(seller, '/seller/order-lines')).toEqual([]);

  await shopper.post('/orders/1/cancel').expect(200);

  expect(await readNotifications(seller)).toEqual([]);
});

it('notifies the seller of a confirmed order', async () => {
  const { seller } = await createSellerOrderFixture();

  expect(await readNotifications(seller)).toMatchObject([
    {
      target: 'seller/orders',
      body: { en: 'W-10001: Linen shirt (3). Mark it ready, and we will pick it up.' },
    },
  ]);
});

it("gives the seller none of the shopper's details", async () => {
  const { seller } = await createSellerOrderFixture('delivered');

  for (const path of ['/seller/order-lines', '/seller/earnings/entries', '/notifications']) {
    expect((await seller.get(path).expect(200, /Linen shirt/)).text).not.toMatch(
      /Recipient|Shopper|Armenia|123456|beirut/i,
    );
  }
});

it("lists only the seller's lines of a mixed order", async () => {
  const { seller, variant } = await createMixedOrderFixture();

  expect(await listAllItems(seller, '/seller/order-lines')).toMatchObject([{ variantId: variant.id }]);
});

it("keeps a seller's line off the purchase list", async () => {
  const { operator } = await createMixedOrderFixture();

  expect(await listAllItems(operator, '/operator/purchase-list')).toMatchObject([
    { storeId: '2', lines: [{ orders: [{ awaitsPickup: true }] }] },
  ]);
});

it('shows a ready line on the pickup list', async () => {
  const { seller, operator } = await createSellerOrderFixture();

  await seller.put('/seller/order-lines/1/readiness').send({ isReady: true }).expect(200);

  expect(await listAllItems(operator, '/operator/pickup-list')).toMatchObject([
    { lines: [{ status: 'ready', quantity: 3 }] },
  ]);
});

it('refuses to mark a line ready whose quantity has changed', async () => {
  const { seller, operator, order } = await createSellerOrderFixture();
  await cancelUnits(operator, order).expect(200);

  await seller
    .put('/seller/order-lines/1/readiness')
    .send({ isReady: true, expectedQuantity: 3 })
    .expect(409);
});

it('cancels the units that the seller lacks, and takes the variant off sale', async () => {
  const { server, seller, shopper, variant } = await createSellerOrderFixture();

  await seller.post('/seller/order-lines/1/unavailable').send({ quantity: 1 }).expect(204);

  expect((await shopper.get('/orders/1')).body).toMatchObject({ lines: [{ qty: 2 }], totalUsd: 42.98 });
  expect(getVariantStock(server, variant.id)).toBe(0);
});

describe('a shortage in an exchange of two lines', () => {
  async function reportExchangeShortage() {
    const { server, seller, operator, variant, otherVariant, shopper, order } =
      await createMixedOrderFixture('delivered');
    const lines = order.lines.map(({ id, variantId }) => ({
      lineId: id,
      quantity: 1,
      exchangeVariantId: variantId,
    }));
    await shopper.post(`/orders/${order.id}/returns`).send({ lines, reason: 'damaged' }).expect(200);
    const { body } = await operator
      .post('/operator/returns/1/status')
      .send({ expectedStatus: 'requested', status: 'approved' })
      .expect(200);
    await advanceOrder(operator, body.exchangeOrder.id, 'confirmed');
    const [line] = await listAllItems(seller, '/seller/order-lines');
    await seller.post(`/seller/order-lines/${line.id}/unavailable`).expect(204);
    return { server, variant, otherVariant };
  }

  it('takes the missing variant off sale', async () => {
    const { server, variant } = await reportExchangeShortage();

    expect(getVariantStock(server, variant.id)).toBe(0);
  });

  it("restores the other line's stock", async () => {
    const { server, otherVariant } = await reportExchangeShortage();

    expect(getVariantStock(server, otherVariant.id)).toBe(99);
  });
});

it('refuses a shortage after the pickup', async () => {
  const { seller } = await createSellerOrderFixture('purchased_from_supplier');

  await seller.post('/seller/order-lines/1/unavailable').expect(409);
});

it('tells the seller of a cancellation', async () => {
  const { seller, operator } = await createSellerOrderFixture();

  await changeStatus(operator, '1', 'confirmed', 'cancelled').expect(200);

  expect((await readNotifications(seller))[0].title.en).toBe('Items were cancelled');
});
