import type { Database } from '#database/database.js';
import { importWorkerFunction, type WorkerCall } from './worker-call.js';

/** Returns the call's result as JSON. Its queries see one snapshot, as they would on the request thread. */
export async function executeRead(database: Database, call: WorkerCall): Promise<Uint8Array> {
  const read = await importWorkerFunction(call);
  const result = database.runReadTransaction(() => read(database, call.input as never));
  return new TextEncoder().encode(JSON.stringify(result));
}
