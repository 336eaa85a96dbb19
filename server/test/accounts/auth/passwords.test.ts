import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '#clock.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';

const CREDENTIALS = { email: 'shopper@wislet.test', password: 'correct-password' };

async function createServerWithAccount() {
  const server = await createTestServer();
  const { body: session } = await server.guest
    .post('/auth/register')
    .send({ ...CREDENTIALS, displayName: 'Test Shopper' })
    .expect(200);
  return { server, session };
}

async function failSignIn(server: TestServer, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await server.guest
      .post('/auth/password')
      .send({ ...CREDENTIALS, password: 'wrong' })
      .expect(401);
  }
}

async function resetPassword(server: TestServer, password: string) {
  await server.guest.post('/auth/password-reset/request').send({ email: CREDENTIALS.email }).expect(204);
  const code = server.context.emailSender.sentMessages[0].text.match(/\d{6}/)[0];
  await server.guest
    .post('/auth/password-reset/confirm')
    .send({ email: CREDENTIALS.email, code, password })
    .expect(200);
}

describe('registration', () => {
  it('returns a token for the new shopper', async () => {
    const { server, session } = await createServerWithAccount();

    const { body } = await server.createClient(session.accessToken).get('/me');

    expect(body).toMatchObject({ email: CREDENTIALS.email, displayName: 'Test Shopper', role: 'shopper' });
  });

  it('returns 409 for an email that differs only in letter case', async () => {
    const { server } = await createServerWithAccount();

    const { body } = await server.guest
      .post('/auth/register')
      .send({ ...CREDENTIALS, email: 'Shopper@Wislet.test', displayName: 'Other' });

    expect(body).toMatchObject({ status: 409, code: 'email_taken' });
  });

  it('ignores a role in the body', async () => {
    const server = await createTestServer();

    const { body } = await server.guest
      .post('/auth/register')
      .send({ ...CREDENTIALS, displayName: 'Test', role: 'operator' });

    expect(body.user.role).toBe('shopper');
  });
});

describe('password sign-in', () => {
  it('accepts the email with capitals and surrounding spaces', async () => {
    const { server, session } = await createServerWithAccount();

    const { body } = await server.guest
      .post('/auth/password')
      .send({ ...CREDENTIALS, email: ' Shopper@Wislet.test ' });

    expect(body.user.id).toBe(session.user.id);
  });

  it('answers a wrong password and an unknown email identically', async () => {
    const { server } = await createServerWithAccount();

    const wrongPassword = await server.guest
      .post('/auth/password')
      .send({ ...CREDENTIALS, password: 'wrong' })
      .expect(401);
    const unknownEmail = await server.guest
      .post('/auth/password')
      .send({ ...CREDENTIALS, email: 'unknown@wislet.test' });

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('returns 429 after 10 failures, even for the correct password', async () => {
    const { server } = await createServerWithAccount();
    await failSignIn(server, 10);

    await server.guest.post('/auth/password').send(CREDENTIALS).expect(429);
  });

  it('accepts the password again 15 minutes after the failures', async () => {
    const { server } = await createServerWithAccount();
    await failSignIn(server, 10);

    server.clock.advanceTime(15 * MINUTE_MS);

    await server.guest.post('/auth/password').send(CREDENTIALS).expect(200);
  });
});

describe('password reset', () => {
  it('replaces the password', async () => {
    const { server } = await createServerWithAccount();

    await resetPassword(server, 'new-password');

    await server.guest.post('/auth/password').send(CREDENTIALS).expect(401);
    await server.guest
      .post('/auth/password')
      .send({ ...CREDENTIALS, password: 'new-password' })
      .expect(200);
  });

  it('revokes earlier tokens', async () => {
    const { server, session } = await createServerWithAccount();

    await resetPassword(server, 'new-password');

    await server.createClient(session.accessToken).get('/me').expect(401);
  });

  it('answers 204 for an unknown email and sends nothing', async () => {
    const server = await createTestServer();

    await server.guest
      .post('/auth/password-reset/request')
      .send({ email: 'unknown@wislet.test' })
      .expect(204);

    expect(server.context.emailSender.sentMessages).toEqual([]);
  });

  it('applies the resend delay to an unknown email too', async () => {
    const server = await createTestServer();
    await server.guest.post('/auth/password-reset/request').send({ email: 'unknown@wislet.test' });

    await server.guest
      .post('/auth/password-reset/request')
      .send({ email: 'unknown@wislet.test' })
      .expect(429);
  });
});
