import { addDays, getBeirutDayStart } from '#beirut-days.js';
import { WITH_HIDDEN_USERS_SQL } from '#api/community/profiles/blocks.repository.js';
import { VOID_STATUSES } from '#api/sales/orders/order-transitions.js';
import type { OrderStatus } from '#api/sales/orders/orders.schema.js';
import type { Database } from '#database/database.js';
import { convertCentsToUsd } from '#money.js';
import type { DailySales, QueueCounts } from './dashboard.schema.js';

export function countOrdersInStatus(database: Database, status: OrderStatus): number {
  return database.countRows('SELECT count(*) AS rowCount FROM orders WHERE status = @status', { status });
}

export function getQueueCounts(database: Database): QueueCounts {
  return database.getRow(
    `${WITH_HIDDEN_USERS_SQL}
     SELECT
       (SELECT count(*) FROM support_tickets WHERE status = 'open') AS openTicketCount,
       (SELECT count(*) FROM seller_applications WHERE status IN ('submitted', 'under_review')) AS activeApplicationCount,
       (SELECT count(*) FROM posts WHERE author_id NOT IN hidden_users AND id IN (
         SELECT post_id FROM reports WHERE is_pending = 1 UNION SELECT id FROM posts WHERE hidden = 1
       )) AS reportedPostCount,
       (SELECT count(*) FROM users WHERE deletion_requested_at IS NOT NULL) AS pendingDeletionCount`,
    { viewerId: null },
  );
}

export function getDailySales(database: Database, date: string): DailySales {
  const { orderCount, revenueCents } = database.getRow<{ orderCount: number; revenueCents: number }>(
    `SELECT count(*) AS orderCount, coalesce(sum(total_cents), 0) AS revenueCents FROM orders
     WHERE created_at >= @startAt AND created_at < @endAt AND status NOT IN (SELECT value FROM json_each(@voidStatuses))`,
    {
      startAt: getBeirutDayStart(date),
      endAt: getBeirutDayStart(addDays(date, 1)),
      voidStatuses: JSON.stringify(VOID_STATUSES),
    },
  );
  return { date, orderCount, revenueUsd: convertCentsToUsd(revenueCents) };
}
