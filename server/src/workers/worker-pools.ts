import path from 'node:path';
import { Piscina } from 'piscina';
import { SECOND_MS } from '#clock.js';
import type { Database } from '#database/database.js';
import { executeWorkerCall, type WorkerCall, type WorkerReply } from './worker-call.js';

// The extension is .ts in the source tree and .js in the build.
const WORKER_ENTRY_URL = new URL(`./worker-entry${path.extname(import.meta.url)}`, import.meta.url);

const POOL_OPTIONS_BY_LIFETIME = {
  // V8 lets less garbage accumulate under a lower heap limit.
  permanent: { minThreads: 1, resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 } },
  // The thread returns its memory by exiting.
  temporary: {
    minThreads: 0,
    idleTimeout: 2 * SECOND_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 48, maxOldGenerationSizeMb: 192 },
  },
};

export interface PoolOptions {
  threadLifetime: keyof typeof POOL_OPTIONS_BY_LIFETIME;
  /** Defaults to 1. With more, a module's calls may finish out of order. */
  maxThreadCount?: number;
}

/** Runs CPU-heavy functions off the request thread. Each module gets its own threads, started on first use. */
export class WorkerPools {
  isDestroyed = false;
  private readonly poolsByModuleUrl = new Map<string, Piscina<WorkerCall, WorkerReply>>();

  constructor(private readonly database: Database) {}

  runCall(call: WorkerCall, options: PoolOptions): Promise<unknown> {
    // No second connection can open an in-memory database.
    return this.database.connection.memory
      ? executeWorkerCall(this.database, call)
      : this.runCallInThread(call, options);
  }

  async destroyPools(): Promise<void> {
    this.isDestroyed = true;
    await Promise.all([...this.poolsByModuleUrl.values()].map((pool) => pool.close()));
  }

  private async runCallInThread(call: WorkerCall, options: PoolOptions): Promise<unknown> {
    const reply = await this.getPool(call.moduleUrl, options).run(call);
    if ('errorFields' in reply) {
      throw Object.assign(new Error(), reply.errorFields);
    }
    return reply.result;
  }

  private getPool(
    moduleUrl: string,
    { threadLifetime, maxThreadCount = 1 }: PoolOptions,
  ): Piscina<WorkerCall, WorkerReply> {
    let pool = this.poolsByModuleUrl.get(moduleUrl);
    if (pool === undefined) {
      pool = new Piscina({
        ...POOL_OPTIONS_BY_LIFETIME[threadLifetime],
        filename: WORKER_ENTRY_URL.href,
        workerData: { databasePath: this.database.connection.name },
        maxThreads: maxThreadCount,
        // A thread that waits in Atomics never runs native finalisers, so each PDF's memory would leak.
        atomics: 'disabled',
        // Tasks queue in a sole thread, so it does not sit idle while the request thread is busy. Piscina starts
        // a further thread only for a task that no thread accepts.
        concurrentTasksPerWorker: maxThreadCount === 1 ? Infinity : 1,
      });
      // Piscina replaces a thread that has died. Without a listener, its error would end the process.
      pool.on('error', () => undefined);
      this.poolsByModuleUrl.set(moduleUrl, pool);
    }
    return pool;
  }
}
