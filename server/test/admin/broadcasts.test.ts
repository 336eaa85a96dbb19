import { expect, it } from 'vitest';
import { sendBroadcastJob } from '#api/admin/broadcasts/broadcasts.jobs.js';
import { createTestProduct, createTestStore } from '../support/catalog.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

const OFFER = {
  kind: 'offer',
  title: { en: 'Sale', ar: 'تنزيلات' },
  body: { en: 'Today only', ar: 'اليوم فقط' },
};

async function sendBroadcast(server: TestServer, fields: object) {
  await createOperator(server)
    .post('/operator/broadcasts')
    .send({ ...OFFER, ...fields })
    .expect(200);
  await server.runDueJobs();
}

it.each([
  ['offer', 0],
  ['update', 1],
])('with Offers off, an %s adds %i items to the inbox', async (kind, expectedCount) => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  await shopper.patch('/me').send({ notificationSettings: { offers: false } });

  await sendBroadcast(server, { kind });

  expect(await listAllItems(shopper, '/notifications')).toHaveLength(expectedCount);
});

it("reaches only a store's followers", async () => {
  const server = await createTestServer();
  const [follower, otherShopper] = [createShopper(server), createShopper(server)];
  const storeId = createTestStore(server);
  const target = `stores/${storeId}`;
  await follower.put(`/stores/${storeId}/follow`);

  await sendBroadcast(server, { storeId, target });

  expect(await listAllItems(follower, '/notifications')).toMatchObject([{ ...OFFER, target }]);
  expect(await listAllItems(otherShopper, '/notifications')).toEqual([]);
});

it('counts neither operators nor suspended or deleted shoppers as recipients', async () => {
  const server = await createTestServer();
  const operator = createOperator(server);
  createShopper(server);
  await createShopper(server).delete('/me');
  await operator.post(`/operator/shoppers/${createShopper(server).id}/suspend`);

  await operator.get('/operator/broadcasts/recipient-count?kind=offer').expect(200, { recipientCount: 1 });
});

it('reaches each shopper once when the job repeats after its first batch', async () => {
  const server = await createTestServer();
  const { database } = server.context;
  database.runTransaction(() => Array.from({ length: 600 }, () => createShopper(server)));
  const operator = createOperator(server);
  const { body: broadcast } = await operator.post('/operator/broadcasts').send(OFFER);

  await sendBroadcastJob.runJob(server.context, { broadcastId: broadcast.id });
  await server.runDueJobs();

  expect(database.countRows('SELECT count(DISTINCT user_id) AS rowCount FROM notifications')).toBe(600);
  expect(await listAllItems(operator, '/operator/broadcasts')).toMatchObject([
    { recipientCount: 600, completedAt: expect.any(String) },
  ]);
});

it.each([
  { title: { en: 'Sale', ar: '' } },
  { storeId: '9' },
  { target: 'products/9' },
  { target: 'orders/1' },
])('refuses %o', async (fields) => {
  const operator = createOperator(await createTestServer());

  await operator
    .post('/operator/broadcasts')
    .send({ ...OFFER, ...fields })
    .expect(400);
});

it.each([
  ['products/1', 'Wool coat'],
  ['stores/1', 'Atelier'],
  ['coupons/1', 'EID10'],
  ['categories/fashion', 'Fashion'],
  ['deals', null],
])('names the target %s as %s', async (target, targetName) => {
  const server = await createTestServer();
  const operator = createOperator(server);
  const storeId = createTestStore(server, { name: 'Atelier' });
  createTestProduct(server, { storeId, title: { en: 'Wool coat', ar: '' } });
  await operator.post('/operator/coupons').send({ code: 'EID10', kind: 'free_delivery' }).expect(200);

  await sendBroadcast(server, { target });

  expect(await listAllItems(operator, '/operator/broadcasts')).toMatchObject([{ targetName }]);
});
