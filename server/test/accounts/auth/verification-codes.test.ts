import { expect, it } from 'vitest';
import { MINUTE_MS } from '#clock.js';
import { createTestServer } from '../../support/test-server.js';
import { createShopper } from '../../support/users.js';

const PHONE = '+9613123456';

async function receivePhoneCode() {
  const server = await createTestServer();
  await server.guest.post('/auth/phone/request').send({ phone: PHONE }).expect(204);
  const [code] = server.context.smsSender.sentMessages.at(-1).text.match(/\d{6}/);
  const submitCode = (submittedCode: string) =>
    server.guest.post('/auth/phone/verify').send({ phone: PHONE, code: submittedCode });
  return { server, code, submitCode };
}

it('counts the remaining attempts down to 0', async () => {
  const { code, submitCode } = await receivePhoneCode();

  const counts = [];
  for (let index = 0; index < 6; index++) {
    counts.push((await submitCode(code === '000000' ? '111111' : '000000')).body.remainingAttemptCount);
  }

  expect(counts).toEqual([4, 3, 2, 1, 0, 0]);
});

it('leaves no attempt for a used code', async () => {
  const { code, submitCode } = await receivePhoneCode();
  await submitCode(code).expect(200);

  expect((await submitCode(code)).body).toMatchObject({ code: 'invalid_code', remainingAttemptCount: 0 });
});

it('leaves no attempt for an expired code', async () => {
  const { server, code, submitCode } = await receivePhoneCode();
  server.clock.advanceTime(10 * MINUTE_MS);

  expect((await submitCode(code)).body).toMatchObject({ code: 'invalid_code', remainingAttemptCount: 0 });
});

it('answers a wrong reset code the same for an email with and without an account', async () => {
  const server = await createTestServer();
  createShopper(server, { email: 'known@wislet.test' });

  const problems = [];
  for (const email of ['known@wislet.test', 'unknown@wislet.test']) {
    await server.guest.post('/auth/password-reset/request').send({ email }).expect(204);
    const { body } = await server.guest
      .post('/auth/password-reset/confirm')
      .send({ email, code: '000000', password: 'new-password' });
    problems.push(body);
  }

  expect(problems[0].remainingAttemptCount).toBe(4);
  expect(problems[1]).toEqual(problems[0]);
});
