import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '#clock.js';
import { createTestImage } from '../support/images.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper, type TestUser } from '../support/users.js';

function sendWithKey(client: Pick<TestUser, 'post'>, path: string, body: object) {
  return client.post(path).set('Idempotency-Key', 'key').send(body);
}

describe('an Idempotency-Key', () => {
  it('is refused with another body', async () => {
    const shopper = createShopper(await createTestServer());
    await sendWithKey(shopper, '/tickets', { message: 'First' }).expect(200);

    const { body } = await sendWithKey(shopper, '/tickets', { message: 'Second' });

    expect(body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
  });

  it('names the stored record when it is refused', async () => {
    const shopper = createShopper(await createTestServer());
    const { body: ticket } = await sendWithKey(shopper, '/tickets', { message: 'First' }).expect(200);

    const { body } = await sendWithKey(shopper, '/tickets', { message: 'Second' });

    expect(body.recordId).toBe(ticket.id);
  });

  it('is scoped to its user', async () => {
    const server = await createTestServer();
    const otherShopper = createShopper(server);
    await sendWithKey(createShopper(server), '/tickets', { message: 'Help' }).expect(200);

    const { body } = await sendWithKey(otherShopper, '/tickets', { message: 'Help' });

    expect(body.userId).toBe(otherShopper.id);
  });

  it('is not used up by a refused request', async () => {
    const shopper = createShopper(await createTestServer());
    await sendWithKey(shopper, '/tickets', { message: 'Help', orderId: '9' }).expect(404);

    await sendWithKey(shopper, '/tickets', { message: 'Help' }).expect(200);
  });

  it("returns the record's current state", async () => {
    const server = await createTestServer();
    const shopper = createShopper(server);
    const { body: ticket } = await sendWithKey(shopper, '/tickets', { message: 'Help' });
    await createOperator(server).post(`/operator/tickets/${ticket.id}/close`).expect(200);

    const { body } = await sendWithKey(shopper, '/tickets', { message: 'Help' });

    expect(body).toMatchObject({ id: ticket.id, status: 'closed' });
  });

  it('makes one image of concurrent uploads', async () => {
    const shopper = createShopper(await createTestServer());
    const content = await createTestImage().toBuffer();
    const uploadPhoto = () =>
      shopper
        .post('/media')
        .set('Idempotency-Key', 'key')
        .field('purpose', 'post')
        .attach('file', content, 'photo.jpg')
        .expect(200);

    const [first, second] = await Promise.all([uploadPhoto(), uploadPhoto()]);

    expect(second.body.url).toBe(first.body.url);
  });
});

describe('a sign-in whose response was lost', () => {
  const phone = '+9613123456';
  const email = 'shopper@wislet.test';

  async function requestPhoneCode() {
    const server = await createTestServer();
    await server.guest.post('/auth/phone/request').send({ phone }).expect(204);
    const [code] = server.context.smsSender.sentMessages[0].text.match(/\d{6}/);
    const submitCode = (typedCode = code) =>
      sendWithKey(server.guest, '/auth/phone/verify', { phone, code: typedCode });
    return { server, code, submitCode };
  }

  it('sends one SMS for a repeated code request', async () => {
    const server = await createTestServer();
    await sendWithKey(server.guest, '/auth/phone/request', { phone }).expect(204);

    await sendWithKey(server.guest, '/auth/phone/request', { phone }).expect(204);

    expect(server.context.smsSender.sentMessages).toHaveLength(1);
  });

  it('succeeds again with the used phone code', async () => {
    const { server, submitCode } = await requestPhoneCode();
    await submitCode().expect(200);

    const { body } = await submitCode().expect(200);

    await server.createClient(body.accessToken).get('/me').expect(200);
  });

  it('cannot be repeated after 10 minutes', async () => {
    const { server, submitCode } = await requestPhoneCode();
    await submitCode().expect(200);
    server.clock.advanceTime(10 * MINUTE_MS);

    await submitCode().expect(401);
  });

  it('cannot be repeated after a suspension', async () => {
    const { server, submitCode } = await requestPhoneCode();
    const { body } = await submitCode();
    await createOperator(server).post(`/operator/shoppers/${body.user.id}/suspend`).expect(200);

    await submitCode().expect(403);
  });

  it('still counts wrong codes that carry a key', async () => {
    const { code, submitCode } = await requestPhoneCode();
    for (let index = 0; index < 5; index++) {
      await submitCode(code === '000000' ? '111111' : '000000').expect(401);
    }

    await submitCode().expect(401);
  });

  it('succeeds again as a registration', async () => {
    const { guest } = await createTestServer();
    const registration = { email, password: 'test-password', displayName: 'Test Shopper' };
    const { body: firstSession } = await sendWithKey(guest, '/auth/register', registration);

    const { body } = await sendWithKey(guest, '/auth/register', registration).expect(200);

    expect(body.user.id).toBe(firstSession.user.id);
  });

  it('succeeds again as a password reset', async () => {
    const server = await createTestServer();
    createShopper(server, { email });
    await server.guest.post('/auth/password-reset/request').send({ email }).expect(204);
    const [code] = server.context.emailSender.sentMessages[0].text.match(/\d{6}/);
    const reset = { email, code, password: 'new-password' };
    await sendWithKey(server.guest, '/auth/password-reset/confirm', reset).expect(200);

    await sendWithKey(server.guest, '/auth/password-reset/confirm', reset).expect(200);
  });
});
