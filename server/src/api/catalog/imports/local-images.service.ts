import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '#database/database.js';
import type { StorageContext } from '#storage.js';
import { isHttpUrl } from '../product-images/image-sources.js';
import { listProductImages, type ProductImage } from '../product-images/product-images.repository.js';
import { copyProductImage, recordImageFailure } from '../product-images/product-images.service.js';
import { findStoredProductByHandle } from '../product-writer/stored-products.repository.js';
import type { ImportedProduct } from './imported-product.js';

/** A supplier writes the file, so a path in it must not reach other images on the server. */
async function readFileWithin(directory: string, relativePath: string): Promise<Buffer> {
  const realDirectory = await realpath(directory);
  const filePath = await realpath(path.resolve(realDirectory, relativePath.replaceAll('\\', '/')));
  if (!filePath.startsWith(path.join(realDirectory, path.sep))) {
    throw new Error(`the path is outside ${realDirectory}`);
  }
  return readFile(filePath);
}

function listImagesWithPaths(
  database: Database,
  storeId: string,
  products: Iterable<ImportedProduct>,
): ProductImage[] {
  const images: ProductImage[] = [];
  for (const { handle, values } of products) {
    const product =
      values.images?.every(isHttpUrl) === false && findStoredProductByHandle(database, storeId, handle);
    images.push(...(product ? listProductImages(database, product.id) : []));
  }
  return images;
}

/** Copies the images that products name by a path within directory. Returns one message per failure. */
export async function copyLocalImages(
  context: StorageContext,
  storeId: string,
  products: Iterable<ImportedProduct>,
  directory: string,
): Promise<string[]> {
  const { database } = context;
  const images = listImagesWithPaths(database, storeId, products);
  const failureMessages: string[] = [];
  for (const image of images) {
    if (image.mediaUrl === null && image.sourceUrl !== null && !isHttpUrl(image.sourceUrl)) {
      try {
        await copyProductImage(context, image, await readFileWithin(directory, image.sourceUrl));
      } catch (error) {
        recordImageFailure(database, image.id, error);
        failureMessages.push(`Image ${image.sourceUrl} was not copied: ${(error as Error).message}`);
      }
    }
  }
  return failureMessages;
}
