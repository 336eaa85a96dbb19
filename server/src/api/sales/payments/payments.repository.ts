import type { Database } from '#database/database.js';
import type { Payment } from './payment.js';

export type StoredPayment = Payment & { id: string };

type PaymentLinks = Partial<
  Record<'orderId' | 'courierId' | 'settlementId' | 'returnId' | 'storeId', string>
>;

const SELECT_EFFECTIVE_PAYMENT_SQL = `
  SELECT CAST(id AS TEXT) AS id, kind, method, cents, lbp, value_cents AS valueCents, reference, created_at AS createdAt
  FROM payments WHERE reverses_id IS NULL
    AND NOT EXISTS (SELECT 1 FROM payments AS reversals WHERE reversals.reverses_id = payments.id)`;

export function insertPayment(database: Database, payment: Payment, links: PaymentLinks): string {
  database.assertInTransaction();
  return database.insertRow(
    `INSERT INTO payments (kind, method, cents, lbp, value_cents, order_id, courier_id, settlement_id, return_id, store_id,
       created_at, reference)
     VALUES (@kind, @method, @cents, @lbp, @valueCents, @orderId, @courierId, @settlementId, @returnId, @storeId,
       @createdAt, @reference)`,
    {
      orderId: null,
      courierId: null,
      settlementId: null,
      returnId: null,
      storeId: null,
      ...links,
      ...payment,
    },
  );
}

export function reversePayment(database: Database, paymentId: string, createdAt: string): void {
  database.assertInTransaction();
  database.runStatement(
    `INSERT INTO payments (kind, method, cents, lbp, value_cents, order_id, courier_id, settlement_id, return_id, store_id,
       reverses_id, created_at, reference)
     SELECT kind, method, -cents, -lbp, -value_cents, order_id, courier_id, settlement_id, return_id, store_id,
       id, @createdAt, reference
     FROM payments WHERE id = @paymentId`,
    { paymentId, createdAt },
  );
}

/** Leaves out reversed payments and their reversals. */
export function listReturnPayments(database: Database, returnId: string): StoredPayment[] {
  return database.listRows(`${SELECT_EFFECTIVE_PAYMENT_SQL} AND return_id = @returnId ORDER BY payments.id`, {
    returnId,
  });
}

/** Leaves out reversed payments and their reversals. */
export function listSettlementPayments(database: Database, settlementId: string): StoredPayment[] {
  return database.listRows(`${SELECT_EFFECTIVE_PAYMENT_SQL} AND settlement_id = @settlementId`, {
    settlementId,
  });
}
