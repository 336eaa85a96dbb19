import type { Database } from '#database/database.js';

/** Omits the images of products that are not listed. */
export function listImageDescriptors(
  database: Database,
  imageIds: number[],
): { url: string; descriptor: Buffer }[] {
  return database.listRows(
    `SELECT media_url AS url, descriptor FROM image_features
     WHERE id IN (SELECT value FROM json_each(@imageIds)) AND EXISTS (
       SELECT 1 FROM product_images CROSS JOIN products ON products.id = product_id
       WHERE product_images.media_url = image_features.media_url AND is_listed = 1
     )`,
    { imageIds: JSON.stringify(imageIds) },
  );
}

/** Returns the ids of up to limit distinct listed products, in the order of their first image in images. */
export function listImageProductIds(database: Database, images: { url: string }[], limit: number): number[] {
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
