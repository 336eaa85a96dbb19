import { expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

async function createServerWithSettings(settings: object) {
  const server = await createTestServer();
  await createOperator(server).patch('/operator/settings').send(settings).expect(200);
  return server;
}

it('associates the share links with the iOS app', async () => {
  const { guest } = await createServerWithSettings({ appleTeamId: 'ABCDE12345' });

  await guest.get('/.well-known/apple-app-site-association').expect(200, {
    applinks: { details: [{ appIDs: ['ABCDE12345.app.wislet.shop'], components: [{ '/': '/share/*' }] }] },
  });
});

it("lists each of the Android app's fingerprints in upper case", async () => {
  const fingerprints = ['ab', 'cd'].map((byte) => Array(32).fill(byte).join(':'));
  const { guest } = await createServerWithSettings({ androidFingerprints: fingerprints.join('\r\n') });

  expect((await guest.get('/.well-known/assetlinks.json')).body).toMatchObject([
    {
      target: {
        package_name: 'app.wislet.shop',
        sha256_cert_fingerprints: fingerprints.map((text) => text.toUpperCase()),
      },
    },
  ]);
});

it.each([
  ['apple-app-site-association', { applinks: { details: [] } }],
  ['assetlinks.json', []],
])('names no app in %s by default', async (fileName, expectedBody) => {
  const { guest } = await createTestServer();

  await guest.get(`/.well-known/${fileName}`).expect(200, expectedBody);
});

it.each([
  ['', '1.0.0', false],
  ['1.10.0', '1.9.5', true],
  ['1.10.0', '1.10.0', false],
  ['1.10.0', '2.0.0', false],
])('with the minimum version %j, requires %s to update: %s', async (minAppVersion, version, isRequired) => {
  const playStoreUrl = 'https://example.com/android';
  const { guest } = await createServerWithSettings({ minAppVersion, playStoreUrl });

  await guest
    .get('/app-update')
    .query({ platform: 'android', version })
    .expect(200, { isRequired, storeUrl: playStoreUrl });
});

it('refuses a store link that is not HTTPS', async () => {
  await createOperator(await createTestServer())
    .patch('/operator/settings')
    .send({ appStoreUrl: 'javascript:alert(1)' })
    .expect(400);
});
