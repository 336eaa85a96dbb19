import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import type { Database } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

interface MigrationOptions {
  targetVersion?: string;
  migrationsDirectory?: string;
}

function createPostgrator({ connection }: Database, migrationsDirectory: string): Postgrator {
  return new Postgrator({
    driver: 'sqlite3',
    // A glob pattern takes forward slashes on every platform.
    migrationPattern: `${migrationsDirectory.replaceAll('\\', '/')}/*.sql`,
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
}

function assertForeignKeysAreValid(database: Database): void {
  const violation = database.findRow<{ table: string; parent: string }>(
    'SELECT * FROM pragma_foreign_key_check',
  );
  if (violation !== undefined) {
    throw new Error(
      `a row of ${violation.table} references a missing row of ${violation.parent}; the migrations were rolled back`,
    );
  }
}

/**
 * Applies the pending migrations in one transaction: all of them, or none. It follows
 * https://sqlite.org/lang_altertable.html#otheralter, so a migration can rebuild a referenced table.
 */
export async function runMigrations(
  database: Database,
  { targetVersion = 'max', migrationsDirectory = MIGRATIONS_DIRECTORY }: MigrationOptions = {},
): Promise<void> {
  const { connection } = database;
  const postgrator = createPostgrator(database, migrationsDirectory);

  // With enforcement on, DROP TABLE runs the ON DELETE actions. The pragma is ignored inside a transaction.
  connection.pragma('foreign_keys = OFF');
  try {
    connection.exec('BEGIN IMMEDIATE');
    const databaseVersion = await postgrator.getDatabaseVersion();
    const latestVersion = await postgrator.getMaxVersion();
    if (databaseVersion > latestVersion) {
      throw new Error(`database version ${databaseVersion} is newer than this release's ${latestVersion}`);
    }
    const appliedMigrations = await postgrator.migrate(targetVersion);
    // The check reads every table, so a start with no pending migration skips it.
    if (appliedMigrations.length > 0) {
      assertForeignKeysAreValid(database);
    }
    connection.exec('COMMIT');
  } finally {
    if (connection.inTransaction) {
      connection.exec('ROLLBACK');
    }
    connection.pragma('foreign_keys = ON');
  }
}
