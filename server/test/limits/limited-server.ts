import { DEFAULT_RATE_LIMIT_PER_MINUTE } from '#config.js';
import { createTestServer } from '../support/test-server.js';

/** A server with the production limits, behind a proxy. */
export async function createLimitedServer() {
  const server = await createTestServer({
    config: { rateLimitPerMinute: DEFAULT_RATE_LIMIT_PER_MINUTE, trustProxy: 'loopback' },
  });
  const postFrom = (clientAddress: string, path: string, body: object) =>
    server.guest.post(path).set('X-Forwarded-For', clientAddress).send(body);
  return { ...server, postFrom };
}

/** Sends the requests one at a time, and returns how many had each status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => PromiseLike<{ status: number }>,
) {
  const countsByStatus: Record<number, number> = {};
  for (let index = 0; index < requestCount; index++) {
    const { status } = await sendRequest(index);
    countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  }
  return countsByStatus;
}
