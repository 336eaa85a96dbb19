import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { buildSalesReport } from '#api/finance/sales-reports/sales-report.worker.js';
import { cancelExpiredOrdersJob } from '#api/sales/order-limits/order-expiry.jobs.js';
import { getOrder } from '#api/sales/orders/orders.service.js';
import { DAY_MS, formatBeirutDate } from '#clock.js';
import type { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import { DATABASE_FILE_NAME } from '#storage.js';
import { getVariantStock } from '../support/catalog.js';
import { readInvoiceText } from '../support/invoices.js';
import { createTestServer } from '../support/test-server.js';
import { createOperator, signInAs } from '../support/users.js';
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

describe('a server that starts on a version 9 database', () => {
  async function startUpgradedServer(setupSql = '') {
    const dataDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-test-'));
    (await createReleasedDatabase(path.join(dataDirectory, DATABASE_FILE_NAME))).connection
      .exec(setupSql)
      .close();
    const server = await createTestServer({ dataDirectory });
    server.runWorkerTasksInline();
    return { server, shopper: signInAs(server, '1') };
  }

  it('returns a stored order with its lines in order', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper.get('/orders/2').expect(200);

    expect(body).toMatchObject({
      lines: [
        { sku: 'SHIRT-L', qty: 1, unitPriceUsd: 12 },
        { sku: 'SHIRT-M', qty: 2, unitPriceUsd: 10.2 },
      ],
      totalUsd: 35.4,
      cashDue: { usd: 35, lbp: 35_000 },
    });
  });

  it('renders a stored invoice', async () => {
    const { shopper } = await startUpgradedServer();

    const text = await readInvoiceText(shopper, '2');

    expect(text).toMatch(
      /Wislet SAL.*L · SHIRT-L.*\$12\.00.*M · SHIRT-M.*\$20\.40.*\$35\.40.*\$35 \+ 35,000 LBP/s,
    );
  });

  it('restocks a stored order that is cancelled', async () => {
    const { server, shopper } = await startUpgradedServer();

    await shopper.post('/orders/2/cancel').expect(200);

    expect(getVariantStock(server, '1')).toBe(10);
  });

  it("keeps a stored order's delivery charge when a unit is cancelled", async () => {
    const { server, shopper } = await startUpgradedServer();
    const { lines } = (await shopper.get('/orders/2')).body;

    const { body } = await createOperator(server)
      .post('/operator/orders/2/line-cancellations')
      .send({ lines: [{ lineId: lines[0].id, quantity: 1 }], reason: 'shopper_request' });

    expect(body).toMatchObject({ deliveryUsd: 3, totalUsd: 23.4, creditNotes: [{ amountUsd: 12 }] });
  });

  it('never expires a stored order of an unverified account', async () => {
    const { server } = await startUpgradedServer();
    server.context.database.runStatement('UPDATE users SET phone = NULL');

    server.clock.advanceTime(30 * DAY_MS);
    await cancelExpiredOrdersJob.runJob(server.context, null);

    expect((await signInAs(server, '1').get('/orders/2')).body.status).toBe('placed');
  });

  it('returns a stored order for its Idempotency-Key', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper
      .post('/orders')
      .set('Idempotency-Key', 'order-key')
      .send({ addressId: '1', expectedTotalUsd: 35.4 });

    expect(body.id).toBe('2');
  });

  it('orders a stored cart under the next invoice number', async () => {
    const { shopper } = await startUpgradedServer();

    const { body } = await shopper
      .post('/orders')
      .set('Idempotency-Key', 'new-key')
      .send({ addressId: '1', expectedTotalUsd: 15 });

    expect(body.invoice.number).toBe('INV-000003');
  });

  it('finds a stored product in the console by a variant spelling', async () => {
    const { server } = await startUpgradedServer("UPDATE products SET title_ar = 'أحذية'");
    const operator = createOperator(server);

    const { body } = await operator.get('/operator/products').query({ q: 'احذيه' });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });

  it.each([
    ['kirmizi', 'Kırmızı'],
    ['1.5l', 'Jug 1,5 L'],
  ])('finds by %s the stored title %s', async (q, title) => {
    const { server } = await startUpgradedServer(`UPDATE products SET title_en = '${title}'`);
    await server.runDueJobs();

    const { body } = await server.guest.get('/products').query({ q });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });

  it('finds a stored product by text', async () => {
    const { server } = await startUpgradedServer();

    const { body } = await server.guest.get('/products').query({ q: 'linen' });

    expect(body.items).toMatchObject([{ id: '1' }]);
  });
});
