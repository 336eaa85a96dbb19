import type { Database } from '#database/database.js';
import type { OrderStatusChange } from './orders.schema.js';

export function recordStatusChange(database: Database, orderId: string, change: OrderStatusChange): void {
  database.assertInTransaction();
  database.runStatement('UPDATE orders SET status = @status WHERE id = @orderId AND status <> @status', {
    orderId,
    ...change,
  });
  database.insertRow(
    'INSERT INTO order_status_changes (order_id, status, reason, created_at) VALUES (@orderId, @status, @reason, @at)',
    { orderId, ...change },
  );
}

export function listStatusChanges(database: Database, orderId: string): OrderStatusChange[] {
  return database.listRows<OrderStatusChange>(
    'SELECT status, created_at AS at, reason FROM order_status_changes WHERE order_id = @orderId ORDER BY id',
    { orderId },
  );
}

export function countPlacedOrders(database: Database, userId: string): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM orders WHERE user_id = @userId AND status = 'placed'`,
    { userId },
  );
}

export function listPlacedOrderIds(database: Database, userId: string): string[] {
  return database
    .listRows<{ id: number }>(`SELECT id FROM orders WHERE user_id = @userId AND status = 'placed'`, {
      userId,
    })
    .map((row) => String(row.id));
}
