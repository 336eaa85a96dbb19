import { Piscina } from 'piscina';
import { Database } from '../database/database.js';
import { executeWorkerTask, type WorkerReply, type WorkerTask } from './worker-task.js';

const { databasePath } = Piscina.workerData as { databasePath: string };
const database = new Database(databasePath, { readonly: true });

export default async function handleTask(task: WorkerTask): Promise<WorkerReply> {
  try {
    return { result: await executeWorkerTask(database, task) };
  } catch (error) {
    const { message, stack, code } = error as NodeJS.ErrnoException;
    return { errorFields: { message, stack, code } };
  }
}
