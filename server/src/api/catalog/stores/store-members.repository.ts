import type { Database } from '#database/database.js';

/** Selects the commission of a new order line of @storeId, or NULL if no seller runs that store. */
export const COMMISSION_PERCENT_SQL = `(
  SELECT coalesce(stores.commission_percent, (SELECT commission_percent FROM settings))
  FROM store_members CROSS JOIN stores ON stores.id = store_id WHERE store_id = @storeId)`;

export interface StoreMember {
  id: string;
  displayName: string;
  email: string | null;
  phone: string | null;
  /** The account is neither suspended nor deleted. */
  isActive: boolean;
}

export function listStoreMembers(database: Database, storeId: string): StoreMember[] {
  return database
    .listRows<Omit<StoreMember, 'isActive'> & { isActive: number }>(
      `SELECT CAST(id AS TEXT) AS id, display_name AS displayName, email, phone,
         suspended_at IS NULL AND deletion_requested_at IS NULL AS isActive
       FROM store_members CROSS JOIN users ON users.id = user_id WHERE store_id = @storeId`,
      { storeId },
    )
    .map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

export function insertStoreMember(database: Database, storeId: string, userId: string): void {
  database.runStatement('INSERT OR IGNORE INTO store_members VALUES (@userId, @storeId)', {
    userId,
    storeId,
  });
}

/** Returns whether the user was a member. */
export function deleteStoreMember(database: Database, storeId: string, userId: string): boolean {
  const sql = 'DELETE FROM store_members WHERE user_id = @userId AND store_id = @storeId';
  return database.runStatement(sql, { userId, storeId }) === 1;
}
