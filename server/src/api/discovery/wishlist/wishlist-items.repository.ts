import { joinProductSummaries } from '#api/catalog/products/product-summary-join.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { formatNullableId } from '#database/sql.js';
import type { WishlistItem } from './wishlist.schema.js';

interface WishlistItemRow {
  id: number;
  productId: number;
  variantId: number | null;
  addedAt: string;
}

interface WishlistItemKey {
  userId: string;
  productId: string;
}

type WishlistItemFields = Pick<WishlistItem, 'collectionId' | 'variantId'>;

export function listCollectionItems(
  database: Database,
  collectionId: string,
  query: PageQuery,
): Page<WishlistItem> {
  const rows = database.listRows<WishlistItemRow>(
    `SELECT id, product_id AS productId, variant_id AS variantId, added_at AS addedAt FROM wishlist_items
     WHERE collection_id = @collectionId AND id < @beforeId ORDER BY id DESC LIMIT @limit + 1`,
    { collectionId, ...getPageBounds(query) },
  );
  return createPage(joinProductSummaries(database, rows), query.limit, (row) => ({
    ...row,
    id: String(row.id),
    collectionId,
    productId: row.product.id,
    variantId: formatNullableId(row.variantId),
  }));
}

export function listSavedProductIds(database: Database, userId: string): string[] {
  return database
    .listRows<{ productId: number }>(
      'SELECT product_id AS productId FROM wishlist_items WHERE user_id = @userId',
      { userId },
    )
    .map((row) => String(row.productId));
}

export function countWishlistItems(database: Database, userId: string): number {
  return database.countRows('SELECT count(*) AS rowCount FROM wishlist_items WHERE user_id = @userId', {
    userId,
  });
}

export function findWishlistItem(database: Database, key: WishlistItemKey): WishlistItemFields | undefined {
  return database.findRow<WishlistItemFields>(
    `SELECT CAST(collection_id AS TEXT) AS collectionId, CAST(variant_id AS TEXT) AS variantId
     FROM wishlist_items WHERE user_id = @userId AND product_id = @productId`,
    key,
  );
}

export function isVariantOfProduct(database: Database, variantId: string, productId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM variants WHERE id = @variantId AND product_id = @productId', {
      variantId,
      productId,
    }) !== undefined
  );
}

export function upsertWishlistItem(
  database: Database,
  item: WishlistItemKey & WishlistItemFields & { addedAt: string },
): void {
  database.runStatement(
    `INSERT INTO wishlist_items (user_id, product_id, collection_id, variant_id, added_at)
     VALUES (@userId, @productId, @collectionId, @variantId, @addedAt)
     ON CONFLICT (user_id, product_id) DO UPDATE SET collection_id = @collectionId, variant_id = @variantId`,
    item,
  );
}

export function moveCollectionItems(database: Database, sourceId: string, destinationId: string): void {
  database.runStatement(
    'UPDATE wishlist_items SET collection_id = @destinationId WHERE collection_id = @sourceId',
    { sourceId, destinationId },
  );
}

export function deleteWishlistItem(database: Database, key: WishlistItemKey): void {
  database.runStatement(
    'DELETE FROM wishlist_items WHERE user_id = @userId AND product_id = @productId',
    key,
  );
}
