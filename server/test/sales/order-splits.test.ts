import { expect, it } from 'vitest';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { getVariantStock } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { cancelUnits } from '../support/orders.js';

/** $20 of 1 kg and $30 of 2 kg, with $9 of delivery. splitOrder moves the second line. */
async function createSplitFixture(status?: OrderStatus) {
  const fixture = await createMultiLineFixture(
    [{ quantity: 2 }, { priceCents: 3000, weightGrams: 2000 }],
    status,
  );
  const splitOrder = (fields = {}) =>
    fixture.changeOrder('split', { lineIds: [fixture.order.lines[1].id], ...fields });
  return { ...fixture, splitOrder };
}

it('divides delivery by weight', async () => {
  const { splitOrder, readOrder } = await createSplitFixture();

  const { body: newOrder } = await splitOrder().expect(200);

  expect([await readOrder(), newOrder]).toMatchObject([
    { deliveryUsd: 3, totalUsd: 23 },
    { deliveryUsd: 6, totalUsd: 36 },
  ]);
});

it('previews both totals', async () => {
  const { order, changeOrder } = await createSplitFixture();

  const { body } = await changeOrder('split/preview', { lineIds: [order.lines[1].id] });

  expect(body).toMatchObject({ kept: { totalUsd: 23 }, moved: { totalUsd: 36 } });
});

it('links the two orders', async () => {
  const { order, splitOrder, readOrder } = await createSplitFixture();

  const { body: newOrder } = await splitOrder();

  expect([newOrder.linkedOrderIds, (await readOrder()).linkedOrderIds]).toEqual([[order.id], [newOrder.id]]);
});

it('invoices the new order and credits the old one', async () => {
  const { splitOrder, readOrder } = await createSplitFixture();

  const { body: newOrder } = await splitOrder();

  expect(newOrder.invoice).toMatchObject({ number: 'INV-000002', totalUsd: 36 });
  expect(await readOrder()).toMatchObject({ invoice: { totalUsd: 59 }, creditNotes: [{ amountUsd: 36 }] });
});

it('moves no stock', async () => {
  const { server, variants, splitOrder } = await createSplitFixture();

  await splitOrder().expect(200);

  expect(getVariantStock(server, variants[1].id)).toBe(99);
});

it("tells the shopper each order's amount, and the new date", async () => {
  const { shopper, splitOrder } = await createSplitFixture();

  await splitOrder({ arrival: { earliestDate: '2027-02-01', latestDate: '2027-02-05' } });

  const [newNotification, oldNotification] = await readNotifications(shopper);
  expect(oldNotification.body.en).toMatch(/W-10001.*\$23\.00/);
  expect(newNotification.body.en).toMatch(/W-10002.*\$36\.00.*between 1 February and 5 February/);
});

it('lets the new order go back to an earlier status', async () => {
  const { operator, splitOrder } = await createSplitFixture('arrived_lebanon');
  const { body: newOrder } = await splitOrder();

  const { body } = await operator
    .post(`/operator/orders/${newOrder.id}/revert-status`)
    .send({ expectedStatus: 'arrived_lebanon', reason: 'marked_by_mistake' });

  expect(body.status).toBe('in_transit');
});

it('moves the purchased part on', async () => {
  const { operator, order, splitOrder, readOrder } = await createSplitFixture();
  await operator
    .post('/operator/purchases')
    .send({ lines: [{ lineId: order.lines[0].id }] })
    .expect(204);

  const { body: newOrder } = await splitOrder();

  expect([(await readOrder()).status, newOrder.status]).toEqual(['purchased_from_supplier', 'confirmed']);
});

it('never raises the delivery share when a unit is cancelled afterwards', async () => {
  const { operator, order, splitOrder } = await createSplitFixture();
  await splitOrder();

  expect((await cancelUnits(operator, order)).body).toMatchObject({ deliveryUsd: 3, totalUsd: 13 });
});

it('returns 409 when no line would remain', async () => {
  const { order, splitOrder } = await createSplitFixture();

  await splitOrder({ lineIds: order.lines.map(({ id }) => id) }).expect(409);
});

it('returns 409 for an order that is out for delivery', async () => {
  const { splitOrder } = await createSplitFixture('out_for_delivery');

  await splitOrder().expect(409);
});
