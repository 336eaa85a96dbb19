import { isAxiosError, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { MINUTE_MS } from './time';

const KEY_HEADER = 'Idempotency-Key';
// After this long without a retry, an equal request is a new action.
const PENDING_KEY_LIFETIME_MS = 30 * MINUTE_MS;
// A form that creates one of these records keeps its key through an edit. If the first version was
// committed, the edited one gets idempotency_key_reused instead of creating a second record.
// Comments and replies are absent: in a conversation, another text is another message.
const FORM_PATH_PATTERN = /\/(broadcasts|categories|coupons|posts|product-requests|products|stores|tickets)$/;

/** Two requests with the same result are attempts at one action. */
function identifyAction({ method, url = '', data }: InternalAxiosRequestConfig<unknown>): string {
  return JSON.stringify([method, url, FORM_PATH_PATTERN.test(url) ? null : data]);
}

/**
 * Sends an Idempotency-Key with every JSON write that has none. While a write's outcome is unknown, its key
 * is kept, so that the user's next attempt cannot repeat it. An upload needs no key: an unused one is deleted.
 */
export function addIdempotencyKeys(httpClient: AxiosInstance, generateKey: () => string): void {
  const pendingKeysByAction = new Map<string, { key: string; expiresAtMs: number }>();

  function releaseKey({ headers }: InternalAxiosRequestConfig): void {
    for (const [action, { key }] of pendingKeysByAction) {
      if (key === headers.get(KEY_HEADER)) {
        pendingKeysByAction.delete(action);
      }
    }
  }

  httpClient.interceptors.request.use((request: InternalAxiosRequestConfig<unknown>) => {
    if (request.method !== 'get' && !(request.data instanceof FormData) && !request.headers.has(KEY_HEADER)) {
      const action = identifyAction(request);
      const pending = pendingKeysByAction.get(action);
      const key = pending !== undefined && Date.now() < pending.expiresAtMs ? pending.key : generateKey();
      pendingKeysByAction.set(action, { key, expiresAtMs: Date.now() + PENDING_KEY_LIFETIME_MS });
      request.headers.set(KEY_HEADER, key);
    }
    return request;
  });

  httpClient.interceptors.response.use(
    (response) => {
      releaseKey(response.config);
      return response;
    },
    (error: unknown) => {
      // Any other status can be sent before the server has looked the key up.
      if (isAxiosError(error) && (error.response?.status === 404 || error.response?.status === 409)) {
        releaseKey(error.response.config);
      }
      throw error;
    },
  );
}
