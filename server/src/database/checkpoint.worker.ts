import { Database } from './database.js';

/** Copies each write-ahead log into its database file. PASSIVE neither waits for a writer nor blocks one. */
export function checkpointWriteAheadLog({ connection }: Database): void {
  // A worker's own connection is read-only.
  const writer = new Database(connection.name).connection;
  try {
    writer.pragma('wal_checkpoint(PASSIVE)');
  } finally {
    writer.close();
  }
}
