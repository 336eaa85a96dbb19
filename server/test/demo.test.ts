import { afterAll, beforeAll, expect, it } from 'vitest';
import { orderStatusSchema } from '#api/sales/orders/orders.schema.js';
import { loadDemoData } from '../dev/demo-data.js';
import { listAllItems } from './support/pages.js';
import { createTestServer } from './support/test-server.js';
import { createOperator } from './support/users.js';

const LOAD_TIMEOUT_MS = 180_000;

const server = await createTestServer({}, afterAll);
let operator: ReturnType<typeof createOperator>;

beforeAll(async () => {
  // Five minutes past midnight in Beirut, when none of today's working hours has passed.
  server.clock.setTime('2027-01-07T22:05:00Z');
  server.runWorkerTasksInline();
  await loadDemoData(server.context);
  operator = createOperator(server);
}, LOAD_TIMEOUT_MS);

it('has an order in every status', async () => {
  const orders = await listAllItems(operator, '/operator/orders');

  expect(new Set(orders.map(({ status }) => status))).toEqual(new Set(orderStatusSchema.options));
});

it('numbers its orders by date, and dates none in the future', () => {
  const rows = server.context.database.listRows<{ at: string }>(
    'SELECT created_at AS at FROM orders ORDER BY id',
    {},
  );
  const timestamps = [...rows.map(({ at }) => at), '2027-01-07T22:05:00.000Z'];

  expect(timestamps).toEqual(timestamps.toSorted());
});

it('delivers its orders in the daytime', () => {
  const rows = server.context.database.listRows<{ at: string }>(
    'SELECT delivered_at AS at FROM orders WHERE delivered_at IS NOT NULL',
    {},
  );
  const beirutHours = rows.map(({ at }) => (new Date(at).getUTCHours() + 2) % 24);

  expect(Math.min(...beirutHours)).toBeGreaterThanOrEqual(8);
});

it('has sales on most of the last 30 days', async () => {
  const { body } = await operator.get('/operator/dashboard').expect(200);

  expect(body.dailySales.filter(({ orderCount }) => orderCount > 0).length).toBeGreaterThanOrEqual(25);
});

it("has a re-import that changed products and kept an operator's edit", async () => {
  const { body } = await operator.get('/operator/catalog-imports/2').expect(200);

  expect(body).toMatchObject({
    status: 'completed',
    changes: { createdProductCount: 0, updatedProductCount: 3 },
    report: { keptEditCount: 1 },
  });
});

it.each([
  ['post', 'SELECT photo_url AS url FROM posts WHERE photo_url IS NOT NULL'],
  ['review', 'SELECT url FROM review_photos'],
])("serves a shopper's own photo of a %s", async (_kind, sql) => {
  const { url } = server.context.database.getRow<{ url: string }>(sql);

  await server.guest.get(url).expect(200).expect('Content-Type', 'image/webp');
});

it.each([
  'failed-jobs',
  'orders?attention=late',
  'orders?attention=rebook',
  'orders?attention=restock',
  'returns?status=requested',
  'returns?status=completed',
  'settlements?courierId=2',
  'catalog-imports',
  'coupons',
  'broadcasts',
  'product-requests',
  'product-submissions',
  'pickup-list',
  'seller-applications',
  'stores/4/payouts',
  'moderation-cases',
  'tickets?status=open',
  'pending-deletions',
  'audit-entries',
])('fills /operator/%s', async (path) => {
  const { body } = await operator.get(`/operator/${path}`).expect(200);

  expect(body.items).not.toEqual([]);
});
