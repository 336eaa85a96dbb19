import { publishProductChange } from '#api/catalog/products/product-publishing.service.js';
import { createTestProduct, type TestProductFields } from './catalog.js';
import { listAllItems } from './pages.js';
import type { TestServer } from './test-server.js';

export function createTestProducts(server: TestServer, productCount: number, fields: TestProductFields = {}) {
  return server.context.database.runTransaction(() =>
    Array.from({ length: productCount }, () => createTestProduct(server, fields)),
  );
}

export function deactivateProduct({ context: { database } }: TestServer, productId: string) {
  database.runStatement('UPDATE products SET active = 0 WHERE id = @productId', { productId });
  database.runTransaction(() => publishProductChange(database, productId));
}

export async function listAllIds(...parameters: Parameters<typeof listAllItems>): Promise<string[]> {
  return (await listAllItems(...parameters)).map((item) => item.id);
}
