import { TOTP } from 'otpauth';
import { describe, expect, it } from 'vitest';
import { createEmailUser } from '#api/accounts/auth/passwords.service.js';
import { updateUserPhone } from '#api/accounts/users/users.repository.js';
import { MINUTE_MS } from '#clock.js';
import { spawnEntryPoint } from '../../support/processes.js';
import { createTestServer } from '../../support/test-server.js';
import { readLatestEmailCode, readLatestSmsCode, signInAs } from '../../support/users.js';

const email = 'staff@wislet.test';
const password = 'long-password';

async function createFixture() {
  const server = await createTestServer();
  const operator = signInAs(
    server,
    await createEmailUser(server.context, 'operator', {
      email,
      password,
      displayName: 'Wislet',
      locale: 'en',
    }),
  );
  const { secret } = (await operator.post('/operator/second-factor/secrets').expect(200)).body;
  const generateCode = () => new TOTP({ secret }).generate({ timestamp: server.clock.getTimeMs() });
  return {
    server,
    operator,
    generateCode,
    enableFactor: (code = generateCode()) => operator.put('/operator/second-factor').send({ secret, code }),
    signIn: (secondFactorCode?: string) =>
      server.guest.post('/auth/password').send({ email, password, secondFactorCode }),
  };
}

async function createEnabledFixture() {
  const fixture = await createFixture();
  const expiredCode = fixture.generateCode();
  await fixture.enableFactor().expect(204);
  fixture.server.clock.advanceTime(2 * MINUTE_MS);
  return { ...fixture, expiredCode };
}

describe('setting up a second factor', () => {
  it('is required of a new operator', async () => {
    const { operator } = await createFixture();

    await operator.get('/operator/second-factor').expect(200, { isSetupRequired: true });
  });

  it('needs a current code', async () => {
    const { server, generateCode, enableFactor } = await createFixture();
    const code = generateCode();
    server.clock.advanceTime(2 * MINUTE_MS);

    await enableFactor(code).expect(400);
  });

  it('ends the sessions that only a password started', async () => {
    const { server, operator, enableFactor } = await createFixture();
    const otherSession = signInAs(server, operator.id);

    await enableFactor().expect(204);

    await otherSession.get('/operator/settings').expect(401);
  });

  it('can be repeated after a lost response', async () => {
    const { enableFactor, expiredCode } = await createEnabledFixture();

    await enableFactor(expiredCode).expect(204);
  });

  it('cannot replace a factor', async () => {
    const { operator } = await createEnabledFixture();

    await operator
      .put('/operator/second-factor')
      .send({ secret: 'A'.repeat(32), code: '123456' })
      .expect(409);
  });
});

describe('an operator with a second factor', () => {
  it('signs in with the code as the authenticator shows it', async () => {
    const { signIn, generateCode } = await createEnabledFixture();

    await signIn(generateCode().replace(/^.../, '$& ')).expect(200);
  });

  it('cannot sign in with the password alone', async () => {
    const { signIn } = await createEnabledFixture();

    expect((await signIn().expect(401)).body.code).toBe('second_factor_required');
  });

  it('cannot use a code twice', async () => {
    const { signIn, generateCode } = await createEnabledFixture();
    await signIn(generateCode()).expect(200);

    expect((await signIn(generateCode())).body.code).toBe('invalid_second_factor');
  });

  it('is locked after 5 wrong codes', async () => {
    const { signIn, generateCode, expiredCode } = await createEnabledFixture();
    for (let attempt = 0; attempt < 5; attempt++) {
      await signIn(expiredCode).expect(401);
    }

    await signIn(generateCode()).expect(429).expect('Retry-After', '60');
  });

  it('cannot reset the password with the emailed code alone', async () => {
    const { server, signIn, generateCode } = await createEnabledFixture();
    await server.guest.post('/auth/password-reset/request').send({ email }).expect(204);

    await server.guest
      .post('/auth/password-reset/confirm')
      .send({ email, code: readLatestEmailCode(server), password: 'another-password' })
      .expect(401);

    await signIn(generateCode()).expect(200);
  });

  it('cannot sign in with a phone code alone', async () => {
    const { server, operator } = await createEnabledFixture();
    const phone = '+96171111222';
    updateUserPhone(server.context.database, operator.id, phone);
    await server.guest.post('/auth/phone/request').send({ phone }).expect(204);

    const { body } = await server.guest
      .post('/auth/phone/verify')
      .send({ phone, code: readLatestSmsCode(server) });

    expect(body.code).toBe('second_factor_required');
  });

  it('signs in with the password after reset-second-factor', async () => {
    const { server, signIn } = await createEnabledFixture();

    await spawnEntryPoint(['src/cli/main.ts', 'reset-second-factor', email], {
      DATA_DIRECTORY: server.context.dataDirectory,
    }).exit;

    await signIn().expect(200);
  });
});
