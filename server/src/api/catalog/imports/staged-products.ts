// A file's parsed products wait on disk between its preview and the end of its import.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import type { ImportedProduct } from './imported-product.js';

const FILE_NAME = 'products.sqlite';

export function getStagingDirectory(dataDirectory: string, stagingKey: string): string {
  return path.join(dataDirectory, 'imports', stagingKey);
}

export function deleteStagingDirectory(stagingDirectory: string): Promise<void> {
  return rm(stagingDirectory, { recursive: true, force: true });
}

export class StagedProductWriter {
  productCount = 0;
  private readonly connection: Sqlite.Database;
  private readonly insertStatement: Sqlite.Statement;
  private readonly handleStatement: Sqlite.Statement;

  constructor(stagingDirectory: string) {
    this.connection = new Sqlite(path.join(stagingDirectory, FILE_NAME)).exec(
      `BEGIN;
       CREATE TABLE products (position INTEGER PRIMARY KEY, handle TEXT, first_sku TEXT, json TEXT);
       CREATE INDEX handles ON products (handle);
       CREATE INDEX skus ON products (first_sku);`,
    );
    this.insertStatement = this.connection.prepare('INSERT INTO products VALUES (?, ?, ?, ?)');
    this.handleStatement = this.connection.prepare('SELECT 1 FROM products WHERE handle = ?');
  }

  addProduct(product: ImportedProduct): void {
    this.insertStatement.run(
      this.productCount++,
      product.handle,
      product.variants[0]?.sku,
      JSON.stringify(product),
    );
  }

  hasHandle(handle: string): boolean {
    return this.handleStatement.get(handle) !== undefined;
  }

  findHandleByFirstSku(skus: string[]): string | undefined {
    return this.connection
      .prepare<[string], string>(
        'SELECT handle FROM products WHERE first_sku IN (SELECT value FROM json_each(?))',
      )
      .pluck()
      .get(JSON.stringify(skus));
  }

  replaceHandle(handle: string, newHandle: string): void {
    this.connection
      .prepare(
        `UPDATE products SET handle = @newHandle, json = json_set(json, '$.handle', @newHandle) WHERE handle = @handle`,
      )
      .run({ handle, newHandle });
  }

  closeFile(): void {
    this.connection.exec('COMMIT').close();
  }
}

/** Yields the products from startIndex until before endIndex. A field that was undefined is absent. */
export function* iterateStagedProducts(
  stagingDirectory: string,
  startIndex: number,
  endIndex: number,
): Generator<ImportedProduct> {
  const connection = new Sqlite(path.join(stagingDirectory, FILE_NAME), { readonly: true });
  try {
    const statement = connection.prepare(
      'SELECT json FROM products WHERE position >= ? AND position < ? ORDER BY position',
    );
    for (const json of statement.pluck().iterate(startIndex, endIndex)) {
      yield JSON.parse(json as string) as ImportedProduct;
    }
  } finally {
    connection.close();
  }
}
