import type { Database } from '#database/database.js';

export interface ProductImage {
  id: string;
  productId: string;
  position: number;
  mediaUrl: string | null;
  sourceUrl: string | null;
  downloadError: string | null;
}

const SELECT_IMAGE_SQL = `
  SELECT CAST(id AS TEXT) AS id, CAST(product_id AS TEXT) AS productId, position, media_url AS mediaUrl,
    source_url AS sourceUrl, download_error AS downloadError
  FROM product_images`;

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

/** Includes the images that are not yet copied into the media store. */
export function listProductImages(database: Database, productId: string): ProductImage[] {
  return database.listRows(`${SELECT_IMAGE_SQL} WHERE product_id = @productId ORDER BY position`, {
    productId,
  });
}

export function findProductImage(database: Database, imageId: string): ProductImage | undefined {
  return database.findRow(`${SELECT_IMAGE_SQL} WHERE product_images.id = @imageId`, { imageId });
}

export function updateProductImagePosition(database: Database, imageId: string, position: number): void {
  database.runStatement('UPDATE product_images SET position = @position WHERE id = @imageId', {
    imageId,
    position,
  });
}

/** Returns false if the image was removed from its product, or is already copied. */
export function updateProductImageDownload(
  database: Database,
  image: Pick<ProductImage, 'id' | 'mediaUrl' | 'downloadError'>,
): boolean {
  return (
    database.runStatement(
      `UPDATE product_images SET media_url = @mediaUrl, download_error = @downloadError
       WHERE id = @id AND media_url IS NULL`,
      image,
    ) === 1
  );
}

export function deleteProductImage(database: Database, imageId: string): void {
  database.runStatement('DELETE FROM product_images WHERE id = @imageId', { imageId });
}
