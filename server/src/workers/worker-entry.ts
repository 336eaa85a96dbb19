import { Piscina } from 'piscina';
import { Database } from '#database/database.js';
import { executeWorkerCall, type WorkerReply, type WorkerCall } from './worker-call.js';

const { databasePath } = Piscina.workerData as { databasePath: string };
const database = new Database(databasePath, { readonly: true });
let lastReply: Promise<unknown> = Promise.resolve();

async function runCall(call: WorkerCall): Promise<WorkerReply> {
  try {
    return { result: await executeWorkerCall(database, call) };
  } catch (error) {
    const { message, stack, code, extensions } = error as NodeJS.ErrnoException & { extensions?: object };
    return { errorFields: { message, stack, code, extensions } };
  }
}

/** Runs calls one at a time, in order. */
export default function queueCall(call: WorkerCall): Promise<WorkerReply> {
  const reply = lastReply.then(() => runCall(call));
  lastReply = reply;
  return reply;
}
