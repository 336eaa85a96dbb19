import type { Database } from '#database/database.js';
import type { Money } from './payment.js';

/** The cash that a courier took for a delivered order. */
export interface Collection extends Money {
  paymentId: string;
  courierId: string;
  /** null while the courier holds the cash. */
  settlementId: string | null;
}

/** Returns undefined for an order that is not delivered, or was delivered before cash was recorded. */
export function findCollection(database: Database, orderId: string): Collection | undefined {
  return database.findRow(
    `SELECT CAST(payment_id AS TEXT) AS paymentId, CAST(collections.courier_id AS TEXT) AS courierId,
       CAST(collections.settlement_id AS TEXT) AS settlementId, cents, lbp
     FROM collections CROSS JOIN payments ON payments.id = payment_id WHERE collections.order_id = @orderId`,
    { orderId },
  );
}

export function insertCollection(
  database: Database,
  orderId: string,
  paymentId: string,
  courierId: string,
): void {
  database.runStatement(
    'INSERT INTO collections (order_id, payment_id, courier_id) VALUES (@orderId, @paymentId, @courierId)',
    { orderId, paymentId, courierId },
  );
}

/** Returns the id of its payment. */
export function deleteCollection(database: Database, orderId: string): string {
  return database.getRow<{ paymentId: string }>(
    'DELETE FROM collections WHERE order_id = @orderId RETURNING CAST(payment_id AS TEXT) AS paymentId',
    { orderId },
  ).paymentId;
}

export function setCollectionSettlement(
  database: Database,
  orderId: string,
  settlementId: string | null,
): void {
  database.runStatement('UPDATE collections SET settlement_id = @settlementId WHERE order_id = @orderId', {
    orderId,
    settlementId,
  });
}
