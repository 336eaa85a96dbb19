import axios, { isAxiosError } from 'axios';
import { randomUUID } from 'expo-crypto';
import { refreshSession } from 'wislet-client/api';
import { client } from 'wislet-client/apiClient';
import { addIdempotencyKeys } from 'wislet-client/idempotency';
import { SECOND_MS } from 'wislet-client/time';
import { hasErrorCode } from './problem';
import type { SessionStore } from './SessionStore';

// Longer than the assistant's 15 s, so that the server reports that timeout itself.
const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Returns the new access token. */
async function refreshTokens(sessionStore: SessionStore, refreshToken: string): Promise<string> {
  // The shopper may sign out while the request is in flight.
  const isSessionCurrent = (): boolean => sessionStore.getTokens()?.refreshToken === refreshToken;
  try {
    const { data: session } = await refreshSession({ body: { refreshToken } });
    if (isSessionCurrent()) {
      await sessionStore.saveSession(session);
    }
    return session.accessToken;
  } catch (error) {
    // Only the server's refusal ends the session; a network failure keeps the shopper signed in.
    if (hasErrorCode(error, 'unauthenticated') && isSessionCurrent()) {
      await sessionStore.endRefusedSession();
    }
    throw error;
  }
}

/** Points the generated client at apiUrl. A 401 is retried once, after a refresh that concurrent requests share. */
export function configureApiClient(apiUrl: string, sessionStore: SessionStore): void {
  const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  let refresh: { rejectedAuthorization: string; userId: string; accessToken: Promise<string> } | undefined;

  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    const tokens = sessionStore.getTokens();
    // A wrong code or password is a 401 too, and repeating it would use up a second attempt.
    if (
      !isAxiosError(error) ||
      error.response?.status !== 401 ||
      hasErrorCode(error, 'invalid_code') ||
      hasErrorCode(error, 'wrong_current_password') ||
      tokens === null
    ) {
      throw error;
    }
    const request = error.response.config;
    const authorization = request.headers.Authorization;
    if (
      authorization === `Bearer ${tokens.accessToken}` &&
      authorization !== refresh?.rejectedAuthorization
    ) {
      const accessToken = refreshTokens(sessionStore, tokens.refreshToken).catch((refreshError: unknown) => {
        refresh = undefined;
        throw refreshError;
      });
      refresh = { rejectedAuthorization: authorization, userId: tokens.userId, accessToken };
    }
    // A request that carried no token, or another user's, is never repeated with this user's token.
    if (refresh?.userId !== tokens.userId || refresh.rejectedAuthorization !== authorization) {
      throw error;
    }

    request.headers.Authorization = `Bearer ${await refresh.accessToken}`;
    return axios.request(request);
  });

  httpClient.interceptors.response.use((response) => {
    // The server still accepts the session, so an expected revocation did not happen.
    if (response.config.headers.has('Authorization')) {
      sessionStore.setRevocationHandler(undefined);
    }
    return response;
  });

  addIdempotencyKeys(httpClient, randomUUID);
  client.setConfig({ baseURL: apiUrl, axios: httpClient, auth: () => sessionStore.getTokens()?.accessToken });
}
