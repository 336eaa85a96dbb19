import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import type { Database } from './database.js';

// A glob pattern takes forward slashes on every platform.
const MIGRATION_PATTERN = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url)).replaceAll(
  '\\',
  '/',
);

/** Applies the pending migrations up to targetVersion in one transaction: all of them, or none. */
export async function runMigrations({ connection }: Database, targetVersion = 'max'): Promise<void> {
  const postgrator = new Postgrator({
    driver: 'sqlite3',
    migrationPattern: MIGRATION_PATTERN,
    schemaTable: 'schema_versions',
    execQuery: (sql) => {
      const statement = connection.prepare(sql);
      if (statement.reader) {
        return Promise.resolve({ rows: statement.all() });
      }
      statement.run();
      return Promise.resolve({ rows: [] });
    },
    execSqlScript: (sql) => {
      connection.exec(sql);
      return Promise.resolve();
    },
  });

  connection.exec('BEGIN IMMEDIATE');
  try {
    const databaseVersion = await postgrator.getDatabaseVersion();
    const latestVersion = await postgrator.getMaxVersion();
    if (databaseVersion > latestVersion) {
      throw new Error(`database version ${databaseVersion} is newer than this release's ${latestVersion}`);
    }
    await postgrator.migrate(targetVersion);
    connection.exec('COMMIT');
  } finally {
    if (connection.inTransaction) {
      connection.exec('ROLLBACK');
    }
  }
}
