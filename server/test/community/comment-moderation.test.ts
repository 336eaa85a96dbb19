import { describe, expect, it } from 'vitest';
import { listAllItems } from '../support/pages.js';
import { createTestComment, createTestPost, decideCase } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

const HELD_TEXT = 'Call 03 123 456';

async function createCommentFixture(text?: string) {
  const server = await createTestServer();
  const { author: postAuthor, post } = await createTestPost(server);
  const commenter = createShopper(server);
  const comment = await createTestComment(commenter, post.id, text);
  return {
    server,
    postAuthor,
    commenter,
    comment,
    operator: createOperator(server),
    listPublicComments: () => listAllItems(server.guest, '/posts/1/comments'),
    reportComment: () =>
      createShopper(server).post('/comments/1/reports').send({ reason: 'Scam' }).expect(204),
  };
}

describe('a reported comment', () => {
  it('is queued with its post', async () => {
    const { operator, reportComment } = await createCommentFixture();

    await reportComment();

    expect(await listAllItems(operator, '/operator/moderation-cases')).toMatchObject([
      {
        kind: 'comment',
        text: 'Which size?',
        contextText: 'Fits well',
        isHidden: false,
        reports: [{ reason: 'Scam' }],
      },
    ]);
  });

  it('is hidden by 3 shoppers', async () => {
    const { reportComment, listPublicComments } = await createCommentFixture();

    await Promise.all([reportComment(), reportComment(), reportComment()]);

    expect(await listPublicComments()).toEqual([]);
  });

  it('is removed by an operator, and its author is told', async () => {
    const { operator, commenter, reportComment, listPublicComments } = await createCommentFixture();
    await reportComment();

    await decideCase(operator, 'remove').expect(204);

    expect(await listPublicComments()).toEqual([]);
    expect(await listAllItems(commenter, '/notifications')).toMatchObject([
      { title: { en: 'Your comment was removed' } },
    ]);
  });

  it('is not removed once another operator has approved it', async () => {
    const { server, operator, reportComment } = await createCommentFixture();
    await reportComment();
    await decideCase(createOperator(server), 'approve').expect(204);

    expect((await decideCase(operator, 'remove')).body.code).toBe('case_changed');
  });

  it('leaves the queue when its post is deleted', async () => {
    const { operator, postAuthor, reportComment } = await createCommentFixture();
    await reportComment();

    await postAuthor.delete('/posts/1').expect(204);

    expect(await listAllItems(operator, '/operator/moderation-cases')).toEqual([]);
  });
});

describe('a held comment', () => {
  it('is listed only for its author', async () => {
    const { commenter, postAuthor } = await createCommentFixture(HELD_TEXT);

    expect(await listAllItems(commenter, '/posts/1/comments')).toMatchObject([{ hidden: true }]);
    expect(await listAllItems(postAuthor, '/posts/1/comments')).toEqual([]);
  });

  it('is not counted for others', async () => {
    const { postAuthor } = await createCommentFixture(HELD_TEXT);

    expect((await postAuthor.get('/posts/1')).body.commentCount).toBe(0);
  });

  it("notifies the post's author only once it is approved", async () => {
    const { operator, postAuthor } = await createCommentFixture(HELD_TEXT);
    expect(await listAllItems(postAuthor, '/notifications')).toEqual([]);

    await decideCase(operator, 'approve').expect(204);

    expect(await listAllItems(postAuthor, '/notifications')).toMatchObject([
      { title: { en: 'New comment' } },
    ]);
  });

  it('is caused by a word that an operator has listed', async () => {
    const { operator, commenter } = await createCommentFixture();

    await operator
      .patch('/operator/listed-words')
      .send({ added: ['Replica'] })
      .expect(200);

    expect((await createTestComment(commenter, '1', 'I sell a replica')).hidden).toBe(true);
  });

  it("is never an operator's", async () => {
    const { operator } = await createCommentFixture();

    expect((await createTestComment(operator, '1', HELD_TEXT)).hidden).toBe(false);
  });
});

it("lets a post's author delete a comment under it", async () => {
  const { postAuthor, listPublicComments } = await createCommentFixture();

  await postAuthor.delete('/comments/1').expect(204);

  expect(await listPublicComments()).toEqual([]);
});

it('holds a post with a link, and tells its author', async () => {
  const server = await createTestServer();

  const { author } = await createTestPost(server, undefined, { caption: 'Cheaper at example.com' });

  await server.guest.get('/posts/1').expect(404);
  expect(await listAllItems(author, '/notifications')).toMatchObject([
    { title: { en: 'Your post is waiting for review' } },
  ]);
});

it('queues by the age of the case, not of the content', async () => {
  const { operator, commenter, reportComment } = await createCommentFixture();
  await createTestComment(commenter, '1', HELD_TEXT);
  await reportComment();

  expect(await listAllItems(operator, '/operator/moderation-cases')).toMatchObject([
    { contentId: '2' },
    { contentId: '1' },
  ]);
});

describe('a suspension', () => {
  it("hides the shopper's comments and their notifications", async () => {
    const { operator, commenter, postAuthor, listPublicComments } = await createCommentFixture();

    await operator.post(`/operator/shoppers/${commenter.id}/suspend`).expect(200);

    expect(await listPublicComments()).toEqual([]);
    expect(await listAllItems(postAuthor, '/notifications')).toEqual([]);
  });

  it("hides the shopper's posts and profile", async () => {
    const { operator, commenter, postAuthor } = await createCommentFixture();

    await operator.post(`/operator/shoppers/${postAuthor.id}/suspend`).expect(200);

    expect(await listAllItems(commenter, '/posts')).toEqual([]);
    await commenter.get(`/shoppers/${postAuthor.id}`).expect(404);
  });

  it('is undone by reinstatement', async () => {
    const { operator, commenter, listPublicComments } = await createCommentFixture();
    await operator.post(`/operator/shoppers/${commenter.id}/suspend`).expect(200);

    await operator.post(`/operator/shoppers/${commenter.id}/reinstate`).expect(200);

    expect(await listPublicComments()).toHaveLength(1);
  });
});

it("keeps the report of a comment that the post's author deletes", async () => {
  const { operator, postAuthor, commenter, reportComment } = await createCommentFixture('Send me $20');
  await reportComment();

  await postAuthor.delete('/comments/1').expect(204);

  expect(await listAllItems(operator, '/operator/moderation-cases')).toMatchObject([
    { author: { id: commenter.id }, reports: [{ reason: 'Scam (of a deleted comment: “Send me $20”)' }] },
  ]);
});
