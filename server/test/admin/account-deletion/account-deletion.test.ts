import { expect, it } from 'vitest';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { DAY_MS, HOUR_MS } from '#clock.js';
import { listAllIds } from '../../support/listings.js';
import { advanceOrder, placeTestOrder, TEST_ADDRESS } from '../../support/orders.js';
import { listAllItems } from '../../support/pages.js';
import { createTestComment, createTestPost } from '../../support/posts.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator, createShopper } from '../../support/users.js';

async function runJobsAfter(server: TestServer, durationMs: number) {
  server.clock.advanceTime(durationMs);
  await server.runDueJobs();
}

async function createShopperWithOrder(status: 'placed' | 'out_for_delivery' | 'delivered') {
  const server = await createTestServer();
  const { shopper, order } = await placeTestOrder(server);
  await advanceOrder(createOperator(server), order.id, status);
  return { server, shopper, order, reloadOrder: () => getOrder(server.context.database, order.id) };
}

it('revokes tokens and frees the email at once', async () => {
  const server = await createTestServer();
  const account = { email: 'closet@wislet.test', password: 'long-password', displayName: 'linen.days' };
  const { accessToken, refreshToken } = (await server.guest.post('/auth/register').send(account)).body;

  await server.createClient(accessToken).delete('/me').expect(204);

  await server.createClient(accessToken).get('/me').expect(401);
  await server.guest.post('/auth/refresh').send({ refreshToken }).expect(401);
  await server.guest.post('/auth/password').send(account).expect(401);
  await server.guest.post('/auth/register').send(account).expect(200);
});

it("hides the shopper's posts, comments, profile and notifications at once", async () => {
  const server = await createTestServer();
  const { author: shopper } = await createTestPost(server);
  const { author: reader, post } = await createTestPost(server);
  await createTestComment(shopper, post.id);

  await shopper.delete('/me').expect(204);

  expect(await listAllItems(reader, '/posts')).toMatchObject([{ id: post.id, commentCount: 0 }]);
  expect(await listAllItems(reader, `/posts/${post.id}/comments`)).toEqual([]);
  expect(await listAllItems(reader, '/notifications')).toEqual([]);
  await reader.get(`/shoppers/${shopper.id}`).expect(404);
});

it('cancels a placed order at once', async () => {
  const { shopper, reloadOrder } = await createShopperWithOrder('placed');

  await shopper.delete('/me');

  expect(reloadOrder().status).toBe('cancelled');
});

it.each(['delivered', 'out_for_delivery'] as const)(
  'corrects counters when the last order is %s',
  async (status) => {
    const { server, shopper } = await createShopperWithOrder(status);
    const { post } = await createTestPost(server);
    const storePath = `/stores/${post.product.store.id}`;
    await shopper.put(`${storePath}/follow`).expect(204);
    await shopper.put(`/posts/${post.id}/like`).expect(204);
    await createTestComment(shopper, post.id);

    await shopper.delete('/me');
    await runJobsAfter(server, DAY_MS);

    expect((await server.guest.get(`/posts/${post.id}`)).body).toMatchObject({
      likeCount: 0,
      commentCount: 0,
    });
    expect((await server.guest.get(storePath)).body.followerCount).toBe(0);
  },
);

it("keeps only an open order's address, and lists the deletion as pending", async () => {
  const { server, shopper, order, reloadOrder } = await createShopperWithOrder('out_for_delivery');

  await shopper.delete('/me');
  await runJobsAfter(server, DAY_MS);

  expect(reloadOrder().address.street).toBe(TEST_ADDRESS.street);
  expect(server.context.database.listRows('SELECT * FROM addresses')).toEqual([]);
  expect(await listAllItems(createOperator(server), '/operator/pending-deletions')).toMatchObject([
    { id: shopper.id, openOrders: [{ number: order.number }] },
  ]);
});

it('anonymises an open order within an hour of its end', async () => {
  const { server, shopper, order, reloadOrder } = await createShopperWithOrder('out_for_delivery');
  await shopper.delete('/me');
  await runJobsAfter(server, DAY_MS);

  await createOperator(server)
    .post(`/operator/orders/${order.id}/status`)
    .send({ expectedStatus: 'out_for_delivery', status: 'delivered' })
    .expect(200);
  await runJobsAfter(server, HOUR_MS);

  expect(reloadOrder()).toMatchObject({
    userId: null,
    address: { street: '', governorate: 'beirut' },
  });
  expect(await listAllItems(createOperator(server), '/operator/pending-deletions')).toEqual([]);
});

it('anonymises an order that is still open on day 23', async () => {
  const { server, shopper, reloadOrder } = await createShopperWithOrder('out_for_delivery');
  await shopper.delete('/me');

  await runJobsAfter(server, 23 * DAY_MS - 1);
  expect(reloadOrder().userId).toBe(shopper.id);

  await runJobsAfter(server, 1);
  expect(reloadOrder()).toMatchObject({ userId: null, address: { phone: '' } });
});

it("lets an operator delete an account on the shopper's behalf", async () => {
  const server = await createTestServer();
  const [shopper, operator] = [createShopper(server), createOperator(server)];

  await operator.delete(`/operator/shoppers/${shopper.id}`).expect(204);

  await shopper.get('/me').expect(401);
  expect(await listAllIds(operator, '/operator/pending-deletions')).toEqual([shopper.id]);
});

it("refuses to delete an operator's own account", async () => {
  const operator = createOperator(await createTestServer());

  await operator.delete('/me').expect(403);
});
