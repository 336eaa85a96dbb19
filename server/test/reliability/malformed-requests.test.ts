import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { insertStoreMember } from '#api/catalog/stores/store-members.repository.js';
import { createTestStore } from '../support/catalog.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator } from '../support/users.js';
import { OPERATIONS, type Operation } from './openapi.js';
import { sendRequest, type RequestInput } from './send-request.js';

const JSON_OPERATIONS = OPERATIONS.filter(
  ({ isMultipart, inputSchemas }) => !isMultipart && inputSchemas.body.required !== undefined,
);
const MULTIPART_OPERATIONS = OPERATIONS.filter(({ isMultipart }) => isMultipart);
const MULTIPART_TYPE = 'multipart/form-data; boundary=b';

async function expectStatus(operations: Operation[], input: RequestInput, expectedStatus: number) {
  const server = await createTestServer();
  const { id, accessToken } = createOperator(server);
  insertStoreMember(server.context.database, createTestStore(server), id);
  const parameters = {
    path: { governorate: 'beirut', name: 'terms' },
    header: { 'idempotency-key': 'key', ...input.header },
  };
  for (const operation of operations) {
    const { status } = await sendRequest(server.url, operation, { ...input, ...parameters }, accessToken);
    expect.soft(status, operation.operationId).toBe(expectedStatus);
  }
}

function buildPart(parameters: string) {
  return `--b\r\nContent-Disposition: form-data; ${parameters}\r\n\r\nvalue\r\n`;
}

it.each<[string, RequestInput, number]>([
  ['is truncated', { rawBody: '{"a":' }, 400],
  ['is null', { rawBody: 'null' }, 400],
  ['sets only __proto__', { rawBody: '{"__proto__":{"name":"a","text":"a"}}' }, 400],
  ['nests 15,000 arrays', { rawBody: `{"name":${'['.repeat(15_000)}${']'.repeat(15_000)}}` }, 400],
  ['has another content type', { header: { 'content-type': 'text/plain' } }, 400],
  ['has an unknown charset', { header: { 'content-type': 'application/json; charset=a' } }, 400],
  ['is not the gzip that it declares', { header: { 'content-encoding': 'gzip' } }, 400],
  [
    'inflates past the limit',
    { header: { 'content-encoding': 'gzip' }, rawBody: gzipSync(' '.repeat(3e6)) },
    413,
  ],
])('refuses a JSON body that %s', async (_description, input, expectedStatus) => {
  await expectStatus(JSON_OPERATIONS, input, expectedStatus);
});

const FILE_PART = buildPart('name="file"; filename="a"');

it.each([
  ['has no boundary', 'multipart/form-data', ''],
  ['is JSON', 'application/json', '{}'],
  ['is empty', MULTIPART_TYPE, ''],
  ['ends inside the file', MULTIPART_TYPE, FILE_PART],
  ['has a malformed part header', MULTIPART_TYPE, '--b\r\n \0\r\n\r\n\r\n--b--'],
  ['has a part with an empty name', MULTIPART_TYPE, `${buildPart('name=""')}--b--`],
  ['has two files', MULTIPART_TYPE, `${FILE_PART}${FILE_PART}--b--`],
  ['has a huge array index', MULTIPART_TYPE, `${buildPart('name="purpose[4294967294]"')}${FILE_PART}--b--`],
  [
    'has a deeply nested field',
    MULTIPART_TYPE,
    `${buildPart(`name="a${'[a]'.repeat(4000)}"`)}${FILE_PART}--b--`,
  ],
])('refuses a multipart body that %s', async (_description, contentType, rawBody) => {
  await expectStatus(MULTIPART_OPERATIONS, { header: { 'content-type': contentType }, rawBody }, 400);
});

it('refuses an oversized upload before its body is sent', async () => {
  const { url } = await createTestServer();
  const headers = { 'content-type': MULTIPART_TYPE, 'content-length': 2_000_000 };
  const upload = request(`${url}/search/image`, { method: 'POST', headers });

  upload.flushHeaders();

  const [response] = await once(upload, 'response');
  expect(response.statusCode).toBe(413);
});

it.each(['/products/%E0%A4%A', '/console/%00', '/console/%E0%A4%A'])('refuses the path %s', async (path) => {
  const { guest } = await createTestServer();

  expect((await guest.get(path)).clientError).toBe(true);
});
