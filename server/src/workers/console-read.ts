import type { Database } from '#database/database.js';
import { SerializedJson } from '#serialized-json.js';
import type * as consoleReadExports from './console-read.worker.js';
import type { WorkerPools } from './worker-pools.js';
import { defineWorkerTask, type WorkerModule } from './worker-task.js';

// Every open console polls the dashboard, so the thread stays.
const consoleReadWorker: WorkerModule<typeof consoleReadExports> = {
  url: new URL('./console-read.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const runReadTask = defineWorkerTask(consoleReadWorker, 'executeRead');

/**
 * Returns a function that runs read in the one thread that the console's lists share, and resolves to the response body.
 * The module at moduleUrl must export read under its own name.
 */
export function defineConsoleRead<Input, Result>(
  moduleUrl: URL,
  read: (database: Database, input: Input) => Result,
): (workerPools: WorkerPools, input: Input) => Promise<SerializedJson<Result>> {
  return async (workerPools, input) =>
    new SerializedJson(
      await runReadTask(workerPools, { moduleUrl: moduleUrl.href, functionName: read.name, input }),
    );
}
