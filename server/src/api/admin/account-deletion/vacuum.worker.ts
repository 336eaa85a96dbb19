import { existsSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { SECOND_MS } from '#clock.js';
import type { Database } from '#database/database.js';

/** A worker's own connection is read-only. In WAL mode, other connections keep reading while this one writes. */
function runWithWriter({ connection }: Database, operation: (writer: Sqlite.Database) => void): void {
  const writer = new Sqlite(connection.name, { timeout: SECOND_MS });
  try {
    writer.pragma('synchronous = FULL');
    operation(writer);
  } finally {
    writer.close();
  }
}

/** Rewrites every page. secure_delete misses the copy that moving a row between pages leaves in unused space. */
export function vacuumDatabase(database: Database): void {
  runWithWriter(database, (writer) => writer.exec('VACUUM'));
}

/** Litestream never ends its read, so deploy/wislet-replication.service truncates the log when it restarts, daily. */
function isReplicated({ connection }: Database): boolean {
  const { dir, base } = path.parse(connection.name);
  return existsSync(path.join(dir, `.${base}-litestream`));
}

/** Empties the write-ahead log, which holds earlier versions of erased rows. Throws while a reader still needs it. */
export function truncateWriteAheadLog(database: Database): void {
  runWithWriter(database, (writer) => {
    // PASSIVE copies most pages without taking the write lock.
    writer.pragma('wal_checkpoint(PASSIVE)');
    if (writer.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0 && !isReplicated(database)) {
      throw new Error('another connection is using the write-ahead log');
    }
  });
}
