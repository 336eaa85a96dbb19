import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import type { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import { createReleasedDatabase } from './released-database.js';

/** Runs the real migrations, and then sql as one more. */
function runExtraMigration(database: Database, sql: string) {
  const migrationsDirectory = mkdtempSync(path.join(tmpdir(), 'wislet-migrations-'));
  onTestFinished(() => rmSync(migrationsDirectory, { recursive: true }));
  cpSync(new URL('../../migrations', import.meta.url), migrationsDirectory, { recursive: true });
  writeFileSync(path.join(migrationsDirectory, '999.do.test.sql'), sql);
  return runMigrations(database, { migrationsDirectory });
}

async function rebuildTable(database: Database, name: string) {
  await runMigrations(database);
  const { sql } = database.getRow<{ sql: string }>('SELECT sql FROM sqlite_schema WHERE name = @name', {
    name,
  });
  await runExtraMigration(
    database,
    `${sql.replace(name, 'rebuilt')};
     INSERT INTO rebuilt SELECT * FROM ${name};
     DROP TABLE ${name};
     ALTER TABLE rebuilt RENAME TO ${name};`,
  );
}

it.each([
  ['orders', 'order_lines', 3],
  ['support_tickets', 'ticket_replies', 1],
])('rebuilds a populated %s and keeps its %s', async (parentTable, childTable, expectedRowCount) => {
  const database = await createReleasedDatabase();

  await rebuildTable(database, parentTable);

  expect(database.countRows(`SELECT count(*) AS rowCount FROM ${childTable}`)).toBe(expectedRowCount);
});

it('rolls back a migration that breaks a foreign key', async () => {
  const database = await createReleasedDatabase();

  await expect(runExtraMigration(database, 'DELETE FROM wishlist_collections')).rejects.toThrow(
    'a row of wishlist_items references a missing row of wishlist_collections',
  );

  expect(database.countRows('SELECT count(*) AS rowCount FROM wishlist_collections')).toBe(1);
});

it.each([
  ['succeeds', 'SELECT 1'],
  ['fails', 'SELECT * FROM missing_table'],
])('enforces foreign keys again after a migration that %s', async (_outcome, sql) => {
  const database = await createReleasedDatabase();

  await Promise.allSettled([runExtraMigration(database, sql)]);

  expect(() => database.runStatement('DELETE FROM orders')).toThrow('FOREIGN KEY constraint failed');
});
