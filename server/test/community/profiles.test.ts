import { describe, expect, it } from 'vitest';
import { listAllIds } from '../support/listings.js';
import { listAllItems } from '../support/pages.js';
import { createTestComment, createTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('counts and notifies once for follow, unfollow, follow', async () => {
  const server = await createTestServer();
  const { author } = await createTestPost(server);
  const follower = createShopper(server);

  for (const method of ['put', 'delete', 'put'] as const) {
    await follower[method](`/shoppers/${author.id}/follow`).expect(204);
  }

  const { body } = await follower.get(`/shoppers/${author.id}`);
  expect(body).toMatchObject({ followerCount: 1, followingCount: 0, postCount: 1, isFollowed: true });
  expect(await listAllItems(author, '/notifications')).toMatchObject([{ target: `shoppers/${follower.id}` }]);
});

it.each(['follow', 'block'])('refuses to %s oneself or an unknown shopper', async (action) => {
  const shopper = createShopper(await createTestServer());

  await shopper.put(`/shoppers/${shopper.id}/${action}`).expect(409);
  await shopper.put(`/shoppers/999/${action}`).expect(404);
});

it('hides from guests a shopper who never posted or commented', async () => {
  const server = await createTestServer();

  await server.guest.get(`/shoppers/${createShopper(server).id}`).expect(404);
  await server.guest.get(`/shoppers/${(await createTestPost(server)).author.id}`).expect(200);
});

it('suggests authors other than the reader and those already followed', async () => {
  const server = await createTestServer();
  const { author: reader } = await createTestPost(server);
  const { author: followed } = await createTestPost(server);
  const { author: other } = await createTestPost(server);

  await reader.put(`/shoppers/${followed.id}/follow`);

  expect(await listAllIds(reader, '/suggested-shoppers')).toEqual([other.id]);
});

it('lists a blocked shopper, whose posts return after unblocking', async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  const reader = createShopper(server);
  await reader.put(`/shoppers/${author.id}/block`).expect(204);

  const [blockedId] = await listAllIds(reader, '/blocked-shoppers');
  await reader.delete(`/shoppers/${blockedId}/block`).expect(204);

  expect(await listAllIds(reader, '/posts')).toEqual([post.id]);
});

describe.each(['reader', 'author'])('when the %s blocks the other', (blockerRole) => {
  async function createBlock() {
    const server = await createTestServer();
    const { author, post } = await createTestPost(server);
    const { author: reader, post: readerPost } = await createTestPost(server);
    await createTestComment(author, readerPost.id);
    await reader.put(`/shoppers/${author.id}/follow`);
    await author.put(`/shoppers/${reader.id}/follow`);
    const [blocker, blocked] = blockerRole === 'reader' ? [reader, author] : [author, reader];
    await blocker.put(`/shoppers/${blocked.id}/block`).expect(204);
    return { author, post, reader, readerPost };
  }

  it('hides posts', async () => {
    const { post, reader, readerPost } = await createBlock();

    expect(await listAllIds(reader, '/posts')).toEqual([readerPost.id]);
    await reader.get(`/posts/${post.id}`).expect(404);
    await reader.get(`/posts/${post.id}/comments`).expect(404);
  });

  it('hides comments and leaves them out of the count', async () => {
    const { reader, readerPost } = await createBlock();

    expect(await listAllItems(reader, `/posts/${readerPost.id}/comments`)).toEqual([]);
    expect((await reader.get(`/posts/${readerPost.id}`)).body.commentCount).toBe(0);
  });

  it('hides the profile', async () => {
    const { author, reader } = await createBlock();

    await reader.get(`/shoppers/${author.id}`).expect(404);
    expect(await listAllItems(reader, '/suggested-shoppers')).toEqual([]);
  });

  it('refuses likes, comments, reports and follows', async () => {
    const { author, post, reader } = await createBlock();

    await reader.put(`/posts/${post.id}/like`).expect(404);
    await reader.post(`/posts/${post.id}/comments`).send({ text: 'Hello' }).expect(404);
    await reader.post(`/posts/${post.id}/reports`).send({ reason: 'Spam' }).expect(404);
    await reader.put(`/shoppers/${author.id}/follow`).expect(404);
  });

  it('removes follows both ways', async () => {
    const { reader } = await createBlock();

    expect((await reader.get(`/shoppers/${reader.id}`)).body).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });
});
