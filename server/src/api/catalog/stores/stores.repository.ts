import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { Store, StoreFields, StoreListQuery } from './stores.schema.js';

export interface StoreRow extends Omit<Store, 'id' | 'isLocal'> {
  id: number;
  isLocal: number;
}

export const STORE_COLUMNS_SQL = `
  stores.id, stores.name, stores.logo_url AS logoUrl, stores.country, stores.is_local AS isLocal,
  stores.follower_count AS followerCount, stores.min_lead_time_days AS minLeadTimeDays,
  stores.max_lead_time_days AS maxLeadTimeDays, stores.description`;

// SQLite 3.53 turns EXISTS into a join, which under ORDER BY with LIMIT reads every product of a store.
export const STORE_HAS_PRODUCTS_SQL =
  '(SELECT 1 FROM products WHERE is_listed = 1 AND products.store_id = stores.id) IS NOT NULL';

export function mapStoreRow(row: StoreRow): Store {
  return { ...row, id: String(row.id), isLocal: row.isLocal === 1 };
}

export function insertStore(database: Database, store: StoreFields): string {
  return database.insertRow(
    `INSERT INTO stores (name, logo_url, country, is_local, min_lead_time_days, max_lead_time_days, description)
     VALUES (@name, @logoUrl, @country, @isLocal, @minLeadTimeDays, @maxLeadTimeDays, @description)`,
    { description: '', ...store, isLocal: Number(store.isLocal) },
  );
}

export function findStoreById(database: Database, storeId: string): Store | undefined {
  const row = database.findRow<StoreRow>(`SELECT ${STORE_COLUMNS_SQL} FROM stores WHERE id = @storeId`, {
    storeId,
  });
  return row && mapStoreRow(row);
}

export function listStoresWithProducts(database: Database, query: PageQuery): Page<Store> {
  const rows = database.listRows<StoreRow>(
    `SELECT ${STORE_COLUMNS_SQL} FROM stores
     WHERE id < @beforeId AND ${STORE_HAS_PRODUCTS_SQL} ORDER BY id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, mapStoreRow);
}

export function listAllStores(database: Database, query: StoreListQuery): Page<Store> {
  const rows = database.listRows<StoreRow>(
    `SELECT ${STORE_COLUMNS_SQL} FROM stores
     WHERE id < @beforeId AND contains_words(name, @q) ORDER BY id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), q: query.q },
  );
  return createPage(rows, query.limit, mapStoreRow);
}

/** Names are compared without letter case. */
export function findStoreIdByName(database: Database, name: string): string | undefined {
  return database.findRow<{ id: string }>('SELECT CAST(id AS TEXT) AS id FROM stores WHERE name = @name', {
    name,
  })?.id;
}

export function updateStoreFields(database: Database, storeId: string, store: StoreFields): void {
  database.runStatement(
    `UPDATE stores SET name = @name, logo_url = @logoUrl, country = @country, is_local = @isLocal,
       min_lead_time_days = @minLeadTimeDays, max_lead_time_days = @maxLeadTimeDays, description = @description
     WHERE id = @storeId`,
    { ...store, storeId, isLocal: Number(store.isLocal) },
  );
}
