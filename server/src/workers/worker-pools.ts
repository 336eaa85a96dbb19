import path from 'node:path';
import { Piscina } from 'piscina';
import { SECOND_MS } from '#clock.js';
import type { Database } from '#database/database.js';
import { executeWorkerTask, type WorkerFunction, type WorkerReply, type WorkerTask } from './worker-task.js';

// The extension is .ts in the source tree and .js in the build.
const WORKER_ENTRY_URL = new URL(`./worker-entry${path.extname(import.meta.url)}`, import.meta.url);

const POOL_OPTIONS_BY_LIFETIME = {
  // V8 lets less garbage accumulate under a lower heap limit.
  permanent: { minThreads: 1, resourceLimits: { maxYoungGenerationSizeMb: 4, maxOldGenerationSizeMb: 512 } },
  // The thread has Node's default heap limit, and returns its memory by exiting.
  temporary: { minThreads: 0, idleTimeout: 2 * SECOND_MS },
};

type ThreadLifetime = keyof typeof POOL_OPTIONS_BY_LIFETIME;

/** Runs CPU-heavy functions off the request thread. Each module gets one thread, started on first use. */
export class WorkerPools {
  private readonly poolsByModuleUrl = new Map<string, Piscina<WorkerTask, WorkerReply>>();

  constructor(private readonly database: Database) {}

  /** Import the function with `import type`, so that its module loads only in the worker thread. */
  runTask<TaskFunction extends WorkerFunction>(
    moduleUrl: URL,
    functionName: string,
    input: Parameters<TaskFunction>[1],
    threadLifetime: ThreadLifetime = 'permanent',
  ): Promise<Awaited<ReturnType<TaskFunction>>> {
    const task = { moduleUrl: moduleUrl.href, functionName, input };
    // No second connection can open an in-memory database.
    const result = this.database.connection.memory
      ? executeWorkerTask(this.database, task)
      : this.runTaskInThread(task, threadLifetime);
    return result as Promise<Awaited<ReturnType<TaskFunction>>>;
  }

  async destroyPools(): Promise<void> {
    await Promise.all([...this.poolsByModuleUrl.values()].map((pool) => pool.close()));
  }

  private async runTaskInThread(task: WorkerTask, threadLifetime: ThreadLifetime): Promise<unknown> {
    const reply = await this.getPool(task.moduleUrl, threadLifetime).run(task);
    if ('errorFields' in reply) {
      throw Object.assign(new Error(), reply.errorFields);
    }
    return reply.result;
  }

  private getPool(moduleUrl: string, threadLifetime: ThreadLifetime): Piscina<WorkerTask, WorkerReply> {
    let pool = this.poolsByModuleUrl.get(moduleUrl);
    if (pool === undefined) {
      pool = new Piscina({
        ...POOL_OPTIONS_BY_LIFETIME[threadLifetime],
        filename: WORKER_ENTRY_URL.href,
        workerData: { databasePath: this.database.connection.name },
        maxThreads: 1,
        // Tasks queue in the worker thread, so it does not sit idle while the request thread is busy.
        concurrentTasksPerWorker: Infinity,
      });
      this.poolsByModuleUrl.set(moduleUrl, pool);
    }
    return pool;
  }
}
