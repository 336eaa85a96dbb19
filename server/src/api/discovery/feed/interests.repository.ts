import type { Database } from '#database/database.js';

const MAX_VIEW_COUNT = 100;
const MAX_SIGNAL_COUNT = 50;

export interface InterestSignal {
  kind: 'view' | 'save' | 'order' | 'follow';
  storeId: number;
  /** null for a follow. */
  categoryId: string | null;
}

/** Returns the shopper's recent views, saves and order lines, and the followed stores. */
export function listInterestSignals(database: Database, userId: string): InterestSignal[] {
  return database.listRows<InterestSignal>(
    `WITH
       saved AS (SELECT product_id FROM wishlist_items WHERE user_id = @userId ORDER BY id DESC LIMIT ${MAX_SIGNAL_COUNT}),
       ordered AS (
         SELECT product_id FROM orders JOIN order_lines ON order_id = orders.id
         WHERE user_id = @userId ORDER BY orders.id DESC LIMIT ${MAX_SIGNAL_COUNT}
       ),
       signals AS (
         SELECT 'view' AS kind, product_id FROM product_views WHERE user_id = @userId
         UNION ALL SELECT 'save', product_id FROM saved
         UNION ALL SELECT 'order', product_id FROM ordered
       )
     SELECT kind, store_id AS storeId, category_id AS categoryId FROM signals CROSS JOIN products ON id = product_id
     UNION ALL SELECT 'follow', store_id, NULL FROM store_follows WHERE user_id = @userId`,
    { userId },
  );
}

export function hasViewedProduct(database: Database, userId: string, productId: string): boolean {
  return (
    database.findRow('SELECT 1 FROM product_views WHERE user_id = @userId AND product_id = @productId', {
      userId,
      productId,
    }) !== undefined
  );
}

/** Keeps only the shopper's latest MAX_VIEW_COUNT products. */
export function upsertProductView(
  database: Database,
  view: { userId: string; productId: string; viewedAt: string },
): void {
  database.assertInTransaction();
  database.runStatement(
    `INSERT INTO product_views (user_id, product_id, viewed_at) VALUES (@userId, @productId, @viewedAt)
       ON CONFLICT DO UPDATE SET viewed_at = @viewedAt`,
    view,
  );
  database.runStatement(
    `DELETE FROM product_views WHERE user_id = @userId AND product_id NOT IN (
         SELECT product_id FROM product_views WHERE user_id = @userId ORDER BY viewed_at DESC LIMIT ${MAX_VIEW_COUNT}
       )`,
    view,
  );
}

/** Lists the products that are still for sale, the latest first. */
export function listViewedProductIds(database: Database, userId: string, limit: number): number[] {
  return database
    .listRows<{ id: number }>(
      `SELECT id FROM product_views CROSS JOIN products ON id = product_id
       WHERE user_id = @userId AND is_listed = 1 ORDER BY viewed_at DESC LIMIT @limit`,
      { userId, limit },
    )
    .map(({ id }) => id);
}
