import { randomUUID } from 'node:crypto';
import { startSession } from '#api/accounts/auth/sessions.service.js';
import { insertUser, type NewUser } from '#api/accounts/users/users.repository.js';
import { getTimestamp } from '#clock.js';
import type { TestServer } from './test-server.js';

/** Returns an HTTP client with a new access token; call it again after moving the clock past the token's hour. */
export function signInAs(server: TestServer, userId: string) {
  const { accessToken, refreshToken } = startSession(server.context, userId);
  return Object.assign(server.createClient(accessToken), { id: userId, accessToken, refreshToken });
}

export type TestUser = ReturnType<typeof signInAs>;

export function createShopper(server: TestServer, fields: Partial<NewUser> = {}) {
  const userId = insertUser(server.context.database, {
    role: 'shopper',
    displayName: 'Test Shopper',
    locale: 'en',
    email: `${randomUUID()}@wislet.test`,
    phone: null,
    passwordHash: null,
    createdAt: getTimestamp(server.clock),
    ...fields,
  });
  return signInAs(server, userId);
}

export function createOperator(server: TestServer) {
  return createShopper(server, { role: 'operator', displayName: 'Test Operator' });
}
