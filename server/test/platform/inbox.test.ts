import { expect, it } from 'vitest';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('holds an order notification in both languages that targets the order', async () => {
  const { shopper, order } = await placeTestOrder(await createTestServer());

  const { body } = await shopper.get('/notifications');

  expect(body.items).toMatchObject([
    { kind: 'order', title: { en: 'Order placed', ar: 'استلمنا طلبك' }, target: `orders/${order.id}` },
  ]);
});

it('adds an order notification silently when the Orders toggle is off', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  await shopper.patch('/me').send({ notificationSettings: { orders: false } });

  await placeTestOrder(server, { shopper });

  expect((await shopper.get('/notifications')).body.items).toMatchObject([{ isSilent: true }]);
});

it('returns only the notifications after the previous poll', async () => {
  const { shopper, order } = await placeTestOrder(await createTestServer());
  const { body: firstPoll } = await shopper.get('/notifications/updates');
  await shopper.post(`/orders/${order.id}/cancel`);

  const { body } = await shopper.get('/notifications/updates').query({ afterId: firstPoll.latestId });

  expect(body).toMatchObject({ unreadCount: 2, newItems: [{ title: { en: 'Order cancelled' } }] });
});

it('lowers the unread count when a notification is read', async () => {
  const { shopper } = await placeTestOrder(await createTestServer());
  const { body: inbox } = await shopper.get('/notifications');

  await shopper.post(`/notifications/${inbox.items[0].id}/read`);

  expect((await shopper.get('/notifications/updates')).body.unreadCount).toBe(0);
});

it('moves a device token to the shopper who registered it last', async () => {
  const server = await createTestServer();
  const [first, second] = [createShopper(server), createShopper(server)];
  await first.post('/device-tokens').send({ token: 'installation', platform: 'ios' });

  await second.post('/device-tokens').send({ token: 'installation', platform: 'ios' });

  await first.delete('/device-tokens/installation').expect(404);
  await second.delete('/device-tokens/installation').expect(204);
});
