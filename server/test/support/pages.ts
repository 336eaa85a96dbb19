import type { TestServer } from './test-server.js';

/** Follows nextCursor to the end of a list. */
export async function listAllItems(
  client: Pick<TestServer['guest'], 'get'>,
  path: string,
  query: object = {},
) {
  const items = [];
  let cursor;
  do {
    const { body } = await client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor !== null);
  return items;
}
