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

export function readLatestSmsCode(server: TestServer) {
  return /\d{6}/.exec(server.context.smsSender.sentMessages.at(-1)!.text)![0];
}

export function readLatestEmailCode(server: TestServer) {
  return /\d{6}/.exec(server.context.emailSender.sentMessages.at(-1)!.text)![0];
}

export async function verifyPhone(server: TestServer, user: TestUser, phone: string) {
  await user.post('/me/phone/request').send({ phone }).expect(204);
  return user.post('/me/phone/verify').send({ phone, code: readLatestSmsCode(server) });
}
