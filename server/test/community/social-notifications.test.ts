import { describe, expect, it } from 'vitest';
import { listAllItems } from '../support/pages.js';
import { createTestComment, createTestPost } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createShopper } from '../support/users.js';

async function createCommentedPost(commenterName = 'Test Commenter') {
  const server = await createTestServer();
  const { author, post } = await createTestPost(
    server,
    createShopper(server, { displayName: 'Test Author' }),
  );
  const commenter = createShopper(server, { displayName: commenterName });
  await createTestComment(commenter, post.id);
  return { author, commenter, post };
}

describe("the author's answer", () => {
  it('notifies a commenter once, however many comments it takes', async () => {
    const { author, commenter, post } = await createCommentedPost();

    await createTestComment(author, post.id, 'Medium');
    await createTestComment(author, post.id, 'It runs small');

    expect(await listAllItems(commenter, '/notifications')).toMatchObject([
      {
        kind: 'social',
        target: `posts/${post.id}`,
        body: { en: 'Test Author replied on a post you commented on.' },
      },
    ]);
  });

  it('notifies a commenter again after their next comment', async () => {
    const { author, commenter, post } = await createCommentedPost();
    await createTestComment(author, post.id, 'Medium');
    await createTestComment(commenter, post.id, 'Which colour?');

    await createTestComment(author, post.id, 'Navy');

    expect(await listAllItems(commenter, '/notifications')).toHaveLength(2);
  });

  it('does not notify a commenter who has blocked the author', async () => {
    const { author, commenter, post } = await createCommentedPost();
    await commenter.put(`/shoppers/${author.id}/block`).expect(204);

    await createTestComment(author, post.id, 'Medium');

    expect(await listAllItems(commenter, '/notifications')).toEqual([]);
  });

  it('leaves no notification once the post is deleted', async () => {
    const { author, commenter, post } = await createCommentedPost();
    await createTestComment(author, post.id, 'Medium');

    await author.delete(`/posts/${post.id}`).expect(204);

    expect(await listAllItems(commenter, '/notifications')).toEqual([]);
  });
});

it('deletes the notifications between two shoppers when one blocks the other', async () => {
  const { author, commenter, post } = await createCommentedPost();
  await createTestComment(author, post.id, 'Medium');

  await author.put(`/shoppers/${commenter.id}/block`).expect(204);

  expect(await listAllItems(author, '/notifications')).toEqual([]);
  expect(await listAllItems(commenter, '/notifications')).toEqual([]);
});

it.each([
  ['متسوّقة', { en: '\u2068متسوّقة\u2069 commented on your post.', ar: 'وصلك تعليق على منشورك من متسوّقة' }],
  ['Test C.', { en: 'Test C. commented on your post.', ar: 'وصلك تعليق على منشورك من \u2068Test C.\u2069' }],
])('isolates the name %s in the sentence of the other script', async (name, body) => {
  const { author } = await createCommentedPost(name);

  expect(await listAllItems(author, '/notifications')).toMatchObject([{ body }]);
});
