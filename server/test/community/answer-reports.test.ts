import { expect, it } from 'vitest';
import { createTestProduct } from '../support/catalog.js';
import { listAllItems } from '../support/pages.js';
import { decideCase } from '../support/posts.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';

async function reportSecondAnswer() {
  const server = await createTestServer({
    productAssistant: { answerQuestion: async () => ({ answer: 'Yes.', sources: ['title'] }) },
  });
  server.runWorkerTasksInline();
  createTestProduct(server);
  const shopper = createShopper(server);
  await shopper.post('/products/1/ask').send({ text: 'Is it blue?' }).expect(200);
  const { body: answer } = await shopper.post('/products/1/ask').send({ text: 'Is it silk?' }).expect(200);
  await shopper.post(`/ai-answers/${answer.id}/reports`).send({ reason: 'Wrong' }).expect(204);
  return { shopper, operator: createOperator(server) };
}

it('queues a reported answer with its question and product', async () => {
  const { operator } = await reportSecondAnswer();

  expect(await listAllItems(operator, '/operator/moderation-cases')).toMatchObject([
    { kind: 'answer', text: 'Yes.', contextText: 'Is it silk?', product: { id: '1' } },
  ]);
});

it('removes only that answer and its question from the chat', async () => {
  const { shopper, operator } = await reportSecondAnswer();

  await decideCase(operator, 'remove').expect(204);

  expect((await shopper.get('/products/1/chat')).body.messages).toMatchObject([
    { text: 'Is it blue?' },
    { text: 'Yes.' },
  ]);
});
