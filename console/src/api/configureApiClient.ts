import axios, { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { refreshSession } from 'wislet-client/api';
import { client } from 'wislet-client/apiClient';
import { addIdempotencyKeys } from 'wislet-client/idempotency';
import { convertToRequestError } from './RequestError';
import { findSession, saveSession } from './session';

const REQUEST_TIMEOUT_MS = 60_000;

let pendingRefresh: Promise<void> | undefined;

async function refreshTokens(refreshToken: string): Promise<void> {
  try {
    const { data: session } = await refreshSession({ body: { refreshToken } });
    // The operator may have signed out, or another tab refreshed, while the request was in flight.
    if (findSession()?.refreshToken === refreshToken) {
      saveSession(session);
    }
  } finally {
    pendingRefresh = undefined;
  }
}

async function retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
  const session = findSession();
  const request = isAxiosError(error) && error.response?.status === 401 ? error.config : undefined;
  if (session === undefined || request?.headers.Authorization === undefined) {
    throw error;
  }
  if (request.headers.Authorization === `Bearer ${session.accessToken}`) {
    pendingRefresh ??= refreshTokens(session.refreshToken);
    await pendingRefresh;
  }
  request.headers.Authorization = `Bearer ${findSession()?.accessToken ?? ''}`;
  return axios.request(request);
}

/** A lost response would otherwise leave its form waiting. An upload can take any time on a slow line. */
function addTimeout(request: InternalAxiosRequestConfig<unknown>): InternalAxiosRequestConfig<unknown> {
  return request.data instanceof FormData ? request : { ...request, timeout: REQUEST_TIMEOUT_MS };
}

/** The error of a file request has its body in a Blob. */
async function rejectWithRequestError(error: unknown): Promise<never> {
  const response = isAxiosError<unknown>(error) ? error.response : undefined;
  if (response?.data instanceof Blob && response.data.type.startsWith('application/problem+json')) {
    response.data = JSON.parse(await response.data.text());
  }
  throw convertToRequestError(error);
}

/** A 401 is retried once, after a refresh that concurrent requests share. Every failure is a RequestError. */
export function configureApiClient(): void {
  client.setConfig({ auth: () => findSession()?.accessToken });
  client.instance.interceptors.request.use(addTimeout);
  client.instance.interceptors.response.use(undefined, retryAfterRefresh);
  // crypto.randomUUID is undefined on a page that is served over plain HTTP.
  addIdempotencyKeys(client.instance, () => crypto.getRandomValues(new Uint32Array(4)).join('-'));
  client.instance.interceptors.response.use(undefined, rejectWithRequestError);
}
