import { describe, expect, it, vi } from 'vitest';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import {
  createOperator,
  createShopper,
  readLatestEmailCode,
  signInAs,
  type TestUser,
} from '../support/users.js';

const email = 'rana@wislet.test';
const password = 'long-password';

async function verifyEmail(server: TestServer, user: TestUser) {
  await user.post('/me/email/request').send({ email }).expect(204);
  return user.post('/me/email/verify').send({ email, code: readLatestEmailCode(server) });
}

describe('an added email', () => {
  it("signs in to the phone's account once it has a password", async () => {
    const server = await createTestServer();
    const shopper = createShopper(server, { email: null, phone: '+96171111222' });
    await verifyEmail(server, shopper);
    await shopper.put('/me/password').send({ password }).expect(204);

    const { body } = await server.guest.post('/auth/password').send({ email, password });

    expect(body.user.id).toBe(shopper.id);
  });

  it('moves from an unused account', async () => {
    const server = await createTestServer();
    createShopper(server, { email });

    expect((await verifyEmail(server, createShopper(server))).body.email).toBe(email);
  });

  it('stays on an account with orders', async () => {
    const server = await createTestServer();
    await placeTestOrder(server, { shopper: createShopper(server, { email }) });

    expect((await verifyEmail(server, createShopper(server))).body.code).toBe('email_taken');
  });

  it("cannot replace an operator's", async () => {
    const server = await createTestServer();

    expect((await verifyEmail(server, createOperator(server))).status).toBe(403);
  });

  it("has a code that does not reset its owner's password", async () => {
    const server = await createTestServer();
    createShopper(server, { email });
    await createShopper(server).post('/me/email/request').send({ email }).expect(204);

    await server.guest
      .post('/auth/password-reset/confirm')
      .send({ email, password, code: readLatestEmailCode(server) })
      .expect(401);
  });

  it('reports that its code was not sent', async () => {
    const server = await createTestServer();
    vi.spyOn(server.context.emailSender, 'sendEmail').mockRejectedValue(new Error('refused'));

    await createShopper(server).post('/me/email/request').send({ email }).expect(503);
  });
});

describe('changing the password', () => {
  async function createShopperWithPassword() {
    const server = await createTestServer();
    const shopper = createShopper(server, { email });
    await shopper.put('/me/password').send({ password }).expect(204);
    const changePassword = (currentPassword?: string) =>
      shopper
        .put('/me/password')
        .set('Idempotency-Key', 'key')
        .send({ password: 'another-password', currentPassword });
    return { server, shopper, changePassword };
  }

  it('needs the current one', async () => {
    const { changePassword } = await createShopperWithPassword();

    expect((await changePassword()).body.code).toBe('wrong_current_password');
  });

  it('ends only the other sessions', async () => {
    const { server, shopper, changePassword } = await createShopperWithPassword();
    const otherSession = signInAs(server, shopper.id);

    await changePassword(password).expect(204);

    await otherSession.get('/me').expect(401);
    await shopper.get('/me').expect(200);
  });

  it('can be repeated after a lost response', async () => {
    const { changePassword } = await createShopperWithPassword();
    await changePassword(password).expect(204);

    await changePassword(password).expect(204);
  });
});

it('tells the previous email of the change', async () => {
  const server = await createTestServer();

  await verifyEmail(server, createShopper(server, { email: 'previous@wislet.test' }));

  expect(server.context.emailSender.sentMessages.at(-1)).toMatchObject({
    to: 'previous@wislet.test',
    subject: 'The email of your Wislet account has changed',
  });
});
