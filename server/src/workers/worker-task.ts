import type { WorkerFunction } from './worker-call.js';
import type { PoolOptions, WorkerPools } from './worker-pools.js';

/** Names a `*.worker.ts` module. Take Exports from `import type * as`, so that it loads only in its thread. */
export interface WorkerModule<Exports> extends PoolOptions {
  url: URL;
  /** Never set: it carries the module's type to defineWorkerTask. */
  exports?: Exports;
}

type WorkerTask<TaskFunction extends WorkerFunction> = (
  workerPools: WorkerPools,
  input: Parameters<TaskFunction>[1],
) => Promise<Awaited<ReturnType<TaskFunction>>>;

/** Returns a function that runs the module's export functionName in the module's thread. */
export function defineWorkerTask<
  Exports extends Record<Name, WorkerFunction>,
  Name extends keyof Exports & string,
>({ url, ...options }: WorkerModule<Exports>, functionName: Name): WorkerTask<Exports[Name]> {
  return (workerPools, input) =>
    workerPools.runCall({ moduleUrl: url.href, functionName, input }, options) as Promise<
      Awaited<ReturnType<Exports[Name]>>
    >;
}
