import Papa from 'papaparse';
import type { CatalogImport } from '#api/catalog/imports/catalog-import.schema.js';
import type { Product } from '#api/catalog/products/products.schema.js';
import { listAllItems } from '../../support/pages.js';
import { createTestServer } from '../../support/test-server.js';
import { createOperator } from '../../support/users.js';

export type Cells = Record<string, string | number>;

function buildCsv(rows: Cells[]) {
  return Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))], newline: '\n' });
}

/** Each row is a $10 variant of one product, unless its cells say otherwise. */
export function buildShopifyCsv(...rows: Cells[]) {
  return buildCsv(
    rows.map((cells) => ({ Handle: 'shirt', Title: 'Linen shirt', 'Variant Price': 10, ...cells })),
  );
}

/** Each row is a $10 simple product, unless its cells say otherwise. */
export function buildWooCommerceCsv(...rows: Cells[]) {
  return buildCsv(
    rows.map((cells) => ({ Type: 'simple', Name: 'Linen shirt', 'Regular price': 10, ...cells })),
  );
}

export function createSizeRow(size: string, cells: Cells = {}) {
  return { 'Option1 Name': 'Size', 'Option1 Value': size, ...cells };
}

export async function createImportFixture(...parameters: Parameters<typeof createTestServer>) {
  const server = await createTestServer(...parameters);
  const operator = createOperator(server);

  function previewCsv(csv: string | Buffer, options: Record<string, string> = {}) {
    return operator
      .post('/operator/catalog-imports')
      .field({ storeName: 'Test Store', categoryId: 'lifestyle', priceMultiplier: '1', ...options })
      .attach('file', Buffer.from(csv), 'products.csv');
  }

  async function startImport(csv: string | Buffer, options?: Record<string, string>) {
    const { body } = await previewCsv(csv, options).expect(200);
    await operator.post(`/operator/catalog-imports/${body.id}/start`).expect(200);
    return `/operator/catalog-imports/${body.id}`;
  }

  async function importCsv(csv: string | Buffer, options?: Record<string, string>): Promise<CatalogImport> {
    const importPath = await startImport(csv, options);
    await server.runDueJobs();
    return (await operator.get(importPath).expect(200)).body;
  }

  /** Returns what shoppers see, oldest first. */
  async function listProducts(): Promise<Product[]> {
    const summaries = await listAllItems(server.guest, '/products', { sort: 'newest' });
    return Promise.all(
      summaries.reverse().map(async ({ id }) => (await server.guest.get(`/products/${id}`)).body),
    );
  }

  return { server, operator, previewCsv, startImport, importCsv, listProducts };
}

/** Imports csv into a new shop. */
export async function importIntoNewShop(csv: string | Buffer, options?: Record<string, string>) {
  const fixture = await createImportFixture();
  fixture.server.runWorkerTasksInline();
  const { report } = await fixture.importCsv(csv, options);
  const products = await fixture.listProducts();
  const [product] = products;
  const editProduct = (fields: object) =>
    fixture.operator.patch(`/operator/products/${product.id}`).send(fields).expect(200);
  const editVariant = (fields: object) =>
    editProduct({ variants: [{ id: product.variants[0].id, ...fields }] });
  const getProduct = async (): Promise<Product> =>
    (await fixture.server.guest.get(`/products/${product.id}`)).body;
  return { ...fixture, report, products, product, editProduct, editVariant, getProduct };
}

/** Returns the problem with which file is refused. */
export async function getRefusal(file: string | Buffer, options?: Record<string, string>) {
  const { server, previewCsv } = await createImportFixture();
  server.runWorkerTasksInline();
  return (await previewCsv(file, options).expect(400)).body;
}
