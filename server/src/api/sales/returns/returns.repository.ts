import type { VariantOptions } from '#api/catalog/products/products.schema.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { formatNullableId, joinConditions } from '#database/sql.js';
import { listReturnPayments } from '../payments/payments.repository.js';
import { RETURN_TRANSITIONS, type ReturnStatus } from './return-terms.js';
import type { OrderReturn, ReturnEvent, ReturnLine } from './return.js';

type ReturnRow = Omit<OrderReturn, 'id' | 'isRestocked' | 'photos' | 'lines' | 'events' | 'payments'> & {
  id: number;
  isRestocked: number;
};

interface ReturnLineRow extends Omit<ReturnLine, 'exchange' | 'creditNoteId'> {
  variantId: number | null;
  options: string;
  creditNoteId: number | null;
}

export const IS_REFUND_OWED_SQL = `status IN ('approved', 'received') AND owed_cents > 0`;

const SELECT_RETURN_SQL = `
  SELECT id, CAST(order_id AS TEXT) AS orderId, CAST(paid_order_id AS TEXT) AS paidOrderId, status, reason, note,
    delivery_cents AS deliveryCents, owed_cents AS owedCents, is_restocked AS isRestocked, created_at AS createdAt,
    (SELECT CAST(id AS TEXT) FROM orders WHERE exchanged_return_id = returns.id) AS exchangeOrderId
  FROM returns`;

function listReturnLines(database: Database, returnId: string): ReturnLine[] {
  const rows = database.listRows<ReturnLineRow>(
    `SELECT CAST(line_id AS TEXT) AS lineId, return_lines.quantity, unit_price_cents AS unitPriceCents,
       return_lines.discount_cents AS discountCents, exchange_variant_id AS variantId, exchange_options AS options,
       credit_note_id AS creditNoteId
     FROM return_lines CROSS JOIN order_lines ON order_lines.id = line_id WHERE return_id = @returnId ORDER BY line_id`,
    { returnId },
  );
  return rows.map(({ variantId, options, creditNoteId, ...fields }) => ({
    ...fields,
    exchange:
      variantId === null
        ? null
        : { variantId: String(variantId), options: JSON.parse(options) as VariantOptions },
    creditNoteId: formatNullableId(creditNoteId),
  }));
}

function loadReturn(database: Database, row: ReturnRow): OrderReturn {
  const returnId = String(row.id);
  const photoRows = database.listRows<{ url: string }>(
    'SELECT media_url AS url FROM return_photos WHERE return_id = @returnId ORDER BY position',
    { returnId },
  );
  return {
    ...row,
    id: returnId,
    isRestocked: row.isRestocked === 1,
    photos: photoRows.map(({ url }) => url),
    lines: listReturnLines(database, returnId),
    events: database.listRows<ReturnEvent>(
      `SELECT status, reason_code AS reasonCode, note, created_at AS at
       FROM return_events WHERE return_id = @returnId ORDER BY id`,
      { returnId },
    ),
    payments: listReturnPayments(database, returnId),
  };
}

export function findReturn(database: Database, returnId: string): OrderReturn | undefined {
  const row = database.findRow<ReturnRow>(`${SELECT_RETURN_SQL} WHERE id = @returnId`, { returnId });
  return row && loadReturn(database, row);
}

export function listOrderReturns(database: Database, orderId: string): OrderReturn[] {
  return database
    .listRows<ReturnRow>(`${SELECT_RETURN_SQL} WHERE order_id = @orderId ORDER BY id`, { orderId })
    .map((row) => loadReturn(database, row));
}

/** A status that waits for an operator lists the oldest first. Any other list starts with the newest. */
export function listReturns(
  database: Database,
  query: PageQuery & { status?: ReturnStatus | 'refund_owed' },
): Page<OrderReturn> {
  const { status, cursor } = query;
  const isQueue =
    status === 'refund_owed' || (status !== undefined && RETURN_TRANSITIONS[status].operator.length > 0);
  const conditions = joinConditions([
    status !== undefined && (status === 'refund_owed' ? IS_REFUND_OWED_SQL : 'status = @status'),
    isQueue ? 'id > @afterId' : 'id < @beforeId',
  ]);
  const rows = database.listRows<ReturnRow>(
    `${SELECT_RETURN_SQL} WHERE ${conditions} ORDER BY id ${isQueue ? 'ASC' : 'DESC'} LIMIT @limit + 1`,
    { status, afterId: cursor?.[0] ?? 0, ...getPageBounds(query) },
  );
  return createPage(rows, query.limit, (row) => loadReturn(database, row));
}
