import type { Database } from '#database/database.js';
import type { ViewerId } from '../profiles/profiles.schema.js';
import type { Fit } from './reviews.schema.js';

export interface ReviewedProduct {
  acceptsFit: boolean;
  canReview: boolean;
}

export interface ReviewCount {
  rating: number;
  fit: Fit | '';
  reviewCount: number;
}

/** The viewer can review a product that was delivered to them, unless it is from their own store. */
export function findReviewedProduct(
  database: Database,
  viewerId: ViewerId,
  productId: string,
): ReviewedProduct | undefined {
  const row = database.findRow<Record<keyof ReviewedProduct, number>>(
    `SELECT size_supported AS acceptsFit,
       EXISTS (
         SELECT 1 FROM orders INDEXED BY orders_user_id_index CROSS JOIN order_lines ON order_id = orders.id
         WHERE user_id = @viewerId AND status = 'delivered' AND product_id = @productId AND quantity > 0
       ) AND store_id NOT IN (SELECT store_id FROM store_members WHERE user_id = @viewerId) AS canReview
     FROM products CROSS JOIN categories ON categories.id = category_id WHERE products.id = @productId`,
    { viewerId, productId },
  );
  return row && { acceptsFit: row.acceptsFit === 1, canReview: row.canReview === 1 };
}

export function listReviewCounts(database: Database, productId: string): ReviewCount[] {
  return database.listRows(
    'SELECT rating, fit, review_count AS reviewCount FROM review_counts WHERE product_id = @productId',
    { productId },
  );
}
