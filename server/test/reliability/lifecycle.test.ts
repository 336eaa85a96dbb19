import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it, vi } from 'vitest';
import { prepareCheckout, TEST_ADDRESS } from '../support/orders.js';
import { spawnEntryPoint } from '../support/processes.js';
import { createShopper } from '../support/users.js';
import { createProductionFixture } from './production-server.js';

it('refuses to start without its required settings, and names each', async () => {
  const { exitCode, stderr } = await spawnEntryPoint(['src/main.ts'], {}).exit;

  expect(exitCode).toBe(1);
  expect(stderr.match(/\w+(?= is required)/g)).toEqual([
    'DATA_DIRECTORY',
    'SECRET_KEY',
    'SMS_GATEWAY_URL',
    'SMTP_URL',
    'EMAIL_FROM',
  ]);
});

it('refuses to start a second server on one DATA_DIRECTORY', async () => {
  const { startProcess } = await createProductionFixture();
  await startProcess();

  await expect(startProcess()).rejects.toThrow('another server is running on DATA_DIRECTORY');
});

it('finishes a request in progress on SIGTERM, then exits with status 0', async () => {
  const { server, startProcess } = await createProductionFixture();
  const { accessToken } = createShopper(server);
  const { url, sendSignal } = await startProcess();
  const pendingRequest = request(`${url}/addresses`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(pendingRequest, 'continue');

  const exit = sendSignal('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 15_000 });
  const [response] = await once(pendingRequest.end(JSON.stringify(TEST_ADDRESS)), 'response');

  expect(response.statusCode).toBe(200);
  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
});

it('exits with status 0 while the SMTP server hangs', async () => {
  const { server, startProcess } = await createProductionFixture();
  const shopper = createShopper(server, { email: 'shopper@wislet.test' });
  // The fixture's SMTP_URL is an HTTP server, which never sends a greeting.
  const { createClient, sendSignal } = await startProcess();
  await createClient(shopper)
    .post('/auth/password-reset/request')
    .send({ email: 'shopper@wislet.test' })
    .expect(204);

  expect(await sendSignal('SIGTERM')).toEqual({ exitCode: 0, stderr: '' });
});

it('takes an order although the search index cannot load', async () => {
  const { server, startProcess } = await createProductionFixture();
  const { shopper, address } = await prepareCheckout(server);
  server.context.database.runStatement('DROP TABLE product_search_words');
  const client = (await startProcess()).createClient(shopper);
  await client.get('/products?q=linen').expect(500);

  await client
    .post('/orders')
    .set('Idempotency-Key', 'key')
    .send({ addressId: address.id, expectedTotalUsd: 13 })
    .expect(200);
});
