import { expect, it } from 'vitest';
import { indexProduct } from '#api/catalog/search-index/search-indexing.service.js';
import { createTestServer } from '../support/test-server.js';

it('refuses a product whose id the search index cannot hold', async () => {
  const { database } = (await createTestServer()).context;

  expect(() => database.runTransaction(() => indexProduct(database, '4194304'))).toThrow(
    "exceeds the search index's limit",
  );
});
