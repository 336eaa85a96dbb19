import Sqlite from 'better-sqlite3';

export interface FileLock {
  releaseLock(): void;
}

/**
 * Returns undefined if the lock is still held elsewhere after timeoutMs.
 * Node has no flock(), so the lock is an open transaction on an empty SQLite file. The operating system
 * releases it when the process ends, even on SIGKILL.
 */
export function acquireFileLock(lockPath: string, timeoutMs: number): FileLock | undefined {
  const connection = new Sqlite(lockPath, { timeout: timeoutMs });
  try {
    // Without a journal file, the lock needs no free disk space.
    connection.pragma('journal_mode = MEMORY');
    connection.exec('BEGIN EXCLUSIVE');
    return { releaseLock: () => connection.close() };
  } catch (error) {
    connection.close();
    if (error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY') {
      return undefined;
    }
    throw error;
  }
}
