import { createValidationError } from '#http/api-error.js';
import type { FileResponse } from '#http/route.js';
import type { StorageContext } from '#storage.js';
import { defineWorkerTask, type WorkerModule } from '#workers/worker-task.js';
import type * as reportExports from './sales-report.worker.js';
import type { Period, SalesReport } from './sales-reports.schema.js';
import type * as workbookExports from './sales-workbook.worker.js';

const reportWorker: WorkerModule<typeof reportExports> = {
  url: new URL('./sales-report.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const workbookWorker: WorkerModule<typeof workbookExports> = {
  url: new URL('./sales-workbook.worker.js', import.meta.url),
  threadLifetime: 'temporary',
};
const runReportTask = defineWorkerTask(reportWorker, 'buildSalesReport');
const runWorkbookTask = defineWorkerTask(workbookWorker, 'buildSalesWorkbook');

function assertPeriodIsOrdered({ from, to }: Period): void {
  if (to < from) {
    throw createValidationError('to', `must be ${from} or later`);
  }
}

export function getSalesReport({ workerPools }: StorageContext, period: Period): Promise<SalesReport> {
  assertPeriodIsOrdered(period);
  return runReportTask(workerPools, period);
}

export async function exportSalesReport(
  { workerPools }: StorageContext,
  period: Period,
): Promise<FileResponse> {
  assertPeriodIsOrdered(period);
  return {
    fileName: `wislet-sales-${period.from}-to-${period.to}.xlsx`,
    content: Buffer.from(await runWorkbookTask(workerPools, period)),
  };
}
