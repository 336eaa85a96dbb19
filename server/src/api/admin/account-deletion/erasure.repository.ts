import type { Database } from '#database/database.js';

/** Anonymises the user's orders, except those in retainedOrderIds. Amounts, lines and the governorate stay. */
export function anonymizeOrders(database: Database, userId: string, retainedOrderIds: string[]): void {
  database.assertInTransaction();
  const orderIdsSql = `
    SELECT id FROM orders WHERE user_id = @userId AND id NOT IN (SELECT value FROM json_each(@retainedOrderIds))`;
  const parameters = { userId, retainedOrderIds: JSON.stringify(retainedOrderIds.map(Number)) };
  database.runStatement(`UPDATE order_events SET note = NULL WHERE order_id IN (${orderIdsSql})`, parameters);
  database.runStatement(
    `UPDATE return_events SET note = NULL WHERE return_id IN (SELECT id FROM returns WHERE order_id IN (${orderIdsSql}))`,
    parameters,
  );
  database.runStatement(`DELETE FROM operator_notes WHERE order_id IN (${orderIdsSql})`, parameters);
  database.runStatement(
    `UPDATE orders SET user_id = NULL, idempotency_key = NULL, request_fingerprint = '', recipient_name = '',
       city = '', street = '', building = '', floor = '', landmark = '', phone = ''
     WHERE id IN (${orderIdsSql})`,
    parameters,
  );
}

/** Removes what the user wrote and photographed for returns. Their lines, amounts and payments stay. */
export function eraseReturnContent(database: Database, userId: string): void {
  const returnIdsSql =
    'SELECT id FROM returns WHERE order_id IN (SELECT id FROM orders WHERE user_id = @userId)';
  database.runStatement(`DELETE FROM return_photos WHERE return_id IN (${returnIdsSql})`, { userId });
  database.runStatement(`UPDATE returns SET note = '' WHERE id IN (${returnIdsSql})`, { userId });
}

/** The deletion cascades to every table that holds personal data, except orders and media. */
export function deleteUserRow(database: Database, userId: string): void {
  database.runStatement('DELETE FROM users WHERE id = @userId', { userId });
}

/** Deletes the user as deleteUserRow does, and leaves an empty row for the open orders to reference. */
export function replaceUserWithTombstone(database: Database, userId: string): void {
  // REPLACE runs the ON DELETE actions, and SQLite checks orders.user_id only once the new row exists.
  database.runStatement(
    `INSERT OR REPLACE INTO users (id, auth_id, role, display_name, locale, deletion_requested_at, created_at)
     SELECT id, '', role, '', locale, deletion_requested_at, deletion_requested_at FROM users WHERE id = @userId`,
    { userId },
  );
}
