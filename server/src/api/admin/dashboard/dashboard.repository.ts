import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { OPEN_ORDERS_SQL } from '#api/sales/fulfilment/order-attention.repository.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import type { Money } from '#api/sales/payments/payment.js';
import { IS_REFUND_OWED_SQL } from '#api/sales/returns/returns.repository.js';
import { IS_UNDECIDED_SQL } from '#api/sellers/applications/applications.repository.js';
import type { Database } from '#database/database.js';
import { convertCentsToUsd } from '#money.js';
import type { DailySales, OpenOrders, QueueCounts, ReturnQueues } from './dashboard.schema.js';

export function sumOrdersInStatus(database: Database, status: OrderStatus): OpenOrders {
  return database.getRow(
    `SELECT @status AS status, count(*) AS orderCount, total(total_cents) / 100 AS totalUsd
     FROM ${OPEN_ORDERS_SQL} AND status = @status`,
    { status },
  );
}

export function getReturnQueues(database: Database): ReturnQueues {
  return database.getRow(
    `SELECT count(*) FILTER (WHERE status = 'requested') AS requestedReturnCount,
       count(*) FILTER (WHERE status = 'approved') AS approvedReturnCount,
       count(*) FILTER (WHERE status = 'received') AS receivedReturnCount,
       total(owed_cents) FILTER (WHERE ${IS_REFUND_OWED_SQL}) / 100 AS refundsOwedUsd
     FROM returns WHERE status IN ('requested', 'approved', 'received')`,
  );
}

/** The cash of the orders that are not settled, plus shortfalls. One courier's surplus does not offset another's cash. */
export function sumCourierCash(database: Database): Money {
  return database.getRow(
    `WITH amounts AS (
       SELECT collections.courier_id, cents, lbp FROM collections CROSS JOIN payments ON payments.id = payment_id
       WHERE collections.settlement_id IS NULL
       UNION ALL
       SELECT courier_id, expected_cents - fee_cents - received_cents, expected_lbp - received_lbp FROM settlements
       WHERE reversed_at IS NULL
     )
     SELECT total(cents) AS cents, total(lbp) AS lbp
     FROM (SELECT max(0, sum(cents)) AS cents, max(0, sum(lbp)) AS lbp FROM amounts GROUP BY courier_id)`,
  );
}

export function getQueueCounts(database: Database): QueueCounts {
  return database.getRow(
    `SELECT
       (SELECT count(*) FROM support_tickets WHERE status = 'open') AS openTicketCount,
       (SELECT count(*) FROM product_requests WHERE status = 'open') AS openProductRequestCount,
       (SELECT count(*) FROM seller_applications WHERE ${IS_UNDECIDED_SQL}) AS activeApplicationCount,
       (SELECT count(*) FROM users WHERE deletion_requested_at IS NOT NULL) AS pendingDeletionCount`,
  );
}

export function getDailySales(database: Database, date: string): DailySales {
  const { orderCount, revenueCents } = database.getRow<{ orderCount: number; revenueCents: number }>(
    `SELECT count(*) AS orderCount, coalesce(sum(total_cents), 0) AS revenueCents FROM orders
     WHERE delivered_at >= @startAt AND delivered_at < @endAt`,
    { startAt: getBeirutDayStart(date), endAt: getBeirutDayStart(addDays(date, 1)) },
  );
  return { date, orderCount, revenueUsd: convertCentsToUsd(revenueCents) };
}
