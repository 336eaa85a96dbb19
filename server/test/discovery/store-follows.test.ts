import { expect, it } from 'vitest';
import { createTestStore } from '../support/catalog.js';
import { createTestProducts, listAllIds } from '../support/listings.js';
import { listAllItems } from '../support/pages.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('counts a repeated follow once', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const storeId = createTestStore(server);

  await shopper.put(`/stores/${storeId}/follow`).expect(204);
  await shopper.put(`/stores/${storeId}/follow`).expect(204);

  expect(await listAllItems(shopper, '/followed-stores')).toMatchObject([{ id: storeId, followerCount: 1 }]);
});

it('counts a repeated unfollow once', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const path = `/stores/${createTestStore(server)}`;
  await shopper.put(`${path}/follow`);

  await shopper.delete(`${path}/follow`).expect(204);
  await shopper.delete(`${path}/follow`).expect(204);

  expect((await shopper.get(path)).body.followerCount).toBe(0);
});

it('suggests the most followed stores that have products and are not followed yet', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  const [followedId, otherId] = createTestProducts(server, 2).map((product) => product.storeId);
  createTestStore(server);

  await shopper.put(`/stores/${followedId}/follow`);

  expect(await listAllIds(server.guest, '/suggested-stores')).toEqual([followedId, otherId]);
  expect(await listAllIds(shopper, '/suggested-stores')).toEqual([otherId]);
});

it('refuses a 201st followed store', async () => {
  const server = await createTestServer();
  const shopper = createShopper(server);
  for (let index = 0; index < 200; index++) {
    await shopper.put(`/stores/${createTestStore(server)}/follow`).expect(204);
  }

  const { body } = await shopper.put(`/stores/${createTestStore(server)}/follow`);

  expect(body.code).toBe('follow_limit_reached');
  expect((await shopper.get('/followed-stores')).body.items).toHaveLength(200);
});
