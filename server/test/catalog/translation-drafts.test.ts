import { expect, it } from 'vitest';
import { ModelServerTranslator } from '#integrations/model-server-translator.js';
import { type Responder, respondWithMessage, startModelServer } from '../support/model-server.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';

const PATH = '/operator/translation-drafts';
const SOURCE = { title: 'Linen shirt', description: 'Machine washable.' };
const DRAFT = { title: 'قميص كتان', description: 'يُغسل في الغسالة.' };

function respondWithDraft(draft: object) {
  return respondWithMessage({ content: JSON.stringify(draft) });
}

async function createFixture(sendResponse: Responder, translationTimeoutMs = 15_000) {
  const { client, requestBodies } = await startModelServer(sendResponse);
  const server = await createTestServer({
    productTranslator: new ModelServerTranslator(client),
    config: { translationTimeoutMs },
  });
  return { operator: createOperator(server), requestBodies };
}

it('is unavailable without a model server', async () => {
  const operator = createOperator(await createTestServer());

  expect((await operator.get(`${PATH}/availability`)).body).toEqual({ isAvailable: false });
  await operator.post(PATH).send(SOURCE).expect(503);
});

it('is available with a model server', async () => {
  const { operator } = await createFixture(respondWithDraft(DRAFT));

  expect((await operator.get(`${PATH}/availability`)).body).toEqual({ isAvailable: true });
});

it("returns the model's translation of the text that was sent", async () => {
  const { operator, requestBodies } = await createFixture(respondWithDraft(DRAFT));

  const { body } = await operator.post(PATH).send(SOURCE).expect(200);

  expect(body).toEqual(DRAFT);
  expect(JSON.parse(requestBodies[0].messages[1].content)).toEqual(SOURCE);
});

it('drops a description that the model invented', async () => {
  const { operator } = await createFixture(respondWithDraft(DRAFT));

  const { body } = await operator.post(PATH).send({ title: SOURCE.title }).expect(200);

  expect(body.description).toBe('');
});

it.each<[string, Responder]>([
  ['fails', (response) => response.sendStatus(500)],
  ['refuses', respondWithMessage({ refusal: 'No.' })],
  ['is cut short', respondWithMessage({ content: '{"title": "قميص", "descr' }, 'length')],
  ['does not translate', respondWithDraft(SOURCE)],
  ['leaves the description out', respondWithDraft({ ...DRAFT, description: '' })],
])('answers 503 when the model %s', async (_behaviour, sendResponse) => {
  const { operator } = await createFixture(sendResponse);

  const { body } = await operator.post(PATH).send(SOURCE).expect(503);

  expect(body.code).toBe('assistant_unavailable');
});

it('answers 503 when the model never responds', async () => {
  const { operator } = await createFixture(() => undefined, 1);

  expect((await operator.post(PATH).send(SOURCE)).status).toBe(503);
});
