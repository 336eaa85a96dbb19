import { expect, it } from 'vitest';
import { readNotifications } from '../support/notifications.js';
import { createMultiLineFixture } from '../support/order-fixture.js';
import { createOperator } from '../support/users.js';

const arrival = { earliestDate: '2027-02-01', latestDate: '2027-02-03' };

it('sets the window and tells the shopper why', async () => {
  const { shopper, changeOrder } = await createMultiLineFixture([{}]);

  const { body } = await changeOrder('arrival-revisions', { arrival, reason: 'customs_delay' });

  expect(body.arrivalWindow).toEqual({
    earliestAt: '2027-02-01T10:00:00.000Z',
    latestAt: '2027-02-03T10:00:00.000Z',
  });
  expect((await readNotifications(shopper))[0].body.ar).toBe(
    'تغيّر موعد الطلب W-10001. تأخّرت الشحنة في الجمارك. يصل الطلب بين 1 شباط و3 شباط.',
  );
});

it('adds no entry for the window that the order already has', async () => {
  const { changeOrder } = await createMultiLineFixture([{}]);
  const { body: first } = await changeOrder('arrival-revisions', { arrival });

  const { body: second } = await changeOrder('arrival-revisions', { arrival });

  expect(second.timeline).toEqual(first.timeline);
});

it('returns 400 for a window that ends before it starts', async () => {
  const { changeOrder } = await createMultiLineFixture([{}]);

  await changeOrder('arrival-revisions', { arrival: { ...arrival, latestDate: '2027-01-31' } }).expect(400);
});

// The order's window ends on 22 January, and Beirut is UTC+2.
it.each([
  ['2027-01-22T21:59:00Z', 'in_transit', false],
  ['2027-01-22T22:00:00Z', 'in_transit', true],
  ['2027-01-22T22:00:00Z', 'delivered', false],
] as const)('at %s, an order in status %s has isLate %s', async (now, status, isLate) => {
  const { server, order } = await createMultiLineFixture([{}], status);
  server.clock.setTime(now);
  const operator = createOperator(server);

  expect((await operator.get(`/operator/orders/${order.id}`)).body.isLate).toBe(isLate);
  expect((await operator.get('/operator/orders?attention=late')).body.items).toHaveLength(Number(isLate));
  expect((await operator.get('/operator/dashboard')).body.lateOrderCount).toBe(Number(isLate));
});
