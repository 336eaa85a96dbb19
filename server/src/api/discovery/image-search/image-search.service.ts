import { listProductSummariesByIds } from '#api/catalog/products/product-summaries.repository.js';
import { isProductListed } from '#api/catalog/products/products.repository.js';
import type { ProductSummary } from '#api/catalog/products/products.schema.js';
import { assertFound } from '#http/api-error.js';
import type { StorageContext } from '#storage.js';
import { runImageSearchTask, runSimilarProductsTask } from './image-search.tasks.js';
import { LoadShedder } from './load-shedder.js';
import { decodeRgbImage } from './rgb-image.js';

// Each limit is a few seconds of work for its thread.
const imageSearchShedder = new LoadShedder(12);
const similarProductsShedder = new LoadShedder(64);

/** The photo stays in memory: it is never written to the database or to a file. */
export async function searchProductsByImage(
  { database, workerPools }: StorageContext,
  content: Buffer,
): Promise<ProductSummary[]> {
  const productIds = await imageSearchShedder.runOperation(async () => {
    const image = await decodeRgbImage(content);
    return runImageSearchTask(workerPools, image);
  });
  return listProductSummariesByIds(database, productIds);
}

export async function listSimilarProducts(
  { database, workerPools }: StorageContext,
  productId: string,
): Promise<ProductSummary[]> {
  assertFound(isProductListed(database, productId), `product ${productId}`);
  const productIds = await similarProductsShedder.runOperation(() =>
    runSimilarProductsTask(workerPools, productId),
  );
  return listProductSummariesByIds(database, productIds);
}
