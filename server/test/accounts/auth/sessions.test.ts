import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '#clock.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createShopper, signInAs } from '../../support/users.js';

function refreshSession(server: TestServer, refreshToken: string) {
  return server.guest.post('/auth/refresh').send({ refreshToken });
}

it('expires an access token after an hour', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);

  server.clock.advanceTime(HOUR_MS);

  await shopper.get('/me').expect(401);
});

it('expires a refresh token after 90 days', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);

  server.clock.advanceTime(90 * DAY_MS);

  await refreshSession(server, shopper.refreshToken).expect(401);
});

it('repeats a refresh whose response was lost', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  await refreshSession(server, shopper.refreshToken);

  const { body } = await refreshSession(server, shopper.refreshToken);

  await server.createClient(body.accessToken).get('/me').expect(200);
});

it('revokes the old refresh token once the new pair is used', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const { body } = await refreshSession(server, shopper.refreshToken);

  await server.createClient(body.accessToken).get('/me');

  await refreshSession(server, shopper.refreshToken).expect(401);
});

it('revokes both tokens on sign-out', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);

  await server.guest.post('/auth/sign-out').send({ refreshToken: shopper.refreshToken });

  await shopper.get('/me').expect(401);
  await refreshSession(server, shopper.refreshToken).expect(401);
});

it("keeps the shopper's other device signed in on sign-out", async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const otherDevice = signInAs(server, shopper.id);

  await server.guest.post('/auth/sign-out').send({ refreshToken: shopper.refreshToken });

  await otherDevice.get('/me').expect(200);
});

it('changes only the profile fields that PATCH /me names', async () => {
  const shopper = createShopper(await createTestServer());

  const { body } = await shopper.patch('/me').send({ locale: 'ar', notificationSettings: { offers: false } });

  expect(body).toMatchObject({
    displayName: 'Test Shopper',
    locale: 'ar',
    notificationSettings: { orders: true, offers: false, social: true },
  });
});
