import type { Post } from '#api/community/posts/posts.schema.js';
import { createTestProduct } from './catalog.js';
import type { TestServer } from './test-server.js';
import { createShopper, type TestUser } from './users.js';

export async function createTestPost(
  server: TestServer,
  author = createShopper(server),
  fields: object = {},
) {
  const { body } = await author
    .post('/posts')
    .send({ productId: createTestProduct(server).id, caption: 'Fits well', ...fields })
    .expect(200);
  return { author, post: body as Post };
}

/** Reports the post once from each of reporterCount new shoppers, and returns them. */
export async function reportTestPost(server: TestServer, postId: string, reporterCount: number) {
  const reporters = Array.from({ length: reporterCount }, () => createShopper(server));
  for (const reporter of reporters) {
    await reporter.post(`/posts/${postId}/reports`).send({ reason: 'Spam' }).expect(204);
  }
  return reporters;
}

export async function createTestComment(author: TestUser, postId: string, text = 'Which size?') {
  return (await author.post(`/posts/${postId}/comments`).send({ text }).expect(200)).body;
}

/** Decides the first moderation case. */
export function decideCase(operator: TestUser, decision: string, expectedText?: string) {
  return operator.post('/operator/moderation-cases/1/decision').send({ decision, expectedText });
}
