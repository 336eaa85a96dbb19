import type { Database } from '#database/database.js';
import { ORDER_IS_OPEN_SQL } from '../orders/orders.repository.js';

export interface ShopperOrderUsage {
  /** The account's verified phone. */
  phone: string | null;
  /** null if the setting applies. */
  maxOpenValueCents: number | null;
  openValueCents: number;
  placedCount: number;
}

export function getShopperOrderUsage(database: Database, userId: string): ShopperOrderUsage {
  return database.getRow(
    `SELECT users.phone, max_open_order_value_cents AS maxOpenValueCents,
       coalesce(sum(total_cents), 0) AS openValueCents, count(*) FILTER (WHERE status = 'placed') AS placedCount
     FROM users LEFT JOIN orders INDEXED BY orders_user_id_index ON user_id = users.id AND ${ORDER_IS_OPEN_SQL}
     WHERE users.id = @userId`,
    { userId },
  );
}

export function updateShopperOrderLimit(
  database: Database,
  userId: string,
  maxOpenValueCents: number | null,
): void {
  database.runStatement(
    'UPDATE users SET max_open_order_value_cents = @maxOpenValueCents WHERE id = @userId',
    {
      userId,
      maxOpenValueCents,
    },
  );
}

export function countUnverifiedPlacedOrders(database: Database): number {
  return database.countRows('SELECT unverified_placed_count AS rowCount FROM order_counters');
}
