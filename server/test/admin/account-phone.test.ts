import { expect, it } from 'vitest';
import { MINUTE_MS } from '#clock.js';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper, readLatestSmsCode, verifyPhone } from '../support/users.js';

const phone = '+96171111222';

it('adds the phone, which then signs in to the same account', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  await verifyPhone(server, shopper, '71 111 222');
  server.clock.advanceTime(2 * MINUTE_MS);
  await server.guest.post('/auth/phone/request').send({ phone }).expect(204);

  const { body } = await server.guest
    .post('/auth/phone/verify')
    .send({ phone, code: readLatestSmsCode(server) });

  expect(body.user).toMatchObject({ id: shopper.id, phone });
});

it('does not reveal that a phone is taken without its code', async () => {
  const server = await createTestServer();
  await placeTestOrder(server, { shopper: createShopper(server, { phone }) });

  const { body } = await createShopper(server).post('/me/phone/verify').send({ phone, code: '000000' });

  expect(body.code).toBe('invalid_code');
});

it('moves the phone from an unused account', async () => {
  const server = await createTestServer();
  const formerOwner = createShopper(server, { phone });

  expect((await verifyPhone(server, createShopper(server), phone)).body.phone).toBe(phone);
  expect((await formerOwner.get('/me')).body.phone).toBeNull();
});

it('deletes an unused account that had only that phone', async () => {
  const server = await createTestServer();
  const formerOwner = createShopper(server, { phone, email: null });

  await verifyPhone(server, createShopper(server), phone);

  await formerOwner.get('/me').expect(401);
});

it('leaves the phone on an account with orders, to which the same code signs in', async () => {
  const server = await createTestServer();
  const { shopper: owner } = await placeTestOrder(server, { shopper: createShopper(server, { phone }) });

  const refusal = await verifyPhone(server, createShopper(server), phone);
  const signIn = await server.guest
    .post('/auth/phone/verify')
    .send({ phone, code: readLatestSmsCode(server) });

  expect([refusal.body.code, signIn.body.user.id]).toEqual(['phone_taken', owner.id]);
});

it('leaves the phone on a suspended account', async () => {
  const server = await createTestServer();
  await createOperator(server)
    .post(`/operator/shoppers/${createShopper(server, { phone }).id}/suspend`)
    .expect(200);

  expect((await verifyPhone(server, createShopper(server), phone)).body.code).toBe('phone_taken');
});
