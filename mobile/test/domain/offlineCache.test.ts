import { keepOffline, serializeCache } from '../../src/queries/core/persistence';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

function createListQuery(pageCount: number, state = {}) {
  const pages = Array.from({ length: pageCount }, () => ({
    items: Array(20).fill({ title: 'ق'.repeat(600) }),
  }));
  return {
    meta: keepOffline().meta,
    state: { data: { pages, pageParams: pages.map(String) }, dataUpdatedAt: 1, ...state },
  };
}

function serializeQueries(queries: object[]) {
  return serializeCache({ timestamp: 0, buster: '', clientState: { mutations: [], queries } });
}

it('stores only the first pages after 2,000 products were scrolled past', () => {
  const [query] = JSON.parse(serializeQueries([createListQuery(100)])).clientState.queries;

  expect(query.state.data.pages).toHaveLength(2);
});

it("stays under Android's row limit however many lists are cached", () => {
  const storedValue = serializeQueries(Array(200).fill(createListQuery(2)));

  expect(Buffer.byteLength(storedValue)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('does not store the request of a failed refetch', () => {
  const error = { config: { headers: { Authorization: 'Bearer MARKER' } } };

  expect(serializeQueries([createListQuery(1, { error, fetchFailureReason: error })])).not.toContain(
    'MARKER',
  );
});
