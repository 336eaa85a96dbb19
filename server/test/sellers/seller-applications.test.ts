import { expect, it } from 'vitest';
import { DAY_MS, getTimestamp } from '#clock.js';
import { createTestStore } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper, signInAs, type TestUser } from '../support/users.js';

function submitApplication(shopper: TestUser, fields: object = {}) {
  return shopper.post('/seller-applications').send({
    businessName: 'Olive Soap',
    category: 'beauty',
    governorate: 'north',
    phone: '03 123 456',
    description: 'Handmade soap',
    ...fields,
  });
}

async function createApplication() {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const logoUrl = await uploadTestImage(shopper, 'logo');
  const { body } = await submitApplication(shopper, { logoUrl }).expect(200);
  return {
    server,
    shopper,
    logoUrl,
    operator: createOperator(server),
    path: `/operator/seller-applications/${body.id}`,
  };
}

it('normalises the phone and the social link', async () => {
  const shopper = createShopper(await createTestServer());

  const { body } = await submitApplication(shopper, { socialLink: 'example.com/olive' });

  expect(body).toMatchObject({
    status: 'submitted',
    phone: '+9613123456',
    socialLink: 'https://example.com/olive',
  });
});

it.each([{ phone: '+33612345678' }, { category: 'unknown' }, { socialLink: 'ftp://example.com' }])(
  'refuses %o',
  async (fields) => {
    await submitApplication(createShopper(await createTestServer()), fields).expect(400);
  },
);

it('refuses a second application while one is under review', async () => {
  const { shopper, operator, path } = await createApplication();
  await operator.post(`${path}/review`).expect(200);

  expect((await submitApplication(shopper)).body.code).toBe('application_active');
});

it('lists an application only for its applicant and operators', async () => {
  const { server, shopper, operator } = await createApplication();

  expect(await listAllItems(shopper, '/seller-applications')).toHaveLength(1);
  expect(await listAllItems(operator, '/operator/seller-applications', { status: 'submitted' })).toHaveLength(
    1,
  );
  expect(await listAllItems(createShopper(server), '/seller-applications')).toEqual([]);
});

it('lists an application as undecided until it is decided', async () => {
  const { operator, path } = await createApplication();
  const listUndecided = () =>
    listAllItems(operator, '/operator/seller-applications', { status: 'undecided' });

  expect(await listUndecided()).toMatchObject([{ status: 'submitted' }]);
  await operator.post(`${path}/review`).expect(200);
  expect(await listUndecided()).toMatchObject([{ status: 'under_review' }]);
  await operator.post(`${path}/approve`).expect(200);
  expect(await listUndecided()).toEqual([]);
});

it('creates a local store and notifies the applicant on approval', async () => {
  const { shopper, operator, logoUrl, path } = await createApplication();

  const { body } = await operator.post(`${path}/approve`).expect(200);

  const { body: store } = await shopper.get(`/stores/${body.storeId}`);
  expect(store).toMatchObject({ name: 'Olive Soap', logoUrl, country: 'LB', isLocal: true });
  expect(await listAllItems(shopper, '/notifications')).toMatchObject([{ kind: 'update', target: 'sell' }]);
});

it('needs another store name when the business name is taken', async () => {
  const { server, operator, path } = await createApplication();
  createTestStore(server, { name: 'olive soap' });

  expect((await operator.post(`${path}/approve`)).body.code).toBe('name_taken');
  await operator.post(`${path}/approve`).send({ storeName: 'Olive Soap Tripoli' }).expect(200);
});

it('refuses a second decision', async () => {
  const { operator, path } = await createApplication();
  await operator.post(`${path}/approve`).expect(200);

  await operator.post(`${path}/reject`).send({ reviewerNote: 'No photos' }).expect(409);
});

it('accepts a new application 30 days after the rejection', async () => {
  const { server, shopper, path } = await createApplication();
  server.clock.advanceTime(10 * DAY_MS);
  const { body } = await createOperator(server).post(`${path}/reject`).send({ reviewerNote: 'No photos' });
  server.clock.advanceTime(30 * DAY_MS - 1);
  const applicant = signInAs(server, shopper.id);

  expect((await submitApplication(applicant)).body.code).toBe('reapplication_too_early');
  server.clock.advanceTime(1);
  await submitApplication(applicant).expect(200);
  expect(body.reapplyAt).toBe(getTimestamp(server.clock));
});

it('refuses to approve the application of a deleted account', async () => {
  const { shopper, operator, path } = await createApplication();
  await shopper.delete('/me').expect(204);

  await operator.post(`${path}/approve`).send({}).expect(409);

  expect((await operator.get('/operator/stores')).body.items).toEqual([]);
});
