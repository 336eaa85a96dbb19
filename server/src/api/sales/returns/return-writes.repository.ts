import type { Database } from '#database/database.js';
import type { OrderReturn, ReturnEvent } from './return.js';

type NewReturn = Pick<
  OrderReturn,
  'orderId' | 'paidOrderId' | 'reason' | 'note' | 'photos' | 'lines' | 'createdAt'
>;

export function insertReturn(database: Database, newReturn: NewReturn): string {
  database.assertInTransaction();
  const returnId = database.insertRow(
    `INSERT INTO returns (order_id, paid_order_id, status, reason, created_at, note)
     VALUES (@orderId, @paidOrderId, 'requested', @reason, @createdAt, @note)`,
    newReturn,
  );
  for (const { exchange, ...line } of newReturn.lines) {
    database.runStatement(
      `INSERT INTO return_lines (return_id, line_id, quantity, discount_cents, exchange_variant_id, exchange_options)
       VALUES (@returnId, @lineId, @quantity, @discountCents, @variantId, @options)`,
      {
        ...line,
        returnId,
        variantId: exchange?.variantId,
        options: exchange && JSON.stringify(exchange.options),
      },
    );
  }
  for (const [position, url] of newReturn.photos.entries()) {
    database.runStatement(
      'INSERT INTO return_photos (return_id, position, media_url) VALUES (@returnId, @position, @url)',
      {
        returnId,
        position,
        url,
      },
    );
  }
  return returnId;
}

export function insertReturnEvent(database: Database, returnId: string, event: ReturnEvent): void {
  database.assertInTransaction();
  database.runStatement('UPDATE returns SET status = @status WHERE id = @returnId', { ...event, returnId });
  database.insertRow(
    `INSERT INTO return_events (return_id, status, reason_code, note, created_at)
     VALUES (@returnId, @status, @reasonCode, @note, @at)`,
    { ...event, returnId },
  );
}

export function updateReturnAmounts(
  database: Database,
  amounts: Pick<OrderReturn, 'id' | 'deliveryCents' | 'owedCents'>,
): void {
  database.runStatement(
    'UPDATE returns SET delivery_cents = @deliveryCents, owed_cents = @owedCents WHERE id = @id',
    amounts,
  );
}

export function markReturnRestocked(database: Database, returnId: string): void {
  database.runStatement('UPDATE returns SET is_restocked = 1 WHERE id = @returnId', { returnId });
}

/** Turns the return's exchanges into refunds. */
export function removeExchanges(database: Database, returnId: string): void {
  database.runStatement(
    'UPDATE return_lines SET exchange_variant_id = NULL, exchange_options = NULL WHERE return_id = @returnId',
    { returnId },
  );
}

export function markLinesRefunded(database: Database, returnId: string, creditNoteId: string): void {
  database.runStatement(
    `UPDATE return_lines SET credit_note_id = @creditNoteId
     WHERE return_id = @returnId AND exchange_variant_id IS NULL AND credit_note_id IS NULL`,
    { returnId, creditNoteId },
  );
}
