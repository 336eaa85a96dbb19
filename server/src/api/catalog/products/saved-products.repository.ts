import type { Database } from '#database/database.js';

// Each expression is for a row of wishlist_items. It follows the saved variant, if there is one.
export const SAVED_PRICE_SQL = `coalesce(
  (SELECT price_cents FROM variants WHERE variants.id = variant_id),
  (SELECT price_cents FROM products WHERE products.id = product_id))`;

export const IS_SAVED_IN_STOCK_SQL = `EXISTS (
  SELECT 1 FROM variants WHERE variants.product_id = wishlist_items.product_id
    AND variants.id = coalesce(variant_id, variants.id) AND variants.active = 1 AND stock > 0)`;

export const HAS_PRICE_FALLEN_SQL = `10 * ${SAVED_PRICE_SQL} <= 9 * known_price_cents`;

export const NEEDS_ALERT_SQL = `(was_sold_out OR ${HAS_PRICE_FALLEN_SQL}) AND ${IS_SAVED_IN_STOCK_SQL}
  AND (SELECT is_listed FROM products WHERE products.id = product_id)`;

/** Notes which of the product's wishlist items are sold out, and makes an alert due for those that need one. Returns their number. */
export function flagSavedItems(database: Database, productId: string, dueAt: string): number {
  database.runStatement(
    `UPDATE wishlist_items SET was_sold_out = 1
     WHERE product_id = @productId AND NOT was_sold_out AND NOT ${IS_SAVED_IN_STOCK_SQL}`,
    { productId },
  );
  return database.runStatement(
    `UPDATE wishlist_items SET alert_due_at = @dueAt
     WHERE product_id = @productId AND alert_due_at IS NULL AND ${NEEDS_ALERT_SQL}`,
    { productId, dueAt },
  );
}
