import { getBeirutDate } from '#clock.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type { Dashboard } from './dashboard.schema.js';
import type * as dashboardExports from './dashboard.worker.js';

// Every open console polls the dashboard, so its thread stays.
const dashboardWorker: WorkerModule<typeof dashboardExports> = {
  url: new URL('./dashboard.worker.js', import.meta.url),
  threadLifetime: 'permanent',
};
const buildDashboard = defineWorkerTask(dashboardWorker, 'buildDashboard');

export function getDashboard({ workerPools, clock }: StorageContext): Promise<Dashboard> {
  return buildDashboard(workerPools, getBeirutDate(clock));
}
