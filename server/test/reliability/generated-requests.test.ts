import { inspect } from 'node:util';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiRoutes } from '#api/routes.js';
import { buildShopifyCsv } from '../catalog/imports/import-helpers.js';
import { createTestImage } from '../support/images.js';
import { type Operation, OPERATIONS } from './openapi.js';
import { createPopulatedShop, type PopulatedShop } from './populated-shop.js';
import {
  buildInvalidInputArbitrary,
  buildValidInputArbitrary,
  type FieldExamples,
} from './request-arbitraries.js';
import { type RequestInput, sendRequest } from './send-request.js';
import { REQUEST_COUNT, SEED } from './settings.js';
import { buildValidInputs } from './valid-inputs.js';

const SESSION_ENDING_OPERATION_IDS = ['endSession', 'suspendShopper'];

async function buildFieldExamples(shop: PopulatedShop): Promise<FieldExamples> {
  const mediaKeys = [shop.photoUrl, shop.supportPhotoUrl].map((url) => url.split('/').at(-1));
  const image = await createTestImage().toBuffer();
  const narrowImage = await createTestImage({ width: 1, height: 2000 }).toBuffer();
  return [
    [/\.(category|categoryId|parentId)$|^updateCategory\.path/, ['fashion', 'home', 'tops', 'constructor']],
    [/\.id$|Ids?$/, ['1', '1', '1', '2', '2', '3', '9'.repeat(15)]],
    [/\.key$/, mediaKeys],
    [/\.token$/, [shop.deviceToken, '__proto__']],
    [/\.refreshToken$/, [shop.owner.refreshToken, '__proto__']],
    [/\.photoUrl$/, [shop.photoUrl]],
    [/\.photos$/, [shop.supportPhotoUrl]],
    [/\.logoUrl$/, [shop.logoUrl]],
    [/\.images$/, [shop.productImageUrl]],
    [/\.file$/, [image, narrowImage, image.subarray(0, 200), Buffer.from(buildShopifyCsv({}))]],
    [/\.email$/, ['shopper@wislet.test']],
    [/phone$/i, ['03 123 456', '٧٠١٢٣٤٥٦']],
    [/\.socialLink$/, ['instagram.com/name']],
    [/Date$/, ['2027-01-08', '2027-03-28', '0000-01-01', '9999-12-31']],
    [/\.(priceMultiplier|defaultStock)$/, ['1', '2', '1000']],
    [/\.expectedTotalUsd$/, [13, 13, 0]],
  ];
}

/** A write that needs several matching values is rarely generated, so knownInput is varied too. */
function generateInputs(operation: Operation, examples: FieldExamples, knownInput?: RequestInput) {
  const inputs = [
    buildValidInputArbitrary(operation, examples),
    ...(knownInput ? [fc.constant(knownInput)] : []),
  ]
    .flatMap((arbitrary) => [arbitrary, buildInvalidInputArbitrary(arbitrary)])
    .flatMap((arbitrary) => fc.sample(arbitrary, { seed: SEED, numRuns: REQUEST_COUNT }));
  const inputsByJson = new Map(inputs.map((input) => [JSON.stringify(input), input]));
  return [...inputsByJson.values()];
}

function sendAsUser(shop: PopulatedShop, operation: Operation, input: RequestInput) {
  const { accessToken } = operation.access === 'operator' ? shop.operator : shop.owner;
  return sendRequest(shop.server.url, operation, input, accessToken);
}

/** Returns whether the server accepted the request. */
async function checkResponse(shop: PopulatedShop, operation: Operation, input: RequestInput) {
  const { status, text } = await sendAsUser(shop, operation, input);
  const request = `${operation.operationId} ${inspect(input, { depth: 5, maxStringLength: 80 })}`;
  expect.soft(status, `${request}\n${shop.server.logLines.at(-1)}`).not.toBe(500);

  const { response: schema } = apiRoutes.find((route) => route.operationId === operation.operationId)!;
  if (status === 200 && typeof schema === 'object') {
    // Parsing drops the fields that the schema does not declare.
    const result = schema.safeParse(JSON.parse(text));
    expect.soft(JSON.parse(text), request).toEqual(result.success ? result.data : result.error.issues);
  }
  return status < 300;
}

const shop = await createPopulatedShop(afterAll);
const examples = await buildFieldExamples(shop);
const knownInputs = await buildValidInputs(shop);
const acceptedInputs = new Map<Operation, RequestInput>();

async function checkOperation(operation: Operation) {
  for (const input of generateInputs(operation, examples, knownInputs[operation.operationId])) {
    if (await shop.runAndRollBack(() => checkResponse(shop, operation, input))) {
      acceptedInputs.set(operation, input);
    }
  }
}

describe('a generated write', () => {
  it.each(OPERATIONS.filter(({ method }) => method !== 'get'))(
    'to $operationId gets a client error or the declared response',
    checkOperation,
  );
});

describe('a generated read', () => {
  // One write of each kind is committed, so that the reads return generated values too.
  beforeAll(async () => {
    for (const [operation, input] of acceptedInputs) {
      if (operation.method !== 'delete' && !SESSION_ENDING_OPERATION_IDS.includes(operation.operationId)) {
        await sendAsUser(shop, operation, input);
      }
    }
  });

  it.each(OPERATIONS.filter(({ method }) => method === 'get'))(
    'of $operationId gets a client error or the declared response',
    checkOperation,
  );
});

it('generated an accepted request for at least 85% of the routes above', () => {
  expect(acceptedInputs.size).toBeGreaterThan(0.85 * OPERATIONS.length);
});
