import type { Database } from '#database/database.js';

/** A function that a `*.worker.ts` module exports. Its database connection is read-only. */
export type WorkerFunction = (database: Database, input: never) => unknown;

export interface WorkerCall {
  moduleUrl: string;
  functionName: string;
  input: unknown;
}

/** An error loses its `code`, such as ENOSPC, when it is copied between threads, so its fields are sent instead. */
export type WorkerReply =
  | { result: unknown }
  | { errorFields: Pick<NodeJS.ErrnoException, 'message' | 'stack' | 'code'> & { extensions?: object } };

export async function importWorkerFunction({ moduleUrl, functionName }: WorkerCall): Promise<WorkerFunction> {
  const workerModule = (await import(moduleUrl)) as Record<string, WorkerFunction>;
  const workerFunction = workerModule[functionName];
  if (workerFunction === undefined) {
    throw new Error(`${moduleUrl} does not export ${functionName}`);
  }
  return workerFunction;
}

export async function executeWorkerCall(database: Database, call: WorkerCall): Promise<unknown> {
  const workerFunction = await importWorkerFunction(call);
  return workerFunction(database, call.input as never);
}
