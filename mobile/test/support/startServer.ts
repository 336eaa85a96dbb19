import path from 'node:path';
import { spawnInMemoryServer } from '../../../server/dev/spawn-in-memory-server';
import { TEST_OPERATOR } from '../../../server/dev/test-logins';

async function sendJson(method: string, requestPath: string, body: object) {
  const headers = {
    'Content-Type': 'application/json',
    Authorization: `Bearer ${process.env.TEST_OPERATOR_TOKEN}`,
  };
  const response = await fetch(process.env.TEST_API_URL + requestPath, {
    method,
    headers,
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Every test file shares one server. Tests add their own users and products, and never change these settings. */
export default async function startServer() {
  globalThis.testServer = await spawnInMemoryServer(path.join(__dirname, '../../../server'));
  process.env.TEST_API_URL = globalThis.testServer.url;
  process.env.TEST_OPERATOR_TOKEN = (await sendJson('POST', '/auth/password', TEST_OPERATOR)).accessToken;
  await sendJson('PUT', '/operator/delivery-rates/beirut', { baseUsd: 3, perKgUsd: 2, available: true });
  await sendJson('PUT', '/operator/delivery-rates/north', { baseUsd: 3, perKgUsd: 1.05, available: true });
  await sendJson('PATCH', '/operator/settings', {
    lbpPerUsd: 89_500,
    maxUnverifiedOrderCount: 100_000,
    minAppVersion: '1.0.0',
    appStoreUrl: 'https://example.com/ios',
    playStoreUrl: 'https://example.com/android',
  });
}
