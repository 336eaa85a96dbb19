import { expect, it } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { uploadTestImage } from '../support/images.js';
import { listAllIds } from '../support/listings.js';
import { listAllItems } from '../support/pages.js';
import { createTestComment, createTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

it('shows a guest each post with its author and product', async () => {
  const server = await createTestServer();

  const { author, post } = await createTestPost(server);

  expect(await listAllItems(server.guest, '/posts')).toMatchObject([
    {
      caption: 'Fits well',
      isLiked: false,
      author: { id: author.id, displayName: 'Test Shopper' },
      product: { id: post.productId },
    },
  ]);
});

it('pages the posts of followed shoppers, newest first', async () => {
  const server = await createTestServer();
  const [reader, first, second] = Array.from({ length: 3 }, () => createShopper(server));
  const expectedIds = [];
  for (const author of [first, second, second, first, second]) {
    await reader.put(`/shoppers/${author.id}/follow`).expect(204);
    expectedIds.unshift((await createTestPost(server, author)).post.id);
    await createTestPost(server);
  }

  expect(await listAllIds(reader, '/posts', { feed: 'following', limit: 2 })).toEqual(expectedIds);
});

it('requires a token for the following feed', async () => {
  await (await createTestServer()).guest.get('/posts?feed=following').expect(401);
});

it('filters posts by author', async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  await createTestPost(server);

  expect(await listAllIds(server.guest, '/posts', { authorId: author.id })).toEqual([post.id]);
});

it("refuses another shopper's photo", async () => {
  const server = await createTestServer();
  const photoUrl = await uploadTestImage(createShopper(server), 'post');

  await createShopper(server)
    .post('/posts')
    .send({ productId: createTestProduct(server).id, photoUrl })
    .expect(400);
});

it('counts and notifies once for like, unlike, like, like', async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  const reader = createShopper(server);

  for (const method of ['put', 'delete', 'put', 'put'] as const) {
    await reader[method](`/posts/${post.id}/like`).expect(204);
  }

  expect((await reader.get(`/posts/${post.id}`)).body).toMatchObject({ likeCount: 1, isLiked: true });
  expect(await listAllItems(author, '/notifications')).toMatchObject([
    { kind: 'social', target: `posts/${post.id}` },
  ]);
});

it('pages comments oldest first', async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);

  const comments = [
    await createTestComment(createShopper(server), post.id),
    await createTestComment(author, post.id),
  ];

  expect(await listAllItems(server.guest, `/posts/${post.id}/comments`, { limit: 1 })).toEqual(comments);
});

it("notifies the author of each comment but the author's own", async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  const reader = createShopper(server);

  for (const commenter of [reader, author, reader]) {
    await createTestComment(commenter, post.id);
  }

  expect(await listAllItems(author, '/notifications')).toHaveLength(2);
});

it('lets only its author delete a comment', async () => {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  const comment = await createTestComment(author, post.id);

  await createShopper(server).delete(`/comments/${comment.id}`).expect(404);
  await author.delete(`/comments/${comment.id}`).expect(204);

  expect((await author.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
});

it("returns 404 for deleting another shopper's post", async () => {
  const server = await createTestServer();
  const { post } = await createTestPost(server);

  await createShopper(server).delete(`/posts/${post.id}`).expect(404);
});

it('deletes a post with its photo and notifications', async () => {
  const server = await createTestServer();
  const author = createShopper(server);
  const photoUrl = await uploadTestImage(author, 'post');
  const { post } = await createTestPost(server, author, { photoUrl });
  await createTestComment(createShopper(server), post.id);

  await author.delete(`/posts/${post.id}`).expect(204);
  await server.runDueJobs();

  await server.guest.get(photoUrl).expect(404);
  expect(await listAllItems(author, '/notifications')).toEqual([]);
});
