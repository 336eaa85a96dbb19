import { describe, expect, it } from 'vitest';
import { buildSalesReport } from '#api/finance/sales-reports/sales-report.worker.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { formatBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import { createReleasedDatabase } from './released-database.js';

/** The indexes and triggers of version 9 that a later migration drops on purpose. */
const DROPPED_OBJECT_NAMES = [
  'comments_delete_trigger',
  'comments_insert_trigger',
  'jobs_type_run_at_index',
  'order_lines_popularity_trigger',
  'orders_placed_user_id_index',
  'product_images_insert_indexing_trigger',
  'product_images_update_indexing_trigger',
  'product_titles_insert',
  'product_titles_update',
  'product_views_popularity_trigger',
  'reports_pending_post_id_index',
  'wishlist_items_popularity_trigger',
];

/** Selects the rows of a version 9 table that a later migration replaces. */
const REPLACEMENT_SQL_BY_TABLE_NAME: Record<string, string> = {
  order_status_changes: '(SELECT *, note AS reason FROM order_events)',
  posts: '(SELECT *, (SELECT count(*) FROM comments WHERE post_id = posts.id) AS comment_count FROM posts)',
  reports: `(SELECT reports.*, post_id, is_open AS is_pending
    FROM reports JOIN moderation_cases ON moderation_cases.id = case_id)`,
};

function listNames(database: Database, sql: string) {
  return database.listRows<{ name: string }>(sql).map(({ name }) => name);
}

const releasedDatabase = await createReleasedDatabase();
const upgradedDatabase = await createReleasedDatabase();
await runMigrations(upgradedDatabase);

// product_titles is an index that a migration builds again.
const TABLE_NAMES = listNames(
  releasedDatabase,
  `SELECT name FROM pragma_table_list WHERE schema = 'main' AND type IN ('table', 'virtual')
     AND name NOT IN ('sqlite_schema', 'sqlite_sequence', 'schema_versions')
     AND name NOT IN ('image_features', 'image_hashes', 'product_titles')
   ORDER BY name`,
);

describe('an upgrade from version 9', () => {
  it.each(TABLE_NAMES)('keeps every row and column of %s', (tableName) => {
    const columnsSql = listNames(releasedDatabase, `SELECT name FROM pragma_table_info('${tableName}')`).join(
      ', ',
    );
    const upgradedTableSql = REPLACEMENT_SQL_BY_TABLE_NAME[tableName] ?? tableName;
    const releasedRows = releasedDatabase.listRows(`SELECT ${columnsSql} FROM ${tableName}`);

    expect(releasedRows).not.toEqual([]);
    expect(upgradedDatabase.listRows(`SELECT ${columnsSql} FROM ${upgradedTableSql}`)).toEqual(
      expect.arrayContaining(releasedRows),
    );
  });

  it("gives only a cover's queued download the high priority", () => {
    expect(upgradedDatabase.listRows('SELECT payload FROM jobs WHERE priority = 0')).toEqual([
      { payload: '{"imageId":"1"}' },
    ]);
  });

  it.each(['image_features', 'image_hashes'])('empties %s, whose format is outdated', (tableName) => {
    expect(upgradedDatabase.listRows(`SELECT * FROM derived.${tableName}`)).toEqual([]);
  });

  it('gives every user one default collection', () => {
    expect(
      upgradedDatabase.listRows(
        'SELECT user_id AS id FROM wishlist_collections WHERE is_default = 1 ORDER BY user_id',
      ),
    ).toEqual(upgradedDatabase.listRows('SELECT id FROM users ORDER BY id'));
  });

  it('keeps every AUTOINCREMENT counter', () => {
    const sql = 'SELECT * FROM main.sqlite_sequence UNION ALL SELECT * FROM derived.sqlite_sequence';

    // An upgrade may queue jobs and add default collections.
    const expectedRows = releasedDatabase
      .listRows<{ name: string; seq: number }>(sql)
      .map(({ name, seq }) => ({
        name,
        seq: ['jobs', 'wishlist_collections'].includes(name)
          ? expect.toSatisfy((value) => value >= seq)
          : seq,
      }));

    expect(upgradedDatabase.listRows(sql)).toEqual(expect.arrayContaining(expectedRows));
  });

  it('keeps every index and trigger that is not dropped on purpose', () => {
    const sql = `SELECT name FROM sqlite_schema WHERE type IN ('index', 'trigger') AND sql IS NOT NULL ORDER BY name`;
    const upgradedNames = listNames(upgradedDatabase, sql);

    expect(listNames(releasedDatabase, sql).filter((name) => !upgradedNames.includes(name))).toEqual(
      DROPPED_OBJECT_NAMES,
    );
  });
});

it.each([
  ['2027-01-07T22:00:00.000Z', '2027-01-08'],
  ['2026-03-28T21:59:00.000Z', '2026-03-28'],
  ['2026-03-29T21:00:00.000Z', '2026-03-30'],
  ['2026-10-23T21:00:00.000Z', '2026-10-24'],
  ['2026-10-24T21:30:00.000Z', '2026-10-24'],
])(
  'counts an order that version 9 delivered at %s as settled, and as a sale on %s',
  async (deliveredAt, date) => {
    const database = await createReleasedDatabase();
    database.runStatement(`UPDATE orders SET status = 'delivered' WHERE id = 2`);
    database.runStatement(
      `INSERT INTO order_status_changes VALUES (NULL, 2, 'delivered', NULL, @deliveredAt)`,
      { deliveredAt },
    );

    await runMigrations(database);

    expect(formatBeirutDate(deliveredAt)).toBe(date);
    expect(buildSalesReport(database, { from: date, to: date })).toMatchObject({
      salesUsd: 35.4,
      uncostedLineCount: 2,
    });
    expect(getOrder(database, '2').isCashHeld).toBe(false);
  },
);
