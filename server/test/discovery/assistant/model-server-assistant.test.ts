import { expect, it, vi } from 'vitest';
import { ModelServerAssistant } from '#integrations/model-server-assistant.js';
import { type Responder, respondWithMessage, startModelServer } from '../../support/model-server.js';
import { createShirtChat } from './assistant-helpers.js';

function respondWithSources(sources: string[]) {
  return respondWithMessage({ content: JSON.stringify({ answer: 'It is linen.', sources }) });
}

async function createModelChat(sendResponse: Responder, assistantTimeoutMs = 15_000) {
  const { client, requestBodies } = await startModelServer(sendResponse);
  const productAssistant = new ModelServerAssistant(client);
  return { ...(await createShirtChat({ productAssistant, config: { assistantTimeoutMs } })), requestBodies };
}

it('turns reasoning off and sends the API key', async () => {
  const sendResponse = vi.fn(respondWithSources(['title']));
  const { shopper, product } = await createModelChat(sendResponse);

  await shopper.post(`/products/${product.id}/ask`).send({ text: 'Is it linen?' }).expect(200);

  const [{ req: request }] = sendResponse.mock.lastCall;
  expect([request.body.reasoning_effort, request.headers.authorization]).toEqual(['none', 'Bearer test-key']);
});

it('returns an answer whose source is in the product', async () => {
  const { askQuestion } = await createModelChat(respondWithSources(['attributes.0']));

  const { body } = await askQuestion('Material?').expect(200);

  expect(body).toMatchObject({ answer: 'It is linen.', sources: ['attributes.0'] });
});

it.each([[[]], [['attributes.3']], [['title', 'reviews']]])(
  'does not know when the sources are %j',
  async (sources) => {
    const { askQuestion } = await createModelChat(respondWithSources(sources));

    const { body } = await askQuestion('Material?').expect(200);

    expect(body).toMatchObject({ answer: expect.stringContaining("I don't know"), sources: [] });
  },
);

it('sends the product fields and the chat, and nothing about the shopper', async () => {
  const { askQuestion, requestBodies } = await createModelChat(respondWithSources(['title']));
  await askQuestion('Material?');

  await askQuestion('And the price?');

  expect(requestBodies[1]).toMatchObject({
    model: 'test-model',
    messages: [
      { role: 'system', content: expect.stringContaining('100% linen') },
      { role: 'user', content: 'Material?' },
      { role: 'assistant', content: expect.stringContaining('It is linen.') },
      { role: 'user', content: 'And the price?' },
    ],
  });
  expect(JSON.stringify(requestBodies)).not.toMatch(/Test Shopper|wislet\.test/);
});

it.each<[string, Responder, number?]>([
  ['a slow reply', (response) => response.write('{'), 50],
  ['a refusal', respondWithMessage({ refusal: 'I cannot help with that.' })],
  [
    'a filtered reply',
    respondWithMessage({ content: '{"answer":"It","sources":["title"]}' }, 'content_filter'),
  ],
  ['an error', (response) => response.status(500).json({ error: { message: 'out of memory' } })],
  ['a body that is not JSON', (response) => response.send('<html>')],
  ['truncated content', respondWithMessage({ content: '{"answer": "It is' }, 'length')],
])('returns 503 for %s, and does not count the question', async (_description, sendResponse, timeoutMs) => {
  const { askQuestion, getChat } = await createModelChat(sendResponse, timeoutMs);

  const { body } = await askQuestion('Material?').expect(503);

  expect(body.code).toBe('assistant_unavailable');
  expect(await getChat()).toMatchObject({ messages: [], remainingQuestionCount: 30 });
});

it('does not log malformed content, which may repeat the question', async () => {
  const { server, askQuestion } = await createModelChat(respondWithMessage({ content: '{pregnant}' }));

  await askQuestion('pregnant').expect(503);

  expect(server.logLines.join()).not.toContain('pregnant');
});
