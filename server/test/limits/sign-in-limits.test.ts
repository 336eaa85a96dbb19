import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '#clock.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';
import { countStatuses, createLimitedServer } from './limited-server.js';

const OWNER_ADDRESS = '192.0.2.1';
const STRANGER_ADDRESS = '192.0.2.2';
const EMAIL = 'shopper@wislet.test';
const PASSWORD = 'correct-password';
const PHONE = '+9613123456';

describe('passwords', () => {
  async function createFixture() {
    const { postFrom } = await createLimitedServer();
    await postFrom(OWNER_ADDRESS, '/auth/register', {
      email: EMAIL,
      password: PASSWORD,
      displayName: 'Rana',
    }).expect(200);
    return (clientAddress: string, password: string, email = EMAIL) =>
      postFrom(clientAddress, '/auth/password', { email, password });
  }

  it("accepts the owner's password after a stranger's failures", async () => {
    const signIn = await createFixture();

    expect(await countStatuses(11, () => signIn(STRANGER_ADDRESS, 'wrong'))).toEqual({ 401: 10, 429: 1 });
    await signIn(OWNER_ADDRESS, PASSWORD).expect(200);
  });

  it('gives each address 2 attempts at an email with 30 failures', async () => {
    const signIn = await createFixture();
    await countStatuses(30, (index) => signIn(`198.51.100.${index}`, 'wrong'));

    expect(await countStatuses(3, () => signIn(STRANGER_ADDRESS, 'wrong'))).toEqual({ 401: 2, 429: 1 });
    await signIn(OWNER_ADDRESS, PASSWORD).expect(200);
  });

  it('serves only existing accounts at an address with 100 failures', async () => {
    const signIn = await createFixture();

    const counts = await countStatuses(101, (index) =>
      signIn(OWNER_ADDRESS, 'wrong', `${index}@wislet.test`),
    );

    expect(counts).toEqual({ 401: 100, 429: 1 });
    await signIn(OWNER_ADDRESS, PASSWORD).expect(200);
  });

  it('signs in at an address whose guests have used up the rate limit', async () => {
    const { guest } = await createTestServer({ config: { rateLimitPerMinute: 1 } });
    await guest
      .post('/auth/register')
      .send({ email: EMAIL, password: PASSWORD, displayName: 'Rana' })
      .expect(200);
    await guest.get('/categories').expect(429);

    await guest.post('/auth/password').send({ email: EMAIL, password: PASSWORD }).expect(200);
  });
});

describe('codes', () => {
  async function createFixture() {
    const server = await createLimitedServer();
    createShopper(server, { email: null, phone: PHONE });
    const requestCode = (clientAddress: string, phone = PHONE) => {
      server.clock.advanceTime(MINUTE_MS);
      return server.postFrom(clientAddress, '/auth/phone/request', { phone });
    };
    const receiveCode = async (clientAddress: string, phone = PHONE) => {
      await requestCode(clientAddress, phone).expect(204);
      return server.context.smsSender.sentMessages.at(-1).text.match(/\d{6}/)[0];
    };
    const submitCode = (clientAddress: string, code: string, phone = PHONE) =>
      server.postFrom(clientAddress, '/auth/phone/verify', { phone, code });
    return { server, requestCode, receiveCode, submitCode };
  }

  const getWrongCode = (code: string) => (code === '000000' ? '111111' : '000000');
  const getNewPhone = (index: number) => `+96170${100_000 + index}`;

  it("sends the owner a code after a stranger's requests", async () => {
    const { requestCode } = await createFixture();

    expect(await countStatuses(6, () => requestCode(STRANGER_ADDRESS))).toEqual({ 204: 5, 429: 1 });
    await requestCode(OWNER_ADDRESS).expect(204);
  });

  it("keeps the owner's code valid when a stranger requests another", async () => {
    const { receiveCode, submitCode } = await createFixture();
    const code = await receiveCode(OWNER_ADDRESS);

    await receiveCode(STRANGER_ADDRESS);

    await submitCode(OWNER_ADDRESS, code).expect(200);
  });

  it("keeps the owner's code valid after a stranger's guesses", async () => {
    const { receiveCode, submitCode } = await createFixture();
    const code = await receiveCode(OWNER_ADDRESS);

    await countStatuses(10, () => submitCode(STRANGER_ADDRESS, getWrongCode(code)));

    await submitCode(OWNER_ADDRESS, code).expect(200);
  });

  it('accepts a code from a phone whose address has changed', async () => {
    const { receiveCode, submitCode } = await createFixture();

    await submitCode('198.51.100.1', await receiveCode(OWNER_ADDRESS)).expect(200);
  });

  it('gives all other addresses together 5 attempts at a code', async () => {
    const { receiveCode, submitCode } = await createFixture();
    const code = await receiveCode(OWNER_ADDRESS);

    await countStatuses(5, (index) => submitCode(`198.51.100.${index}`, getWrongCode(code)));

    await submitCode(STRANGER_ADDRESS, code).expect(401);
  });

  it('sends one recipient at most 20 codes a day', async () => {
    const { requestCode } = await createFixture();

    expect(await countStatuses(21, (index) => requestCode(`198.51.100.${index}`))).toEqual({
      204: 20,
      429: 1,
    });
  });

  it('serves only existing accounts at an address with 50 unused codes', async () => {
    const { requestCode } = await createFixture();

    const counts = await countStatuses(51, (index) => requestCode(OWNER_ADDRESS, getNewPhone(index)));

    expect(counts).toEqual({ 204: 50, 429: 1 });
    await requestCode(OWNER_ADDRESS).expect(204);
  });

  it("does not count an address's used codes", async () => {
    const { receiveCode, submitCode } = await createFixture();

    const counts = await countStatuses(51, async (index) =>
      submitCode(OWNER_ADDRESS, await receiveCode(OWNER_ADDRESS, getNewPhone(index)), getNewPhone(index)),
    );

    expect(counts).toEqual({ 200: 51 });
  });

  it('sends an existing account a code past the daily cap', async () => {
    const { server, requestCode } = await createFixture();
    await createOperator(server).patch('/operator/settings').send({ dailySmsCodeLimit: 1 }).expect(200);
    await requestCode(STRANGER_ADDRESS, getNewPhone(0)).expect(204);

    await requestCode(OWNER_ADDRESS).expect(204);
  });

  it('ignores a code that was sent while the clock was a year ahead', async () => {
    const { server, requestCode } = await createFixture();
    server.clock.advanceTime(365 * DAY_MS);
    await requestCode(OWNER_ADDRESS).expect(204);

    server.clock.advanceTime(-365 * DAY_MS);

    await requestCode(OWNER_ADDRESS).expect(204);
  });
});
