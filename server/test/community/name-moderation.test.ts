import { describe, expect, it } from 'vitest';
import { listAllItems } from '../support/pages.js';
import { createTestPost, decideCase } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

const HELD_NAME = 'Deals 03 123 456';

async function createNamedAuthor(displayName: string) {
  const server = await createTestServer();
  const { author } = await createTestPost(server);
  await author.patch('/me').send({ displayName }).expect(200);
  const readPublicName = async () => (await server.guest.get('/posts/1')).body.author.displayName;
  return { server, author, operator: createOperator(server), readPublicName };
}

it.each(['\u200b', '\u3164', '\u2800', 'ـــ', '...'])('refuses the blank name %j', async (displayName) => {
  await createShopper(await createTestServer())
    .patch('/me')
    .send({ displayName })
    .expect(400);
});

it('refuses a rename that poses as staff', async () => {
  const shopper = createShopper(await createTestServer());

  await shopper.patch('/me').send({ displayName: 'Wislet support' }).expect(400);

  expect((await shopper.get('/me')).body.displayName).toBe('Test Shopper');
});

it('refuses a registration that poses as staff', async () => {
  const { guest } = await createTestServer();

  const { body } = await guest
    .post('/auth/register')
    .send({ email: 'new@wislet.test', password: 'long-password', displayName: 'دعم وصلت' });

  expect(body.code).toBe('name_reserved');
});

describe('a name with a phone number', () => {
  it('is hidden from others until it is approved', async () => {
    const { operator, readPublicName } = await createNamedAuthor(HELD_NAME);
    expect(await readPublicName()).toBe('');

    await decideCase(operator, 'approve').expect(204);

    expect(await readPublicName()).toBe(HELD_NAME);
  });

  it('stays out of notifications', async () => {
    const { server, author } = await createNamedAuthor(HELD_NAME);
    const followed = createShopper(server);

    await author.put(`/shoppers/${followed.id}/follow`).expect(204);

    expect(await listAllItems(followed, '/notifications')).toMatchObject([
      { body: { en: 'A shopper started following you.' } },
    ]);
  });

  it('leaves the queue when it is changed', async () => {
    const { author, operator, readPublicName } = await createNamedAuthor(HELD_NAME);

    await author.patch('/me').send({ displayName: 'Rana' }).expect(200);

    expect(await readPublicName()).toBe('Rana');
    expect(await listAllItems(operator, '/operator/moderation-cases')).toEqual([]);
  });

  it('is not approved unread after a change', async () => {
    const { author, operator } = await createNamedAuthor(HELD_NAME);
    await author.patch('/me').send({ displayName: 'example.com' }).expect(200);

    await decideCase(operator, 'approve', HELD_NAME).expect(409);
  });
});

it("clears a reported profile's name", async () => {
  const { server, author, operator, readPublicName } = await createNamedAuthor('Rude name');
  await createShopper(server)
    .post(`/shoppers/${author.id}/reports`)
    .send({ reason: 'Offensive' })
    .expect(204);

  await decideCase(operator, 'remove').expect(204);

  expect(await readPublicName()).toBe('');
});

it.each(['دعم الزبائن', 'Support 24/7', 'Admin1', 'Help Desk', 'Official Account'])(
  'holds the staff-like name %j',
  async (displayName) => {
    const { readPublicName } = await createNamedAuthor(displayName);

    expect(await readPublicName()).toBe('');
  },
);

it('holds every name that follows a removed one, until one is approved', async () => {
  const { author, operator, readPublicName } = await createNamedAuthor(HELD_NAME);
  await operator.post('/operator/moderation-cases/1/decision').send({ decision: 'remove' }).expect(204);

  await author.patch('/me').send({ displayName: 'Deals' }).expect(200);
  await author.patch('/me').send({ displayName: 'More deals' }).expect(200);

  expect(await readPublicName()).toBe('');
});
