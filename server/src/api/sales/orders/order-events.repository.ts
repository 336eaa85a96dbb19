import type { Database } from '#database/database.js';
import type { OrderEvent, OrderEventDetails } from './order-events.js';

export function insertOrderEvent(database: Database, orderId: string, event: OrderEvent): void {
  database.insertRow(
    `INSERT INTO order_events (order_id, kind, status, reason_code, note, details, created_at)
     VALUES (@orderId, @kind, @status, @reasonCode, @note, @details, @at)`,
    { ...event, orderId, details: JSON.stringify(event.details) },
  );
}

export function listOrderEvents(database: Database, orderId: string): OrderEvent[] {
  const rows = database.listRows<Omit<OrderEvent, 'details'> & { details: string }>(
    `SELECT kind, status, reason_code AS reasonCode, note, details, created_at AS at
     FROM order_events WHERE order_id = @orderId ORDER BY id`,
    { orderId },
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) as OrderEventDetails }));
}
