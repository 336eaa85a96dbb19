import { expect, it } from 'vitest';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import { getVariantStock } from '../support/catalog.js';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { changeStatus } from '../support/orders.js';

async function createRevertFixture(status: OrderStatus) {
  const fixture = await createMultiLineFixture([{}], status);
  const revertStatus = (expectedStatus = status, reason = 'marked_by_mistake') =>
    fixture.changeOrder('revert-status', { expectedStatus, reason });
  return { ...fixture, revertStatus };
}

it('undoes delivered and tells the shopper', async () => {
  const { shopper, revertStatus } = await createRevertFixture('delivered');

  const { body } = await revertStatus().expect(200);

  expect(body.status).toBe('out_for_delivery');
  expect((await readNotifications(shopper))[0].body.en).toBe(
    'Order W-10001 is back at “Out for delivery”. We updated it by mistake.',
  );
});

it('keeps the undone entry in the timeline, marked as reverted', async () => {
  const { revertStatus } = await createRevertFixture('confirmed');

  const { body } = await revertStatus('confirmed', 'Wrong row');

  expect(body.timeline).toMatchObject([
    { status: 'placed', isReverted: false },
    { status: 'confirmed', isReverted: true },
    { kind: 'status_reverted', status: 'placed', reason: null, note: 'Wrong row' },
  ]);
});

it('goes one step further back each time', async () => {
  const { revertStatus } = await createRevertFixture('delivered');
  await revertStatus();

  expect((await revertStatus('out_for_delivery')).body.status).toBe('arrived_lebanon');
});

it('returns 409 when it is sent twice', async () => {
  const { revertStatus } = await createRevertFixture('delivered');
  await revertStatus();

  expect((await revertStatus().expect(409)).body.code).toBe('order_status_changed');
});

it('takes no stock on the way back to placed', async () => {
  const { server, variants, revertStatus } = await createRevertFixture('confirmed');

  await revertStatus().expect(200);

  expect(getVariantStock(server, variants[0].id)).toBe(99);
});

it('undoes a delivery attempt with its count and its date', async () => {
  const { order, changeOrder, revertStatus } = await createRevertFixture('out_for_delivery');
  await changeOrder('delivery-attempts', { outcome: 'absent' });

  const { body } = await revertStatus('arrived_lebanon');

  expect(body).toMatchObject({
    status: 'out_for_delivery',
    deliveryAttemptCount: 0,
    arrivalWindow: order.arrivalWindow,
  });
});

it.each([
  ['confirmed', 'cancelled'],
  ['in_transit', 'delivery_failed'],
] as const)('returns 409 after %s became %s', async (status, finalStatus) => {
  const { operator, order, revertStatus } = await createRevertFixture(status);
  await changeStatus(operator, order.id, status, finalStatus, 'Refused').expect(200);

  await revertStatus(finalStatus).expect(409);
});

it('returns 409 for a placed order', async () => {
  const { revertStatus } = await createRevertFixture('placed');

  await revertStatus().expect(409);
});

it('returns 400 without a reason', async () => {
  const { revertStatus } = await createRevertFixture('confirmed');

  await revertStatus('confirmed', ' ').expect(400);
});
