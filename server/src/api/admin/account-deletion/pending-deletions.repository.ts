import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import { ORDER_IS_OPEN_SQL } from '#api/sales/orders/orders.repository.js';
import { DAY_MS } from '#clock.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import type { PendingDeletion } from './account-deletion.schema.js';

// With the 7-day backup retention, this meets the 30-day erasure limit.
const ERASURE_DEADLINE_MS = 23 * DAY_MS;

interface DeletionRow {
  id: number;
  deletionRequestedAt: string;
}

const SELECT_DELETION_SQL = `
  SELECT id, deletion_requested_at AS deletionRequestedAt FROM users WHERE deletion_requested_at IS NOT NULL`;

function loadPendingDeletion(database: Database, { id, deletionRequestedAt }: DeletionRow): PendingDeletion {
  const orderRows = database.listRows<{ id: number }>(
    `SELECT id FROM orders WHERE user_id = @id AND (${ORDER_IS_OPEN_SQL} OR EXISTS (
       SELECT 1 FROM returns WHERE order_id = orders.id AND +returns.status IN ('requested', 'approved', 'received')))`,
    { id },
  );
  return {
    id: String(id),
    deletionRequestedAt,
    deadlineAt: new Date(Date.parse(deletionRequestedAt) + ERASURE_DEADLINE_MS).toISOString(),
    openOrders: orderRows.map((order) => ({ id: String(order.id), number: formatOrderNumber(order.id) })),
  };
}

export function findPendingDeletion(database: Database, userId: string): PendingDeletion | undefined {
  const row = database.findRow<DeletionRow>(`${SELECT_DELETION_SQL} AND id = @userId`, { userId });
  return row && loadPendingDeletion(database, row);
}

export function listPendingDeletions(database: Database, query: PageQuery): Page<PendingDeletion> {
  // The unary + keeps SQLite on the index of deletions, instead of scanning every user by id.
  const rows = database.listRows<DeletionRow>(
    `${SELECT_DELETION_SQL} AND +id < @beforeId ORDER BY +id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, (row) => loadPendingDeletion(database, row));
}

/** Removes the name and credentials. Returns false if deletion was already requested. */
export function markDeletionRequested(database: Database, userId: string, requestedAt: string): boolean {
  const changeCount = database.runStatement(
    `UPDATE users
     SET deletion_requested_at = @requestedAt, display_name = '', email = NULL, phone = NULL, password_hash = NULL
     WHERE id = @userId AND deletion_requested_at IS NULL`,
    { userId, requestedAt },
  );
  return changeCount === 1;
}
