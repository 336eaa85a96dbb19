import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { createSinglePage } from '#database/pages.js';
import { assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import type { ImageSearchPage } from './image-search.schema.js';
import { runImageSearchTask, runSimilarProductsTask } from './image-search.tasks.js';
import { decodeRgbImage } from './rgb-image.js';

/** The photo stays in memory: it is never written to the database or to a file. */
export async function searchProductsByImage(
  { database, workerPools }: StorageContext,
  content: Buffer,
): Promise<ImageSearchPage> {
  const { productIds, isRecognized } = await runImageSearchTask(workerPools, await decodeRgbImage(content));
  return { ...createSinglePage(listProductSummariesByIds(database, productIds)), isRecognized };
}

export async function listSimilarProducts(
  { database, workerPools }: StorageContext,
  productId: string,
): Promise<ProductSummary[]> {
  assertFound(isProductListed(database, productId), `product ${productId}`);
  const productIds = await runSimilarProductsTask(workerPools, Number(productId));
  return listProductSummariesByIds(database, productIds);
}
