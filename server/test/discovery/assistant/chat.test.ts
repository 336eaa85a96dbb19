import { expect, it } from 'vitest';
import { FakeProductAssistant } from '../../../dev/fakes.js';
import { createShopper, signInAs } from '../../support/users.js';
import { createShirtChat } from './assistant-helpers.js';

const productAssistant = new FakeProductAssistant(
  new Map([['Price?', { answer: '$34', sources: ['price'] }]]),
);

it('stores the question and its answer', async () => {
  const { askQuestion, getChat } = await createShirtChat({ productAssistant });

  await askQuestion('Price?').expect(200, {
    id: '2',
    answer: '$34',
    sources: ['price'],
    remainingQuestionCount: 29,
  });

  expect((await getChat()).messages).toMatchObject([
    { role: 'user', text: 'Price?', sources: [] },
    { role: 'assistant', text: '$34', sources: ['price'] },
  ]);
});

it("does not show another shopper's chat", async () => {
  const { server, askQuestion, getChat } = await createShirtChat({ productAssistant });
  await askQuestion('Price?');

  expect(await getChat(createShopper(server))).toMatchObject({ messages: [], remainingQuestionCount: 30 });
});

it('returns 401 without a token', async () => {
  const { server, product } = await createShirtChat();

  await server.guest.post(`/products/${product.id}/ask`).send({ text: 'Price?' }).expect(401);
});

it('returns 404 for an unknown product', async () => {
  const { shopper } = await createShirtChat();

  await shopper.post('/products/999/ask').send({ text: 'Price?' }).expect(404);
});

it.each([
  [0, 400],
  [500, 200],
  [501, 400],
])('answers a question of %i characters with %i', async (length, expectedStatus) => {
  const { askQuestion } = await createShirtChat();

  await askQuestion('a'.repeat(length)).expect(expectedStatus);
});

it('answers 30 of 40 concurrent questions', async () => {
  const { askQuestion } = await createShirtChat({ productAssistant });

  const responses = await Promise.all(Array.from({ length: 40 }, () => askQuestion('Price?')));

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(30).fill(200),
    ...Array(10).fill(429),
  ]);
});

it('resets the count once on the day that Beirut skips midnight', async () => {
  const { server, shopper, askQuestion } = await createShirtChat({ productAssistant });
  const remainingCounts = [];

  // In Beirut: 23:59 on 27 March; 01:00, 03:00 and 23:59 on 28 March; 00:00 on 29 March.
  for (const time of ['27T21:59', '27T22:00', '28T00:00', '28T20:59', '28T21:00']) {
    server.clock.setTime(`2027-03-${time}Z`);
    const { body } = await askQuestion('Price?', signInAs(server, shopper.id));
    remainingCounts.push(body.remainingQuestionCount);
  }

  expect(remainingCounts).toEqual([29, 29, 28, 27, 29]);
});

it('times out an assistant that never answers', async () => {
  const { askQuestion } = await createShirtChat({
    productAssistant: { answerQuestion: () => new Promise(() => undefined) },
    config: { assistantTimeoutMs: 10 },
  });

  await askQuestion('Price?').expect(503);
});

it.each(['ai_chat_messages', 'question_quotas'])('empties %s when the user is erased', async (table) => {
  const { server, askQuestion } = await createShirtChat({ productAssistant });
  await askQuestion('Price?').expect(200);

  server.context.database.runStatement('DELETE FROM users');

  expect(server.context.database.countRows(`SELECT count(*) AS rowCount FROM ${table}`)).toBe(0);
});
