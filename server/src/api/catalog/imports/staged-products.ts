// An upload's parsed products wait on disk between its preview and the end of its import.
// They are split into small JSON files, so the request thread never parses much at once.
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ImportedProduct } from './imported-product.js';

const PRODUCTS_PER_FILE = 200;

export function getStagingDirectory(dataDirectory: string, stagingKey: string): string {
  return path.join(dataDirectory, 'imports', stagingKey);
}

function getFilePath(stagingDirectory: string, productIndex: number): string {
  return path.join(stagingDirectory, `${Math.floor(productIndex / PRODUCTS_PER_FILE)}.json`);
}

export function deleteStagedProducts(stagingDirectory: string): Promise<void> {
  return rm(stagingDirectory, { recursive: true, force: true });
}

export async function writeStagedProducts(
  stagingDirectory: string,
  products: ImportedProduct[],
): Promise<void> {
  await mkdir(stagingDirectory, { recursive: true });
  try {
    for (let index = 0; index < products.length; index += PRODUCTS_PER_FILE) {
      const json = JSON.stringify(products.slice(index, index + PRODUCTS_PER_FILE));
      await writeFile(getFilePath(stagingDirectory, index), json, { flush: true });
    }
  } catch (error) {
    await deleteStagedProducts(stagingDirectory);
    throw error;
  }
}

/** Returns the products from startIndex to the end of the file that holds it. */
export async function readStagedProducts(
  stagingDirectory: string,
  startIndex: number,
): Promise<ImportedProduct[]> {
  const json = await readFile(getFilePath(stagingDirectory, startIndex), 'utf8');
  return (JSON.parse(json) as ImportedProduct[]).slice(startIndex % PRODUCTS_PER_FILE);
}
