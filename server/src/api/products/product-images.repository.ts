import type { Database } from '../../database/database.js';

export function listProductImageUrls(database: Database, productId: string): string[] {
  return database
    .listRows<{ mediaUrl: string }>(
      `SELECT media_url AS mediaUrl FROM product_images
       WHERE product_id = @productId AND media_url IS NOT NULL ORDER BY position`,
      { productId },
    )
    .map((row) => row.mediaUrl);
}

export function insertProductImage(
  database: Database,
  image: { productId: string; position: number; mediaUrl: string | null; sourceUrl: string | null },
): string {
  return database.insertRow(
    `INSERT INTO product_images (product_id, position, media_url, source_url)
     VALUES (@productId, @position, @mediaUrl, @sourceUrl)`,
    image,
  );
}
