import type { Database } from '#database/database.js';

/** A product's first image. */
export interface Cover {
  productId: number;
  rootCategoryId: string;
  /** null if the product is not listed, has no image, or its image is not indexed yet. */
  hash: Buffer | null;
}

export function listCovers(database: Database, productIds: number[]): Cover[] {
  return database.listRows(
    `SELECT products.id AS productId, root_category_id AS rootCategoryId,
       (SELECT hash FROM image_features JOIN image_hashes ON image_id = image_features.id
        WHERE media_url = image_url AND is_listed = 1) AS hash
     FROM json_each(@productIds) CROSS JOIN products ON products.id = value`,
    { productIds: JSON.stringify(productIds) },
  );
}

/** Omits a product whose cover is not indexed. */
export function listCoverDescriptors(
  database: Database,
  productIds: number[],
): { productId: number; categoryId: string; descriptor: Buffer }[] {
  return database.listRows(
    `SELECT products.id AS productId, category_id AS categoryId, descriptor FROM json_each(@productIds)
     CROSS JOIN products ON products.id = value CROSS JOIN image_features ON media_url = image_url`,
    { productIds: JSON.stringify(productIds) },
  );
}

export function getLastImageId(database: Database): number {
  return database.getRow<{ id: number }>('SELECT coalesce(max(image_id), 0) AS id FROM image_hashes').id;
}

/** Lists the products with an image that was indexed after the image afterImageId. */
export function listNewlyIndexedProductIds(database: Database, afterImageId: number): number[] {
  const rows = database.listRows<{ id: number }>(
    `SELECT DISTINCT product_id AS id FROM image_features CROSS JOIN product_images USING (media_url)
     WHERE image_features.id > @afterImageId`,
    { afterImageId },
  );
  return rows.map(({ id }) => id);
}
