import Sqlite from 'better-sqlite3';
import type { Database } from './database.js';

/** Copies the write-ahead log into the database file. PASSIVE neither waits for a writer nor blocks one. */
export function checkpointWriteAheadLog({ connection }: Database): void {
  // A worker's own connection is read-only.
  const writer = new Sqlite(connection.name);
  try {
    writer.pragma('synchronous = FULL');
    writer.pragma('wal_checkpoint(PASSIVE)');
  } finally {
    writer.close();
  }
}
