import { expect, it } from 'vitest';
import { listAllItems } from '../support/pages.js';
import { createTestPost, reportTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

async function createReportedPost(reporterCount: number) {
  const server = await createTestServer();
  const { author, post } = await createTestPost(server);
  const reporters = await reportTestPost(server, post.id, reporterCount);
  return { server, author, post, reporters, operator: createOperator(server) };
}

it('hides a post from all but its author after reports from 3 shoppers', async () => {
  const { server, author } = await createReportedPost(3);

  expect(await listAllItems(server.guest, '/posts')).toEqual([]);
  expect(await listAllItems(author, '/posts')).toMatchObject([{ hidden: true }]);
});

it("counts one shopper's repeated report once", async () => {
  const { server, post, reporters } = await createReportedPost(2);

  await reporters[0].post(`/posts/${post.id}/reports`).send({ reason: 'Again' }).expect(204);

  await server.guest.get(`/posts/${post.id}`).expect(200);
});

it('queues a post for review from its first report', async () => {
  const { operator, post, reporters } = await createReportedPost(1);

  expect(await listAllItems(operator, '/operator/reported-posts')).toMatchObject([
    { id: post.id, hidden: false, reports: [{ reporterId: reporters[0].id, reason: 'Spam' }] },
  ]);
});

it('does not let the same reporters hide a restored post', async () => {
  const { server, operator, post, reporters } = await createReportedPost(3);

  await operator.post(`/operator/posts/${post.id}/restore`).expect(204);
  for (const reporter of reporters) {
    await reporter.post(`/posts/${post.id}/reports`).send({ reason: 'Again' }).expect(409);
  }

  await server.guest.get(`/posts/${post.id}`).expect(200);
  expect(await listAllItems(operator, '/operator/reported-posts')).toEqual([]);
});

it('hides a restored post after 3 new reporters', async () => {
  const { server, operator, post } = await createReportedPost(3);
  await operator.post(`/operator/posts/${post.id}/restore`);

  await reportTestPost(server, post.id, 3);

  await server.guest.get(`/posts/${post.id}`).expect(404);
});

it('lets an operator remove a post', async () => {
  const { author, operator, post } = await createReportedPost(3);

  await operator.delete(`/operator/posts/${post.id}`).expect(204);

  await author.get(`/posts/${post.id}`).expect(404);
});

it('shows a post again when one of its 3 reporters is suspended', async () => {
  const { server, operator, post, reporters } = await createReportedPost(3);

  await operator.post(`/operator/shoppers/${reporters[0].id}/suspend`).expect(200);

  await server.guest.get(`/posts/${post.id}`).expect(200);
});

it('tells a shopper who reports a restored post again that it was reviewed', async () => {
  const { operator, post, reporters } = await createReportedPost(1);
  await operator.post(`/operator/posts/${post.id}/restore`).expect(204);

  const { body } = await reporters[0].post(`/posts/${post.id}/reports`).send({ reason: 'Again' });

  expect(body.code).toBe('report_already_reviewed');
});

it('notifies the author that a post is hidden', async () => {
  const { author, post } = await createReportedPost(3);

  expect(await listAllItems(author, '/notifications')).toMatchObject([
    { kind: 'update', target: `posts/${post.id}`, title: { en: 'Your post is hidden for now' } },
  ]);
});

it('notifies the author once when two operators restore a hidden post', async () => {
  const { server, author, operator, post } = await createReportedPost(3);

  await operator.post(`/operator/posts/${post.id}/restore`).expect(204);
  await createOperator(server).post(`/operator/posts/${post.id}/restore`).expect(204);

  expect(await listAllItems(author, '/notifications')).toMatchObject([
    { target: `posts/${post.id}`, title: { en: 'Your post is back' } },
    { title: { en: 'Your post is hidden for now' } },
  ]);
});

it('does not tell the author of dismissed reports that never hid the post', async () => {
  const { author, operator, post } = await createReportedPost(2);

  await operator.post(`/operator/posts/${post.id}/restore`).expect(204);

  expect(await listAllItems(author, '/notifications')).toEqual([]);
});

it('notifies the author that an operator removed a post', async () => {
  const { author, operator, post } = await createReportedPost(3);

  await operator.delete(`/operator/posts/${post.id}`).expect(204);

  expect(await listAllItems(author, '/notifications')).toMatchObject([
    { target: `shoppers/${author.id}`, title: { en: 'Your post was removed' } },
  ]);
});
