import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { ShopperSummary } from './profiles.schema.js';

/** Defines blocked_users: those who block @viewerId, and those whom @viewerId blocks. */
export const WITH_BLOCKED_USERS_SQL = `
  WITH blocked_users AS (
    SELECT blocked_id FROM blocks WHERE blocker_id = @viewerId
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = @viewerId
  )`;

/** False after a block either way, a suspension or a deletion. The query must define blocked_users. */
export function buildUserIsVisibleSql(userIdSql: string): string {
  return `${userIdSql} NOT IN blocked_users AND NOT EXISTS (
    SELECT 1 FROM users AS inactive INDEXED BY users_inactive_index
    WHERE inactive.id = ${userIdSql} AND (suspended_at IS NOT NULL OR deletion_requested_at IS NOT NULL))`;
}

export function insertBlock(database: Database, blockerId: string, blockedId: string): void {
  database.runStatement(
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES (@blockerId, @blockedId) ON CONFLICT DO NOTHING',
    { blockerId, blockedId },
  );
}

export function deleteBlock(database: Database, blockerId: string, blockedId: string): void {
  database.runStatement('DELETE FROM blocks WHERE blocker_id = @blockerId AND blocked_id = @blockedId', {
    blockerId,
    blockedId,
  });
}

export function listBlockedShoppers(
  database: Database,
  blockerId: string,
  query: PageQuery,
): Page<ShopperSummary> {
  const rows = database.listRows<{ id: number; displayName: string }>(
    `SELECT id, public_name AS displayName FROM blocks JOIN users ON id = blocked_id
     WHERE blocker_id = @blockerId AND blocked_id < @beforeId AND deletion_requested_at IS NULL
     ORDER BY blocked_id DESC LIMIT @limit + 1`,
    { blockerId, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, (row) => ({ ...row, id: String(row.id) }));
}
