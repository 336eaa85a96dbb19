import { expect, it, vi } from 'vitest';
import { sendDeliverySmsJob } from '#api/sales/order-status/delivery-sms.jobs.js';
import { upsertFailedJob } from '#jobs/failed-jobs.repository.js';
import { JobRunner } from '#jobs/job-runner.js';
import { createTestStore } from '../support/catalog.js';
import { advanceOrder, placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

async function failDeliverySms() {
  const server = await createTestServer();
  const operator = createOperator(server);
  const { order } = await placeTestOrder(server);
  await advanceOrder(operator, order.id, 'out_for_delivery');
  vi.spyOn(server.context.smsSender, 'sendSms').mockRejectedValueOnce(new Error('gateway is down'));
  await new JobRunner(server.context, [{ ...sendDeliverySmsJob, maxAttemptCount: 1 }]).runDueJobs();
  const listJobs = async () => (await operator.get('/operator/failed-jobs').expect(200)).body.items;
  return { server, operator, order, listJobs };
}

it('lists a job that gave up, with its order and its error', async () => {
  const { order, listJobs } = await failDeliverySms();

  expect(await listJobs()).toMatchObject([
    { type: 'send_delivery_sms', order: { id: order.id, number: order.number }, error: 'gateway is down' },
  ]);
});

it('names the store of a failed repricing', async () => {
  const server = await createTestServer();
  const storeId = createTestStore(server, { name: 'Atelier' });
  upsertFailedJob(server.context.database, {
    type: 'reprice_store_products',
    payload: JSON.stringify({ storeId, afterId: '0' }),
    error: 'disk is full',
    failedAt: '2026-01-01T00:00:00.000Z',
  });

  const { body } = await createOperator(server).get('/operator/failed-jobs').expect(200);

  expect(body.items).toMatchObject([{ order: null, store: { id: storeId, name: 'Atelier' } }]);
});

it('counts it on the dashboard', async () => {
  const { operator } = await failDeliverySms();

  expect((await operator.get('/operator/dashboard')).body.failedJobCount).toBe(1);
});

it('runs a retried job', async () => {
  const { server, operator, listJobs } = await failDeliverySms();

  await operator.post('/operator/failed-jobs/1/retry').expect(204);
  await server.runDueJobs();

  expect(server.context.smsSender.sentMessages).toHaveLength(1);
  expect(await listJobs()).toEqual([]);
});

it("refuses a second operator's retry", async () => {
  const { server, operator } = await failDeliverySms();
  await operator.post('/operator/failed-jobs/1/retry').expect(204);

  await createOperator(server).post('/operator/failed-jobs/1/retry').expect(404);
});

it('does not run a dismissed job', async () => {
  const { server, operator, listJobs } = await failDeliverySms();

  await operator.delete('/operator/failed-jobs/1').expect(204);
  await server.runDueJobs();

  expect(server.context.smsSender.sentMessages).toEqual([]);
  expect(await listJobs()).toEqual([]);
});
