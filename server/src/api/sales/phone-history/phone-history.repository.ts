import type { Database } from '#database/database.js';
import type { PhoneHistory } from './phone-history.schema.js';

export function countEndedOrders(database: Database, phone: string): Omit<PhoneHistory, 'isBlocked'> {
  return database.getRow(
    `SELECT count(*) FILTER (WHERE status = 'delivered') AS deliveredCount,
       count(*) FILTER (WHERE status = 'cancelled') AS cancelledCount,
       count(*) FILTER (WHERE status = 'delivery_failed' AND NOT EXISTS (
         SELECT 1 FROM order_events
         WHERE order_id = orders.id AND order_events.status = 'delivery_failed' AND reason_code = 'lost_or_damaged'
       )) AS refusedCount
     FROM orders INDEXED BY orders_ended_phone_index
     WHERE phone = @phone AND status IN ('delivered', 'cancelled', 'delivery_failed')`,
    { phone },
  );
}

export function hasPhoneBlock(database: Database, phoneHash: string): boolean {
  return (
    database.findRow('SELECT 1 FROM phone_blocks WHERE phone_hash = @phoneHash', { phoneHash }) !== undefined
  );
}

export function insertPhoneBlock(database: Database, phoneHash: string): void {
  database.runStatement('INSERT OR IGNORE INTO phone_blocks (phone_hash) VALUES (@phoneHash)', { phoneHash });
}

export function deletePhoneBlock(database: Database, phoneHash: string): void {
  database.runStatement('DELETE FROM phone_blocks WHERE phone_hash = @phoneHash', { phoneHash });
}
