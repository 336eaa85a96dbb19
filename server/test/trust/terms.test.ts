import { expect, it } from 'vitest';
import { placeTestOrder } from '../support/orders.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

function publishTerms(server: TestServer, en: string, base?: object) {
  return createOperator(server)
    .put('/operator/policies/terms')
    .send({ text: { en, ar: 'الشروط' }, base });
}

it('records the version that a new account accepted', async () => {
  const server = await createTestServer();
  await publishTerms(server, 'Second').expect(200);

  const { body } = await server.guest
    .post('/auth/register')
    .send({ email: 'new@wislet.test', password: 'long-password', displayName: 'Rana' });

  expect(body.user.acceptedTermsVersion).toBe(2);
});

it('does not count a new version as accepted', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);

  await publishTerms(server, 'Second').expect(200);

  expect((await shopper.get('/me')).body.acceptedTermsVersion).toBe(1);
});

it('accepts the current version with an order', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  await publishTerms(server, 'Second').expect(200);

  await placeTestOrder(server, { shopper });

  expect((await shopper.get('/me')).body.acceptedTermsVersion).toBe(2);
});

it('keeps an earlier version readable', async () => {
  const server = await createTestServer();

  await publishTerms(server, 'Second').expect(200);

  expect((await server.guest.get('/terms?version=1')).text).toContain('You pay cash at the door.');
});

it('publishes a repeated edit once', async () => {
  const server = await createTestServer();
  await publishTerms(server, 'Second').expect(200);

  expect((await publishTerms(server, 'Second')).body.version).toBe(2);
});

it("refuses an edit that would overwrite another operator's", async () => {
  const server = await createTestServer();
  const { text } = (await publishTerms(server, 'Second')).body;
  await publishTerms(server, 'Third', { text }).expect(200);

  expect((await publishTerms(server, 'Fourth', { text })).body.code).toBe('edit_conflict');
});
