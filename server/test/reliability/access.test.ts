import { expect, it } from 'vitest';
import { createSeller } from '../support/sellers.js';
import { createTestServer, type TestServer } from '../support/test-server.js';
import { createOperator, createShopper } from '../support/users.js';
import { OPERATIONS, type Operation } from './openapi.js';
import { sendRequest } from './send-request.js';

const OPERATOR_OPERATIONS = OPERATIONS.filter(
  ({ access, path }) => access === 'operator' || path.startsWith('/operator/'),
);
const SELLER_OPERATIONS = OPERATIONS.filter(
  ({ access, path }) => access === 'seller' || path.startsWith('/seller/'),
);
const SIGNED_IN_OPERATIONS = [
  ...SELLER_OPERATIONS,
  ...OPERATOR_OPERATIONS,
  ...OPERATIONS.filter(({ access }) => access === 'shopper'),
];

async function expectStatus(
  server: TestServer,
  operations: Operation[],
  accessToken: string | undefined,
  expectedStatus: number,
) {
  expect(operations).not.toEqual([]);
  for (const operation of operations) {
    const { status } = await sendRequest(server.url, operation, {}, accessToken);
    expect.soft(status, operation.operationId).toBe(expectedStatus);
  }
}

it('returns 403 to a shopper on every operator route', async () => {
  const server = await createTestServer();

  await expectStatus(server, OPERATOR_OPERATIONS, createShopper(server).accessToken, 403);
});

it('returns 403 to a seller on every operator route', async () => {
  const server = await createTestServer();

  await expectStatus(server, OPERATOR_OPERATIONS, createSeller(server).accessToken, 403);
});

it.each([createShopper, createOperator])(
  'returns 403 without a store on every seller route (%#)',
  async (createUser) => {
    const server = await createTestServer();

    await expectStatus(server, SELLER_OPERATIONS, createUser(server).accessToken, 403);
  },
);

it('returns 401 without a token on every shopper, seller and operator route', async () => {
  await expectStatus(await createTestServer(), SIGNED_IN_OPERATIONS, undefined, 401);
});

it('returns 401 for a revoked token on every route that reads the token', async () => {
  const server = await createTestServer();
  const { accessToken, refreshToken } = createShopper(server);
  await server.guest.post('/auth/sign-out').send({ refreshToken }).expect(204);
  const operations = OPERATIONS.filter(({ access }) => access !== 'public');

  await expectStatus(server, operations, accessToken, 401);
});

it('lets a guest write only to sign in, search by photo or delete an account', () => {
  const guestWritePaths = OPERATIONS.filter(
    (operation) => operation.method !== 'get' && !SIGNED_IN_OPERATIONS.includes(operation),
  ).map(({ path }) => path);

  expect(guestWritePaths.filter((path) => !path.startsWith('/auth/'))).toEqual([
    '/search/image',
    '/delete-account',
  ]);
});
