import { Piscina } from 'piscina';
import { Database } from '#database/database.js';
import { executeWorkerTask, type WorkerReply, type WorkerTask } from './worker-task.js';

const { databasePath } = Piscina.workerData as { databasePath: string };
const database = new Database(databasePath, { readonly: true });
let lastReply: Promise<unknown> = Promise.resolve();

async function runTask(task: WorkerTask): Promise<WorkerReply> {
  try {
    return { result: await executeWorkerTask(database, task) };
  } catch (error) {
    const { message, stack, code } = error as NodeJS.ErrnoException;
    return { errorFields: { message, stack, code } };
  }
}

/** Runs tasks one at a time, in order. */
export default function queueTask(task: WorkerTask): Promise<WorkerReply> {
  const reply = lastReply.then(() => runTask(task));
  lastReply = reply;
  return reply;
}
