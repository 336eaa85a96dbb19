import type { Database } from '#database/database.js';

export interface ImageSignature {
  /** An int8 vector of the embedding and the colour histogram; SQLite returns its bytes as a Buffer. */
  descriptor: Int8Array | Buffer;
  /** The descriptor's SimHash. */
  hash: Uint8Array;
}

export interface ImageFeatures extends ImageSignature {
  /** The output of encodePatchSet. */
  patches: Uint8Array;
}

export function isImageIndexed(database: Database, url: string): boolean {
  return database.findRow('SELECT 1 FROM image_features WHERE media_url = @url', { url }) !== undefined;
}

/** Inserts nothing if the image was deleted, or indexed by another job, while its features were computed. */
export function insertImageFeatures(database: Database, url: string, features: ImageFeatures): void {
  database.runTransaction(() => {
    database.runStatement(
      `INSERT OR IGNORE INTO image_features (media_url, descriptor, patches)
       SELECT url, @descriptor, @patches FROM media WHERE url = @url`,
      { url, ...features },
    );
    database.runStatement(
      `INSERT OR IGNORE INTO image_hashes (image_id, hash)
       SELECT id, @hash FROM image_features WHERE media_url = @url`,
      { url, ...features },
    );
  });
}

export interface ListedImage {
  imageId: number;
  productId: number;
  categoryId: string;
  rootCategoryId: string;
  descriptor: Buffer;
}

/** Returns a row for each listed product that has one of the images. */
export function listImagesOfListedProducts(database: Database, imageIds: number[]): ListedImage[] {
  return database.listRows(
    `SELECT image_features.id AS imageId, product_id AS productId, category_id AS categoryId,
       root_category_id AS rootCategoryId, descriptor
     FROM image_features CROSS JOIN product_images USING (media_url) CROSS JOIN products ON products.id = product_id
     WHERE image_features.id IN (SELECT value FROM json_each(@imageIds)) AND is_listed = 1`,
    { imageIds: JSON.stringify(imageIds) },
  );
}

export function findImagePatches(database: Database, imageId: number): Uint8Array | undefined {
  const row = database.findRow<{ patches: Buffer }>(
    'SELECT patches FROM image_features WHERE id = @imageId',
    { imageId },
  );
  return row?.patches;
}

export function listImageHashes(
  database: Database,
  afterId: number,
  limit: number,
): { imageId: number; hash: Buffer }[] {
  return database.listRows(
    'SELECT image_id AS imageId, hash FROM image_hashes WHERE image_id > @afterId ORDER BY image_id LIMIT @limit',
    { afterId, limit },
  );
}

export interface ImageBatchRow {
  url: string;
  /** 1 if the other table has no row for url. */
  isUnmatched: number;
}

/** Lists the product images after afterUrl; an unmatched one has no features. */
export function listProductImageBatch(
  database: Database,
  afterUrl: string,
  limit: number,
): (ImageBatchRow & { position: number })[] {
  return database.listRows(
    `SELECT media_url AS url, media_url NOT IN (SELECT media_url FROM image_features) AS isUnmatched,
       min(position) AS position
     FROM product_images WHERE media_url > @afterUrl GROUP BY media_url ORDER BY media_url LIMIT @limit`,
    { afterUrl, limit },
  );
}

/** Lists the indexed images after afterUrl; an unmatched one has been deleted. */
export function listIndexedImageBatch(database: Database, afterUrl: string, limit: number): ImageBatchRow[] {
  return database.listRows(
    `SELECT media_url AS url, media_url NOT IN (SELECT url FROM media) AS isUnmatched
     FROM image_features WHERE media_url > @afterUrl ORDER BY media_url LIMIT @limit`,
    { afterUrl, limit },
  );
}

export function deleteImageFeatures(database: Database, url: string): void {
  database.runStatement('DELETE FROM image_features WHERE media_url = @url', { url });
}
