import type { Database } from '#database/database.js';
import { findProductSignature } from './image-features.repository.js';
import { listNearestImages } from './nearest-images.js';
import { listImageProductIds, listRelatedProductIds } from './nearest-images.repository.js';

const SHORTLIST_IMAGE_COUNT = 200;
const RESULT_COUNT = 12;

/** Reads only stored features, so this thread never loads the model. */
export function findSimilarProductIds(database: Database, productId: string): number[] {
  const signature = findProductSignature(database, productId);
  if (signature === undefined) {
    return [];
  }
  const images = listNearestImages(database, signature, SHORTLIST_IMAGE_COUNT);
  const candidateIds = listImageProductIds(database, images, SHORTLIST_IMAGE_COUNT);
  return listRelatedProductIds(database, productId, candidateIds).slice(0, RESULT_COUNT);
}
