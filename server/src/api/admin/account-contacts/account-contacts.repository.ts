import type { Database } from '#database/database.js';

/** Whether the account holds anything that its owner would lose with its phone or email. A suspension counts, so that it cannot be escaped. */
export function isAccountInUse(database: Database, userId: string): boolean {
  const row = database.findRow(
    `SELECT 1 FROM users WHERE id = @userId AND (
       role = 'operator' OR was_operator = 1 OR suspended_at IS NOT NULL
       OR EXISTS (SELECT 1 FROM orders WHERE user_id = @userId)
       OR EXISTS (SELECT 1 FROM posts WHERE author_id = @userId)
       OR EXISTS (SELECT 1 FROM support_tickets WHERE user_id = @userId)
       OR EXISTS (SELECT 1 FROM seller_applications WHERE user_id = @userId)
       OR EXISTS (SELECT 1 FROM store_members WHERE user_id = @userId)
     )`,
    { userId },
  );
  return row !== undefined;
}
