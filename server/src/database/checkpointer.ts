import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { SECOND_MS } from '#clock.js';
import type { WorkerPools } from '#workers/worker-pools.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as checkpointExports from './checkpoint.worker.js';
import type { Database } from './database.js';

const POLL_INTERVAL_MS = 50;
const RETRY_DELAY_MS = SECOND_MS;
// SQLite's default for automatic checkpoints.
const CHECKPOINT_PAGE_COUNT = 1000;
const SCHEMA_NAMES = ['main', 'derived'];

const checkpointWorker: WorkerModule<typeof checkpointExports> = {
  url: new URL('./checkpoint.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runCheckpointTask = defineWorkerTask(checkpointWorker, 'checkpointWriteAheadLog');

/** Copies each write-ahead log to its database file in a worker thread. SQLite would do it in a commit, for tens of milliseconds. */
export class Checkpointer {
  private isStopped = false;
  private polling: Promise<void> | undefined;

  constructor(private readonly context: { database: Database; workerPools: WorkerPools; logger: Logger }) {}

  startPolling(): void {
    this.context.database.connection.pragma('wal_autocheckpoint = 0');
    this.polling = this.pollLog();
  }

  async stopPolling(): Promise<void> {
    this.isStopped = true;
    await this.polling;
  }

  /** Resolves to false if a reader, such as Litestream, still needs the pages that the log replaces. */
  async checkpointIfDue(): Promise<boolean> {
    if (!this.isDue()) {
      return true;
    }
    await this.copyLogs();
    // The log restarts only when a write finds all of it copied, so writes wait while the newest pages are.
    await this.context.database.pauseWrites(() => this.copyLogs());
    return !this.isDue();
  }

  private async copyLogs(): Promise<void> {
    const { database, workerPools, logger } = this.context;
    try {
      await runCheckpointTask(workerPools, undefined);
    } catch (error) {
      // Nothing else would keep the logs from filling the disk.
      logger.warn({ error }, 'checkpoint worker failed; checkpointing on the request thread');
      database.connection.pragma('wal_checkpoint(PASSIVE)');
    }
  }

  private isDue(): boolean {
    return SCHEMA_NAMES.some((schemaName) => {
      const { log, checkpointed } = this.context.database.getRow<{ log: number; checkpointed: number }>(
        `PRAGMA ${schemaName}.wal_checkpoint(NOOP)`,
      );
      return log - checkpointed >= CHECKPOINT_PAGE_COUNT;
    });
  }

  private async pollLog(): Promise<void> {
    while (!this.isStopped) {
      const isCopied = await this.checkpointIfDue().catch((error: unknown) => {
        this.context.logger.warn({ error }, 'checkpoint failed');
        return false;
      });
      await sleep(isCopied ? POLL_INTERVAL_MS : RETRY_DELAY_MS);
    }
  }
}
