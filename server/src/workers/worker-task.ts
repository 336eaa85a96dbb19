import type { Database } from '#database/database.js';

/** A function that a `*.worker.ts` module exports. Its database connection is read-only. */
export type WorkerFunction = (database: Database, input: never) => unknown;

export interface WorkerTask {
  moduleUrl: string;
  functionName: string;
  input: unknown;
}

/** An error loses its `code`, such as ENOSPC, when it is copied between threads, so its fields are sent instead. */
export type WorkerReply =
  { result: unknown } | { errorFields: Pick<NodeJS.ErrnoException, 'message' | 'stack' | 'code'> };

export async function executeWorkerTask(database: Database, task: WorkerTask): Promise<unknown> {
  const workerModule = (await import(task.moduleUrl)) as Record<string, WorkerFunction>;
  const workerFunction = workerModule[task.functionName];
  if (workerFunction === undefined) {
    throw new Error(`${task.moduleUrl} does not export ${task.functionName}`);
  }
  return workerFunction(database, task.input as never);
}
