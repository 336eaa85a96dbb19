import {
  mapStoreRow,
  STORE_COLUMNS_SQL,
  STORE_HAS_PRODUCTS_SQL,
  type StoreRow,
} from '#api/catalog/stores/stores.repository.js';
import type { Store } from '#api/catalog/stores/stores.schema.js';
import type { Database } from '#database/database.js';

const MAX_SUGGESTION_COUNT = 10;

export function insertStoreFollow(database: Database, userId: string, storeId: string): void {
  database.runStatement(
    'INSERT INTO store_follows (user_id, store_id) VALUES (@userId, @storeId) ON CONFLICT DO NOTHING',
    { userId, storeId },
  );
}

export function deleteStoreFollow(database: Database, userId: string, storeId: string): void {
  database.runStatement('DELETE FROM store_follows WHERE user_id = @userId AND store_id = @storeId', {
    userId,
    storeId,
  });
}

export function countFollowedStores(database: Database, userId: string): number {
  return database.countRows('SELECT count(*) AS rowCount FROM store_follows WHERE user_id = @userId', {
    userId,
  });
}

export function listFollowedStores(database: Database, userId: string): Store[] {
  const rows = database.listRows<StoreRow>(
    `SELECT ${STORE_COLUMNS_SQL} FROM store_follows JOIN stores ON stores.id = store_id
     WHERE user_id = @userId ORDER BY store_follows.id DESC`,
    { userId },
  );
  return rows.map(mapStoreRow);
}

export function listSuggestedStores(database: Database, userId: string | undefined): Store[] {
  const rows = database.listRows<StoreRow>(
    `SELECT ${STORE_COLUMNS_SQL} FROM stores
     WHERE ${STORE_HAS_PRODUCTS_SQL} AND id NOT IN (SELECT store_id FROM store_follows WHERE user_id = @userId)
     ORDER BY follower_count DESC, id DESC LIMIT ${MAX_SUGGESTION_COUNT}`,
    { userId },
  );
  return rows.map(mapStoreRow);
}
