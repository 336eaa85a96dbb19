import { setTimeout as sleep } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { SECOND_MS } from '#clock.js';
import { attachDerivedDatabase } from './derived-database.js';
import { appendMerges, type FullTextWrite } from './full-text-writes.js';
import { PreparedStatement } from './prepared-statement.js';
import { defineTextFunctions } from './text-functions.js';

// The operating system caches the file too, and each commit empties the cache of a read-only connection.
const PAGE_CACHE_KIB = { writable: 8192, readonly: 1024 };

const BUSY_TIMEOUT_MS = 5 * SECOND_MS;
const LOCK_POLL_INTERVAL_MS = 2;
// Below the app's request timeout, so that the app receives the 503.
const LOCK_WAIT_TIMEOUT_MS = 15 * SECOND_MS;

/** A SQLite connection that prepares each SQL string once. Parameters are named: `@userId`. */
export class Database {
  readonly connection: Sqlite.Database;
  private readonly statements = new Map<string, PreparedStatement>();
  private readonly transaction: Sqlite.Transaction<(operation: () => unknown) => unknown>;
  /** undefined outside runTransaction. */
  private deferredWrites: FullTextWrite[] | undefined;
  private lockRelease: Promise<void> | undefined;
  private isWritingPaused = false;

  constructor(databasePath: string, options?: Sqlite.Options) {
    this.connection = new Sqlite(databasePath, { timeout: BUSY_TIMEOUT_MS, ...options });
    this.connection.pragma('journal_mode = WAL');
    // In WAL mode better-sqlite3 defaults to NORMAL, which can lose a committed order on power failure.
    this.connection.pragma('synchronous = FULL');
    this.connection.pragma('foreign_keys = ON');
    // Overwrites deleted content, so erased personal data does not stay in free pages.
    this.connection.pragma('secure_delete = ON');
    this.connection.pragma(`cache_size = -${PAGE_CACHE_KIB[options?.readonly ? 'readonly' : 'writable']}`);
    // The journal of a statement that updates many indexes would otherwise spill to a file.
    this.connection.pragma(`temp_store = ${options?.readonly ? 'FILE' : 'MEMORY'}`);
    defineTextFunctions(this.connection);
    attachDerivedDatabase(this.connection);
    this.transaction = this.connection.transaction((operation) => operation());
  }

  findRow<Row>(sql: string, parameters: object = {}): Row | undefined {
    return this.prepareStatement(sql).findRow(parameters) as Row | undefined;
  }

  /** For SQL that always returns a row, such as an aggregate or INSERT … RETURNING. */
  getRow<Row>(sql: string, parameters: object = {}): Row {
    const row = this.findRow<Row>(sql, parameters);
    if (row === undefined) {
      throw new Error(`expected one row, received none, from: ${sql}`);
    }
    return row;
  }

  listRows<Row>(sql: string, parameters: object = {}): Row[] {
    return this.prepareStatement(sql).listRows(parameters) as Row[];
  }

  /** For SQL that selects `count(*) AS rowCount`. */
  countRows(sql: string, parameters: object = {}): number {
    return this.getRow<{ rowCount: number }>(sql, parameters).rowCount;
  }

  /** Returns the new row's id. */
  insertRow(sql: string, parameters: object = {}): string {
    return String(this.prepareStatement(sql).runStatement(parameters).lastInsertRowid);
  }

  /** Returns the number of rows changed. */
  runStatement(sql: string, parameters: object = {}): number {
    return this.prepareStatement(sql).runStatement(parameters).changes;
  }

  /** BEGIN IMMEDIATE acquires the write lock before operation reads. A nested call is a savepoint. */
  runTransaction<Result>(operation: () => Result): Result {
    const outerWrites = this.deferredWrites;
    const writes: FullTextWrite[] = [];
    this.deferredWrites = writes;
    try {
      return this.transaction.immediate(() => {
        const result = operation();
        // A savepoint passes its writes to the enclosing transaction, and the outermost one runs them.
        if (outerWrites === undefined) {
          appendMerges(writes).forEach(({ sql, parameters }) => this.runStatement(sql, parameters));
        } else {
          writes.forEach((write) => outerWrites.push(write));
        }
        return result;
      }) as Result;
    } finally {
      this.deferredWrites = outerWrites;
    }
  }

  /**
   * Commits without waiting for the disk, for a write that a power failure may undo. The next ordinary commit makes it
   * durable. Inside another transaction it is a savepoint, and that one's commit waits.
   */
  runUnsyncedTransaction(operation: () => void): void {
    if (this.connection.inTransaction) {
      this.runTransaction(operation);
      return;
    }
    this.connection.exec('PRAGMA synchronous = NORMAL');
    try {
      this.runTransaction(operation);
    } finally {
      this.connection.exec('PRAGMA synchronous = FULL');
    }
  }

  /** The reads of operation see one snapshot, and lock the file once instead of once each. */
  runReadTransaction<Result>(operation: () => Result): Result {
    return this.transaction.deferred(operation) as Result;
  }

  /**
   * Runs write last in the transaction. FTS5 writes a new index segment whenever another statement follows
   * one of its own, so a batch of its writes is much faster when they are consecutive.
   */
  deferFullTextWrite(write: FullTextWrite): void {
    if (this.deferredWrites === undefined) {
      throw new Error(`expected a write to ${write.tableName} inside runTransaction`);
    }
    this.deferredWrites.push(write);
  }

  /** Returns at once whether a write could start without waiting for another connection. */
  isWritable(): boolean {
    if (this.connection.inTransaction) {
      return true;
    }
    if (this.isWritingPaused) {
      return false;
    }
    try {
      this.connection.exec('PRAGMA busy_timeout = 0; BEGIN IMMEDIATE; ROLLBACK');
      return true;
    } catch (error) {
      // Any other error is left for the write to report.
      return !(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'));
    } finally {
      this.connection.exec(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    }
  }

  /** Await it right before a write. SQLite's own wait for the write lock would block the thread, and with it every read. */
  async waitUntilWritable(): Promise<void> {
    if (this.lockRelease === undefined && !this.isWritable()) {
      this.lockRelease = this.pollWriteLock().finally(() => (this.lockRelease = undefined));
    }
    await this.lockRelease;
  }

  /** waitUntilWritable waits until operation ends, as it would for another connection's write lock. */
  async pauseWrites(operation: () => Promise<void>): Promise<void> {
    this.isWritingPaused = true;
    try {
      await operation();
    } finally {
      this.isWritingPaused = false;
    }
  }

  /** For a function whose writes are consistent only together with its caller's. */
  assertInTransaction(): void {
    if (!this.connection.inTransaction) {
      throw new Error('expected an open transaction; call this function inside runTransaction');
    }
  }

  private async pollWriteLock(): Promise<void> {
    const deadlineMs = performance.now() + LOCK_WAIT_TIMEOUT_MS;
    do {
      if (performance.now() > deadlineMs) {
        throw new Sqlite.SqliteError(
          `another connection held the write lock for ${LOCK_WAIT_TIMEOUT_MS} ms`,
          'SQLITE_BUSY',
        );
      }
      await sleep(LOCK_POLL_INTERVAL_MS);
    } while (!this.isWritable());
  }

  private prepareStatement(sql: string): PreparedStatement {
    let statement = this.statements.get(sql);
    if (statement === undefined) {
      statement = new PreparedStatement(this.connection.prepare(sql));
      this.statements.set(sql, statement);
    }
    return statement;
  }
}
