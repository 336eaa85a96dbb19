import { expect, it } from 'vitest';
import { listAllIds } from '../support/listings.js';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

it.each(['LINEN', 'closet@', '03 123 456', '٠٣١٢٣٤٥٦', '3456'])('finds a shopper by %s', async (q) => {
  const server = await createTestServer();
  const shopper = createShopper(server, {
    displayName: 'linen.days',
    email: 'closet@wislet.test',
    phone: '+9613123456',
  });
  createShopper(server, { email: 'other@wislet.test', phone: '+96170111222' });

  expect(await listAllIds(createOperator(server), '/operator/shoppers', { q })).toEqual([shopper.id]);
});

it('revokes tokens and cancels placed orders on suspension', async () => {
  const server = await createTestServer();
  const { shopper } = await placeTestOrder(server);

  await createOperator(server).post(`/operator/shoppers/${shopper.id}/suspend`).expect(200);

  await shopper.get('/me').expect(401);
  expect(server.context.database.listRows('SELECT status FROM orders')).toEqual([{ status: 'cancelled' }]);
});

it('refuses sign-in until the shopper is reinstated', async () => {
  const server = await createTestServer();
  const operator = createOperator(server);
  const account = { email: 'closet@wislet.test', password: 'long-password', displayName: 'linen.days' };
  const { user } = (await server.guest.post('/auth/register').send(account)).body;

  await operator.post(`/operator/shoppers/${user.id}/suspend`).expect(200);
  await server.guest.post('/auth/password').send(account).expect(403);

  await operator.post(`/operator/shoppers/${user.id}/reinstate`).expect(200);
  await server.guest.post('/auth/password').send(account).expect(200);
});

it('refuses a password reset to a suspended shopper', async () => {
  const server = await createTestServer();
  const email = 'suspended@wislet.test';
  await createOperator(server)
    .post(`/operator/shoppers/${createShopper(server, { email }).id}/suspend`)
    .expect(200);
  await server.guest.post('/auth/password-reset/request').send({ email }).expect(204);
  const [code] = server.context.emailSender.sentMessages.at(-1).text.match(/\d{6}/);

  const { body } = await server.guest
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: 'new-password' });

  expect(body).toMatchObject({ status: 403, code: 'account_suspended' });
});

it('returns 404 for suspending or deleting an operator', async () => {
  const operator = createOperator(await createTestServer());

  await operator.post(`/operator/shoppers/${operator.id}/suspend`).expect(404);
  await operator.delete(`/operator/shoppers/${operator.id}`).expect(404);
});
