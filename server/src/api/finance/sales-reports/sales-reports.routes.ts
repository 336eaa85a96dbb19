import { defineRoute } from '#http/route.js';
import { periodSchema, salesReportSchema } from './sales-reports.schema.js';
import { exportSalesReport, getSalesReport } from './sales-reports.service.js';

export const salesReportRoutes = [
  defineRoute({
    method: 'get',
    path: '/operator/sales-report',
    operationId: 'getSalesReport',
    summary: "Get a period's sales, refunds, costs, VAT and margin, by day and by store",
    access: 'operator',
    queue: { concurrency: 2, clientConcurrency: 1, maxClientWaitingCount: 16 },
    query: periodSchema,
    response: salesReportSchema,
    handler: ({ context, query }) => getSalesReport(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/operator/sales-report/workbook',
    operationId: 'exportSalesReport',
    summary: 'Export the sales report as XLSX, with a row for each invoice, credit note and payment',
    access: 'operator',
    queue: { concurrency: 1, clientConcurrency: 1, maxClientWaitingCount: 2 },
    query: periodSchema,
    response: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    handler: ({ context, query }) => exportSalesReport(context, query),
  }),
];
