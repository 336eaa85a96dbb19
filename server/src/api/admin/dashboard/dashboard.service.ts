import { countProductIssues } from '#api/catalog/operator-products/operator-products.repository.js';
import { countOrdersNeedingAttention } from '#api/sales/fulfilment/order-attention.repository.js';
import { OPEN_STATUSES } from '#api/sales/orders/order-transitions.js';
import { mapMoney } from '#api/sales/payments/payments.mapper.js';
import { countReadyLines } from '#api/sellers/seller-lines/seller-lines.repository.js';
import { countPendingSubmissions } from '#api/sellers/submissions/submissions.repository.js';
import { countQueuedCases } from '#api/trust/cases/cases.repository.js';
import { addDays } from '#beirut-days.js';
import type { Database } from '#database/database.js';
import { countFailedJobs } from '#jobs/failed-jobs.repository.js';
import {
  getDailySales,
  getQueueCounts,
  getReturnQueues,
  sumCourierCash,
  sumOrdersInStatus,
} from './dashboard.repository.js';
import type { Dashboard } from './dashboard.schema.js';

const SALES_DAY_COUNT = 30;

export function buildDashboard(database: Database, today: string): Dashboard {
  const firstDate = addDays(today, 1 - SALES_DAY_COUNT);
  return {
    openOrders: OPEN_STATUSES.map((status) => sumOrdersInStatus(database, status)),
    courierCash: mapMoney(sumCourierCash(database)),
    ...getReturnQueues(database),
    lateOrderCount: countOrdersNeedingAttention(database, 'late', today),
    rebookOrderCount: countOrdersNeedingAttention(database, 'rebook', today),
    restockOrderCount: countOrdersNeedingAttention(database, 'restock', today),
    ...getQueueCounts(database),
    productSubmissionCount: countPendingSubmissions(database),
    readyPickupCount: countReadyLines(database),
    moderationCaseCount: countQueuedCases(database),
    reportedPostCount: countQueuedCases(database, 'post'),
    ...countProductIssues(database),
    failedJobCount: countFailedJobs(database),
    dailySales: Array.from({ length: SALES_DAY_COUNT }, (_, index) =>
      getDailySales(database, addDays(firstDate, index)),
    ),
  };
}
