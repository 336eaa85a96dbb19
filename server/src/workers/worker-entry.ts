import { Piscina } from 'piscina';
import { Database } from '../database/database.js';
import { executeWorkerTask, type WorkerTask } from './worker-task.js';

const { databasePath } = Piscina.workerData as { databasePath: string };
const database = new Database(databasePath, { readonly: true });

export default function handleTask(task: WorkerTask): Promise<unknown> {
  return executeWorkerTask(database, task);
}
