import { expect, it } from 'vitest';
import { apiRoutes } from '#api/routes.js';
import { OWNED_IDENTIFIERS, UNOWNED_IDENTIFIERS } from './identifiers.js';
import { getOperation, INPUT_LOCATIONS, type JsonSchema, OPERATIONS } from './openapi.js';
import { createPopulatedShop } from './populated-shop.js';
import { sendRequest } from './send-request.js';

const IDENTIFIER_FIELD_PATTERN = /^path\.|(ids?|key|token)$/i;
const IDENTIFIER_VALUE_PATTERNS = [
  getOperation('getOrder').inputSchemas.path.properties!.id.pattern,
  getOperation('createPost').inputSchemas.body.properties!.photoUrl.pattern,
];

function listIdentifierFields(fieldPath: string, schema: JsonSchema): string[] {
  if (schema.items !== undefined) {
    return listIdentifierFields(fieldPath, schema.items);
  }
  if (schema.properties !== undefined) {
    return Object.entries(schema.properties).flatMap(([name, property]) =>
      listIdentifierFields(`${fieldPath}.${name}`, property),
    );
  }
  const isIdentifier =
    IDENTIFIER_FIELD_PATTERN.test(fieldPath) || IDENTIFIER_VALUE_PATTERNS.includes(schema.pattern);
  return isIdentifier ? [fieldPath] : [];
}

it('classifies every identifier outside the operator routes in identifiers.ts', () => {
  const identifiers = OPERATIONS.filter(({ access }) => access !== 'operator').flatMap((operation) =>
    INPUT_LOCATIONS.flatMap((location) =>
      listIdentifierFields(location, operation.inputSchemas[location]),
    ).map((fieldPath) => `${operation.operationId} ${fieldPath}`),
  );

  // idempotency-keys.test.ts covers the scope of these keys.
  const idempotencyKeys = apiRoutes
    .filter(({ access, idempotency }) => access !== 'operator' && idempotency)
    .map(({ operationId }) => `${operationId} header.idempotency-key`);

  expect([...Object.keys(OWNED_IDENTIFIERS), ...UNOWNED_IDENTIFIERS, ...idempotencyKeys].sort()).toEqual(
    identifiers.sort(),
  );
});

it('accepts an owned identifier only from its owner', async () => {
  const shop = await createPopulatedShop();
  const { url, context } = shop.server;
  const { connection } = context.database;

  for (const [identifier, { buildInput, expectedResponse }] of Object.entries(OWNED_IDENTIFIERS)) {
    const operation = getOperation(identifier.split(' ')[0]);
    const input = buildInput?.(shop) ?? {};
    const contentBefore = connection.serialize();

    const response = await sendRequest(url, operation, input, shop.otherShopper.accessToken);
    expect.soft(response, identifier).toMatchObject(expectedResponse ?? { status: 404 });
    expect.soft(connection.serialize().equals(contentBefore), identifier).toBe(true);

    const { status } = await shop.runAndRollBack(() =>
      sendRequest(url, operation, input, shop.owner.accessToken),
    );
    expect.soft(status, `${identifier}, sent by its owner`).toBeLessThan(300);
  }
});
