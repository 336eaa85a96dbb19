import { readFile, realpath } from 'node:fs/promises';
import path from 'node:path';
import type { StorageContext } from '#storage.js';
import { isHttpUrl } from '../product-images/image-sources.js';
import { listProductImages } from '../product-images/product-images.repository.js';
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

/** Copies the images that products name by a path within directory. Returns one message per failure. */
export async function copyLocalImages(
  context: StorageContext,
  storeId: string,
  products: ImportedProduct[],
  directory: string,
): Promise<string[]> {
  const { database } = context;
  const images = products
    .filter(({ imageSources }) => !imageSources.every(isHttpUrl))
    .flatMap(({ handle }) => findStoredProductByHandle(database, storeId, handle) ?? [])
    .flatMap(({ id }) => listProductImages(database, id));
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
