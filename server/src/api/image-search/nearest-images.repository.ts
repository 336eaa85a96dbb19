import { load as loadVectorFunctions } from 'sqlite-vec';
import type { Database } from '../../database/database.js';
import { HashIndex } from './hash-index.js';
import type { ImageSignature } from './image-features.repository.js';

const hashIndexesByDatabase = new WeakMap<Database, HashIndex>();

export interface ScoredImage {
  url: string;
  score: number;
}

/** Finds the limit nearest hashes, and scores those images that are for sale by cosine similarity, best first. */
export function listNearestImages(
  database: Database,
  { descriptor, hash }: ImageSignature,
  limit: number,
): ScoredImage[] {
  let hashIndex = hashIndexesByDatabase.get(database);
  if (hashIndex === undefined) {
    loadVectorFunctions(database.connection);
    hashIndex = new HashIndex(database);
    hashIndexesByDatabase.set(database, hashIndex);
  }
  return database.listRows<ScoredImage>(
    `SELECT media_url AS url, 1 - vec_distance_cosine(vec_int8(descriptor), vec_int8(@descriptor)) AS score
     FROM image_features
     WHERE id IN (SELECT value FROM json_each(@imageIds)) AND EXISTS (
       SELECT 1 FROM product_images CROSS JOIN products ON products.id = product_id
       WHERE product_images.media_url = image_features.media_url AND is_listed = 1
     )
     ORDER BY score DESC`,
    { descriptor, imageIds: JSON.stringify(hashIndex.findNearestImageIds(hash, limit)) },
  );
}

/** Returns the ids of up to limit distinct products for sale, in the order of their first image in images. */
export function listPicturedProductIds(database: Database, images: ScoredImage[], limit: number): number[] {
  const rows = database.listRows<{ id: number }>(
    `SELECT DISTINCT products.id FROM json_each(@urls)
     CROSS JOIN product_images ON media_url = value CROSS JOIN products ON products.id = product_id
     WHERE is_listed = 1 LIMIT @limit`,
    { urls: JSON.stringify(images.map((image) => image.url)), limit },
  );
  return rows.map((row) => row.id);
}

/** Keeps the other candidates in productId's root category, in order, with those of its own category first. */
export function listRelatedProductIds(
  database: Database,
  productId: string,
  candidateIds: number[],
): number[] {
  const rows = database.listRows<{ id: number }>(
    `SELECT candidate.id FROM products AS product
     CROSS JOIN json_each(@candidateIds) CROSS JOIN products AS candidate ON candidate.id = value
     WHERE product.id = @productId AND candidate.id <> product.id
       AND candidate.root_category_id = product.root_category_id
     ORDER BY candidate.category_id <> product.category_id, key`,
    { productId, candidateIds: JSON.stringify(candidateIds) },
  );
  return rows.map((row) => row.id);
}
