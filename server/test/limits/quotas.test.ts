import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { startSession } from '#api/accounts/auth/sessions.service.js';
import { apiRoutes } from '#api/routes.js';
import { DAY_MS, SECOND_MS } from '#clock.js';
import { createTestPost, reportTestPost } from '../support/posts.js';
import { createShopper, signInAs, type TestUser } from '../support/users.js';
import { countStatuses, createLimitedServer } from './limited-server.js';

/** The writes that need no quota, and what bounds the records of each. */
const BOUNDS_BY_OPERATION_ID = {
  addCartLine: '100 lines',
  askProductQuestion: '30 questions a day',
  cancelOrder: 'once per order',
  cancelReturn: 'once per return',
  createWishlistCollection: 'a maximum count',
  endSession: 'stores nothing',
  followStore: 'a maximum count',
  markAllNotificationsRead: 'updates only',
  markLineUnavailable: 'once per unit',
  markNotificationRead: 'updates only',
  previewReturn: 'stores nothing',
  recordProductView: 'only the latest are kept',
  refreshSession: 'only the latest are kept',
  registerDeviceToken: 'only the latest are kept',
  requestPasswordReset: 'the code limits',
  requestPhoneCode: 'the code limits',
  requestReturn: '20 per order',
  resetPassword: 'needs a code',
  saveBodyProfile: 'one per shopper',
  saveWishlistItem: 'a maximum count',
  searchProductsByImage: 'stores nothing',
  signInWithPassword: 'only the latest are kept',
  signInWithPhone: 'needs a code',
  submitAccountDeletionForm: 'the code limits',
  submitSellerApplication: 'one at a time',
  updateAddress: 'updates only',
  updateCartLine: 'updates only',
  updateCurrentUser: 'updates only',
  verifyAccountEmail: 'needs a code',
  renameWishlistCollection: 'updates only',
  verifyAccountPhone: 'needs a code',
};

function createTicket(user: TestUser, message = 'Help') {
  return user.post('/tickets').send({ message });
}

async function exhaustTicketQuota() {
  const server = await createLimitedServer();
  const shopper = createShopper(server);
  await countStatuses(10, (index) =>
    createTicket(shopper).set('Idempotency-Key', `key-${index}`).expect(200),
  );
  return { server, shopper };
}

it("has a quota or another bound on every shopper's write", () => {
  const operationIds = apiRoutes
    .filter(
      ({ access, method, quota }) => access !== 'operator' && !['get', 'delete'].includes(method) && !quota,
    )
    .map(({ operationId }) => operationId);

  expect(operationIds.sort()).toEqual(Object.keys(BOUNDS_BY_OPERATION_ID).sort());
});

it('refuses a write past the quota, and says when it ends', async () => {
  const { server, shopper } = await exhaustTicketQuota();
  server.clock.advanceTime(400 * SECOND_MS);

  const { body } = await createTicket(shopper).expect(429).expect('Retry-After', '86000');

  expect(body.code).toBe('quota_reached');
});

it('serves another shopper at the same address', async () => {
  const { server } = await exhaustTicketQuota();

  await createTicket(createShopper(server)).expect(200);
});

it('starts the quota again after a day', async () => {
  const { server, shopper } = await exhaustTicketQuota();
  server.clock.advanceTime(DAY_MS);

  await createTicket(signInAs(server, shopper.id)).expect(200);
});

it('replays the write that reached the quota', async () => {
  const { shopper } = await exhaustTicketQuota();

  await createTicket(shopper).set('Idempotency-Key', 'key-9').expect(200);
});

it('does not count a write that fails', async () => {
  const shopper = createShopper(await createLimitedServer());
  await countStatuses(10, () =>
    shopper.post('/tickets').send({ message: 'Help', orderId: '99' }).expect(404),
  );

  await createTicket(shopper).expect(200);
});

it('accepts 30 registrations an hour from one address', async () => {
  const { postFrom } = await createLimitedServer();
  const register = (clientAddress: string) =>
    postFrom(clientAddress, '/auth/register', {
      email: `${randomUUID()}@wislet.test`,
      password: 'long-password',
      displayName: 'Rana',
    });

  expect(await countStatuses(31, () => register('192.0.2.1'))).toEqual({ 200: 30, 429: 1 });
  await register('192.0.2.2').expect(200);
});

it('shows a hidden post again when a reporter deletes their account', async () => {
  const server = await createLimitedServer();
  const { post } = await createTestPost(server);
  const [reporter] = await reportTestPost(server, post.id, 3);

  await reporter.delete('/me').expect(204);

  await server.guest.get(`/posts/${post.id}`).expect(200);
});

it("keeps a shopper's 20 latest devices", async () => {
  const server = await createLimitedServer();
  const shopper = createShopper(server);

  await countStatuses(21, (index) =>
    shopper
      .post('/device-tokens')
      .send({ token: `device-${index}`, platform: 'ios' })
      .expect(204),
  );

  const rows = server.context.database.listRows('SELECT token FROM device_tokens');
  expect(rows).toHaveLength(20);
  expect(rows).not.toContainEqual({ token: 'device-0' });
});

it("ends a shopper's oldest session after 1,000 newer ones", async () => {
  const server = await createLimitedServer();
  const shopper = createShopper(server);

  server.context.database.runTransaction(() =>
    Array.from({ length: 1000 }, () => startSession(server.context, shopper.id)),
  );

  await shopper.get('/me').expect(401);
});
