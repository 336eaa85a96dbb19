import { expect, it } from 'vitest';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createShopper, readLatestEmailCode, readLatestSmsCode } from '../support/users.js';

const phone = '+96171111222';
const email = 'rana@wislet.test';

function submitForm(server: TestServer, fields: object) {
  return server.guest.post('/delete-account').type('form').send(fields);
}

async function requestSmsCode() {
  const server = await createTestServer();
  const shopper = createShopper(server, { phone });
  await submitForm(server, { recipient: '٧١ ١١١ ٢٢٢' }).expect(200);
  return { server, shopper, code: readLatestSmsCode(server) };
}

it('deletes an account with a code sent to its phone', async () => {
  const { server, shopper, code } = await requestSmsCode();

  await submitForm(server, { recipient: phone, code }).expect(200, /has been deleted/);

  await shopper.get('/me').expect(401);
});

it('deletes an account with a code sent to its email', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server, { email });
  await submitForm(server, { recipient: ' Rana@Wislet.test ' }).expect(200);

  await submitForm(server, { recipient: email, code: readLatestEmailCode(server) }).expect(200);

  await shopper.get('/me').expect(401);
});

it('keeps the account after a wrong code', async () => {
  const { server, shopper } = await requestSmsCode();

  await submitForm(server, { recipient: phone, code: '' }).expect(401, /That code is wrong/);

  await shopper.get('/me').expect(200);
});

it('says that the account is gone when the form is sent again', async () => {
  const { server, code } = await requestSmsCode();
  await submitForm(server, { recipient: phone, code }).expect(200);

  await submitForm(server, { recipient: phone, code }).expect(200, /that worked/);
});

it('does not sign in with a deletion code', async () => {
  const { server, code } = await requestSmsCode();

  await server.guest.post('/auth/phone/verify').send({ phone, code }).expect(401);
});

it('shows the same page for an unknown email', async () => {
  const [server, emptyServer] = [await createTestServer(), await createTestServer()];
  createShopper(server, { email });

  expect((await submitForm(emptyServer, { recipient: email })).text).toBe(
    (await submitForm(server, { recipient: email })).text,
  );
});

it('keeps what was typed, as text, when it is neither a phone nor an email', async () => {
  await submitForm(await createTestServer(), { recipient: '"><b>' }).expect(
    400,
    /value="&quot;&gt;&lt;b&gt;"/,
  );
});

it("refuses an operator's account", async () => {
  const server = await createTestServer();
  createShopper(server, { email, role: 'operator' });
  await submitForm(server, { recipient: email }).expect(200);

  await submitForm(server, { recipient: email, code: readLatestEmailCode(server) }).expect(
    403,
    /staff account/,
  );
});
