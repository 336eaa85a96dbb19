import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import recordedChecksums from './migration-checksums.json' with { type: 'json' };

const MIGRATIONS_URL = new URL('../../migrations/', import.meta.url);
const MIGRATION_FILE_NAMES = readdirSync(MIGRATIONS_URL);

async function createMigratedDatabase(targetVersion?: string) {
  const database = new Database(':memory:');
  await runMigrations(database, { targetVersion });
  return database;
}

function getVersion(database: Database) {
  return database.getRow<{ version: number }>('SELECT max(version) AS version FROM schema_versions').version;
}

it('migrates an empty database to the latest version', async () => {
  expect(getVersion(await createMigratedDatabase())).toBe(MIGRATION_FILE_NAMES.length);
});

it('refuses a database from a newer release', async () => {
  const database = await createMigratedDatabase();
  database.runStatement('INSERT INTO schema_versions (version) VALUES (999)');

  await expect(runMigrations(database)).rejects.toThrow('database version 999 is newer');
});

it('applies none of the pending migrations when one fails', async () => {
  const database = await createMigratedDatabase('1');
  database.runStatement('CREATE TABLE orders (id INTEGER)');

  await expect(runMigrations(database)).rejects.toThrow('table orders already exists');

  expect(getVersion(database)).toBe(1);
});

it('refuses a database that ran another text of a migration', async () => {
  const database = await createMigratedDatabase();
  database.runStatement(`UPDATE schema_versions SET md5 = 'other' WHERE version = 1`);

  await expect(runMigrations(database)).rejects.toThrow('checksum');
});

// Editing a released migration would stop every deployed server. Add a new file, and record its checksum.
it('keeps the recorded checksum of every migration file', () => {
  const checksums = MIGRATION_FILE_NAMES.map((fileName) => {
    const content = readFileSync(new URL(fileName, MIGRATIONS_URL));
    return [fileName, createHash('md5').update(content).digest('hex')];
  });

  expect(Object.fromEntries(checksums)).toEqual(recordedChecksums);
});
