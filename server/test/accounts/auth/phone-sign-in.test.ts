import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '#clock.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';
import { createOperator, createShopper } from '../../support/users.js';

const PHONE = '+9613123456';

function requestCode(server: TestServer, phone = PHONE) {
  return server.guest.post('/auth/phone/request').send({ phone });
}

async function receiveCode(server: TestServer, phone = PHONE) {
  await requestCode(server, phone).expect(204);
  return server.context.smsSender.sentMessages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(server: TestServer, code: string) {
  return server.guest.post('/auth/phone/verify').send({ phone: PHONE, code });
}

async function submitWrongCodes(server: TestServer, code: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await verifyCode(server, code === '000000' ? '111111' : '000000').expect(401);
  }
}

describe('requesting a code', () => {
  it('rejects a landline', async () => {
    const server = await createTestServer();

    const { body } = await requestCode(server, '01 234 567');

    expect(body.detail).toBe('phone: must be a mobile number that can receive an SMS');
  });

  it('refuses a resend within 60 seconds', async () => {
    const server = await createTestServer();
    await requestCode(server);
    server.clock.advanceTime(59 * SECOND_MS);

    const { body } = await requestCode(server);

    expect(body).toMatchObject({ status: 429, code: 'code_requested_too_soon', retryAfterSeconds: 1 });
  });

  it('refuses the sixth code of a day', async () => {
    const server = await createTestServer();
    for (let index = 0; index < 5; index++) {
      await receiveCode(server);
      server.clock.advanceTime(MINUTE_MS);
    }

    const { body } = await requestCode(server);

    expect(body.code).toBe('code_limit_reached');
  });

  it('stops at the daily cap on all SMS codes', async () => {
    const server = await createTestServer();
    await createOperator(server).patch('/operator/settings').send({ dailySmsCodeLimit: 1 });
    await receiveCode(server);

    const { body } = await requestCode(server, '70 123 456');

    expect(body.code).toBe('sms_unavailable');
  });

  it('allows an immediate retry after the gateway fails', async () => {
    const server = await createTestServer();
    vi.spyOn(server.context.smsSender, 'sendSms').mockRejectedValueOnce(new Error('gateway is down'));
    await requestCode(server).expect(503);

    await requestCode(server).expect(204);
  });

  it('stores neither the code nor the phone in clear text', async () => {
    const server = await createTestServer();
    const code = await receiveCode(server);

    const storedText = JSON.stringify(server.context.database.listRows('SELECT * FROM verification_codes'));

    expect(storedText).not.toMatch(new RegExp(`${code}|3123456`));
  });
});

describe('verifying a code', () => {
  it('creates an account without a display name', async () => {
    const server = await createTestServer();

    const { body } = await verifyCode(server, await receiveCode(server, '03 123 456'));

    expect(body.user).toMatchObject({ phone: PHONE, displayName: '' });
  });

  it('signs in to the same account the second time', async () => {
    const server = await createTestServer();
    const first = await verifyCode(server, await receiveCode(server));
    server.clock.advanceTime(MINUTE_MS);

    const second = await verifyCode(server, await receiveCode(server));

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  it('accepts Arabic-Indic digits', async () => {
    const server = await createTestServer();
    const code = await receiveCode(server);

    await verifyCode(
      server,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[Number(digit)]),
    ).expect(200);
  });

  it('refuses a suspended shopper', async () => {
    const server = await createTestServer();
    const shopper = createShopper(server, { phone: PHONE });
    await createOperator(server).post(`/operator/shoppers/${shopper.id}/suspend`).expect(200);

    const { body } = await verifyCode(server, await receiveCode(server));

    expect(body).toMatchObject({ status: 403, code: 'account_suspended' });
  });

  it('leaves the code valid when the session cannot be stored', async () => {
    const server = await createTestServer();
    const { connection } = server.context.database;
    const code = await receiveCode(server);
    connection.exec(
      `CREATE TRIGGER fault BEFORE INSERT ON token_pairs BEGIN SELECT raise(ABORT, 'fault'); END`,
    );
    await verifyCode(server, code).expect(500);
    connection.exec('DROP TRIGGER fault');

    await verifyCode(server, code).expect(200);
  });

  it('rejects a used code', async () => {
    const server = await createTestServer();
    const code = await receiveCode(server);
    await verifyCode(server, code).expect(200);

    await verifyCode(server, code).expect(401);
  });

  it('rejects a code after 10 minutes', async () => {
    const server = await createTestServer();
    const code = await receiveCode(server);

    server.clock.advanceTime(10 * MINUTE_MS);

    await verifyCode(server, code).expect(401);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts answers the correct code with %i', async (attemptCount, expectedStatus) => {
    const server = await createTestServer();
    const code = await receiveCode(server);
    await submitWrongCodes(server, code, attemptCount);

    await verifyCode(server, code).expect(expectedStatus);
  });
});
