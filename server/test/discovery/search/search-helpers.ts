import { publishProductChange } from '#api/catalog/products/product-publishing.service.js';
import { hasArabicLetter } from '#text/words.js';
import { createTestProduct, type TestProductFields } from '../../support/catalog.js';
import { listAllItems } from '../../support/pages.js';
import { createTestServer, type TestServer } from '../../support/test-server.js';

export function createTitledProduct(server: TestServer, title: string, fields: TestProductFields = {}) {
  return createTestProduct(server, {
    title: hasArabicLetter(title) ? { ar: title, en: '' } : { ar: '', en: title },
    ...fields,
  });
}

export function editProduct({ context: { database } }: TestServer, productId: string, assignmentSql: string) {
  database.runStatement(`UPDATE products SET ${assignmentSql} WHERE id = @productId`, { productId });
  database.runTransaction(() => publishProductChange(database, productId));
}

export async function createServerWithTitles(titles: string[], { usesWorkerThread = false } = {}) {
  const server = await createTestServer();
  if (!usesWorkerThread) {
    server.runWorkerTasksInline();
  }
  server.context.database.runTransaction(() => titles.map((title) => createTitledProduct(server, title)));
  return server;
}

export async function searchTitles(server: TestServer, q: string, query: object = {}) {
  const items = await listAllItems(server.guest, '/products', { q, ...query });
  return items.map(({ title }) => title.en || title.ar);
}
