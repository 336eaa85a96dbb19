import path from 'node:path';
import type Sqlite from 'better-sqlite3';

const FILE_NAME = 'image-features.sqlite';

// The data is rebuilt from the media files, so a new schema needs only new table names, not a migration.
const SCHEMA_SQL = `
  -- patches comes last, so reading a descriptor stops before most of the row's overflow pages.
  CREATE TABLE IF NOT EXISTS derived.image_features (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    media_url TEXT NOT NULL UNIQUE,
    descriptor BLOB NOT NULL,
    patches BLOB NOT NULL
  ) STRICT;

  -- ImageIndex reads all the hashes, so they have a narrow table of their own. It relies on ids never being reused.
  CREATE TABLE IF NOT EXISTS derived.image_hashes (
    image_id INTEGER PRIMARY KEY REFERENCES image_features ON DELETE CASCADE,
    hash BLOB NOT NULL
  ) STRICT`;

/** Image features take up to 13 KB an image. In a file of their own, they stay out of VACUUM, backups and replication. */
export function attachDerivedDatabase(connection: Sqlite.Database): void {
  const filePath = connection.memory ? ':memory:' : path.join(path.dirname(connection.name), FILE_NAME);
  connection.prepare('ATTACH ? AS derived').run(filePath);
  if (!connection.readonly) {
    connection.pragma('derived.journal_mode = WAL');
    connection.exec(SCHEMA_SQL);
  }
}
