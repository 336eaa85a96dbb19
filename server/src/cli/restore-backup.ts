import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { Database } from '#database/database.js';
import { runMigrations } from '#database/migrations.js';
import { DATABASE_FILE_NAME, MEDIA_DIRECTORY_NAME } from '#storage.js';
import { createDirectoryAtomically } from './atomic-directory.js';

const BACKUP_ENTRY_NAMES = [DATABASE_FILE_NAME, MEDIA_DIRECTORY_NAME];

/** Throws if the database is corrupt, or comes from a newer release. */
async function verifyAndMigrateDatabase(databasePath: string): Promise<void> {
  const database = new Database(databasePath);
  try {
    // SQLite accepts an empty file as a valid database.
    if (database.findRow(`SELECT 1 FROM sqlite_schema WHERE name = 'schema_versions'`) === undefined) {
      throw new Error(`the backup's ${DATABASE_FILE_NAME} has no schema_versions table`);
    }
    const result = database.connection.pragma('integrity_check', { simple: true });
    if (result !== 'ok') {
      throw new Error(`the backup's ${DATABASE_FILE_NAME} is corrupt: ${String(result)}`);
    }
    await runMigrations(database);
  } finally {
    database.connection.close();
  }
}

export async function restoreBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  const missingName = BACKUP_ENTRY_NAMES.find((name) => !existsSync(path.join(backupDirectory, name)));
  if (missingName !== undefined) {
    throw new Error(`directory ${backupDirectory} is not a backup: it has no ${missingName}`);
  }
  await createDirectoryAtomically(dataDirectory, async (stagingDirectory) => {
    for (const name of BACKUP_ENTRY_NAMES) {
      await cp(path.join(backupDirectory, name), path.join(stagingDirectory, name), { recursive: true });
    }
    await verifyAndMigrateDatabase(path.join(stagingDirectory, DATABASE_FILE_NAME));
  });
  console.log(`Restored ${backupDirectory} into ${dataDirectory}.`);
}
