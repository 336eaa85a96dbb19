import {
  HAS_PRICE_FALLEN_SQL,
  IS_SAVED_IN_STOCK_SQL,
  NEEDS_ALERT_SQL,
  SAVED_PRICE_SQL,
} from '#api/catalog/products/saved-products.repository.js';
import type { Database } from '#database/database.js';

interface ItemKey {
  userId: string;
  productId: string;
}

export interface DueAlert extends ItemKey {
  titleAr: string;
  titleEn: string;
  priceCents: number;
  /** null if the product is only back in stock. */
  previousPriceCents: number | null;
  /** 1 if the change still holds, and the shopper takes offers. */
  isSendable: number;
  lastAlertAt: string | null;
}

const IS_ITEM_SQL = 'user_id = @userId AND product_id = @productId';

export function findDueAlert(database: Database, now: string): DueAlert | undefined {
  return database.findRow(
    `SELECT CAST(user_id AS TEXT) AS userId, CAST(product_id AS TEXT) AS productId, title_ar AS titleAr,
       title_en AS titleEn, ${SAVED_PRICE_SQL} AS priceCents, last_alert_at AS lastAlertAt,
       iif(${HAS_PRICE_FALLEN_SQL}, known_price_cents, NULL) AS previousPriceCents,
       notify_offers AND suspended_at IS NULL AND ${NEEDS_ALERT_SQL} AS isSendable
     FROM wishlist_items CROSS JOIN users ON users.id = user_id CROSS JOIN products ON products.id = product_id
     WHERE alert_due_at <= @now ORDER BY alert_due_at LIMIT 1`,
    { now },
  );
}

/** Later alerts compare with the product's present price and stock. */
export function resetAlertBaseline(database: Database, item: ItemKey): void {
  database.runStatement(
    `UPDATE wishlist_items
     SET known_price_cents = ${SAVED_PRICE_SQL}, was_sold_out = NOT ${IS_SAVED_IN_STOCK_SQL}, alert_due_at = NULL
     WHERE ${IS_ITEM_SQL}`,
    item,
  );
}

export function updateAlertDueAt(database: Database, item: ItemKey, dueAt: string | null): void {
  database.runStatement(`UPDATE wishlist_items SET alert_due_at = @dueAt WHERE ${IS_ITEM_SQL}`, {
    ...item,
    dueAt,
  });
}

export function updateLastAlertAt(database: Database, userId: string, sentAt: string): void {
  database.runStatement('UPDATE users SET last_alert_at = @sentAt WHERE id = @userId', { userId, sentAt });
}
