import { readFileSync } from 'node:fs';
import { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';

/** Returns a database of version 9 that holds the rows of version-9.sql. */
export async function createReleasedDatabase(databasePath = ':memory:') {
  const database = new Database(databasePath);
  await runMigrations(database, { targetVersion: '9' });
  database.runTransaction(() =>
    database.connection.exec(readFileSync(new URL('version-9.sql', import.meta.url), 'utf8')),
  );
  return database;
}
