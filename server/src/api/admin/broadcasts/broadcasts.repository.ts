import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { Broadcast, BroadcastInput } from './broadcasts.schema.js';

interface BroadcastRow extends Omit<Broadcast, 'id' | 'title' | 'body'> {
  id: number;
  content: string;
}

const TARGET_ID_SQL = "substr(target, instr(target, '/') + 1)";
const TARGET_NAME_SQL = `CASE substr(target, 1, instr(target, '/') - 1)
  WHEN 'products' THEN (SELECT coalesce(nullif(title_en, ''), title_ar) FROM products WHERE id = ${TARGET_ID_SQL})
  WHEN 'stores' THEN (SELECT name FROM stores WHERE id = ${TARGET_ID_SQL})
  WHEN 'coupons' THEN (SELECT code FROM coupons WHERE id = ${TARGET_ID_SQL})
  WHEN 'categories' THEN (SELECT name_en FROM categories WHERE id = ${TARGET_ID_SQL})
END`;

const SELECT_BROADCAST_SQL = `
  SELECT broadcasts.id, kind, CAST(store_id AS TEXT) AS storeId, stores.name AS storeName, content, target,
    ${TARGET_NAME_SQL} AS targetName,
    recipient_count AS recipientCount, completed_at AS completedAt, broadcasts.created_at AS createdAt
  FROM broadcasts LEFT JOIN stores ON stores.id = store_id`;

function mapBroadcastRow({ id, content, ...fields }: BroadcastRow): Broadcast {
  return { id: String(id), ...fields, ...(JSON.parse(content) as NotificationContent) };
}

export function getBroadcast(database: Database, broadcastId: string): Broadcast {
  return mapBroadcastRow(
    database.getRow<BroadcastRow>(`${SELECT_BROADCAST_SQL} WHERE broadcasts.id = @broadcastId`, {
      broadcastId,
    }),
  );
}

export function listBroadcasts(database: Database, query: PageQuery): Page<Broadcast> {
  const rows = database.listRows<BroadcastRow>(
    `${SELECT_BROADCAST_SQL} WHERE broadcasts.id < @beforeId ORDER BY broadcasts.id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, mapBroadcastRow);
}

export function insertBroadcast(
  database: Database,
  { title, body, ...fields }: BroadcastInput,
  createdAt: string,
): string {
  return database.insertRow(
    `INSERT INTO broadcasts (kind, store_id, content, target, created_at)
     VALUES (@kind, @storeId, @content, @target, @createdAt)`,
    { ...fields, content: JSON.stringify({ title, body }), createdAt },
  );
}

export function markBroadcastCompleted(database: Database, broadcastId: string, completedAt: string): void {
  database.runStatement('UPDATE broadcasts SET completed_at = @completedAt WHERE id = @broadcastId', {
    broadcastId,
    completedAt,
  });
}
