import { listCouriers, UNNAMED_COURIER_ID } from '#api/sales/couriers/couriers.repository.js';
import type { Courier } from '#api/sales/couriers/couriers.schema.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { Money } from '#api/sales/payments/payment.js';
import { mapMoney } from '#api/sales/payments/payments.mapper.js';
import type { Database } from '#database/database.js';
import { createPage, createSinglePage, type Page, type PageQuery } from '#database/pages.js';
import { countSettlements, sumShortfall } from '../settlements/settlements.repository.js';
import type { CourierAccount, HeldOrder } from './courier-accounts.schema.js';

const HELD_COLLECTIONS_SQL = `
  SELECT collections.order_id AS orderId, cents, lbp FROM collections CROSS JOIN payments ON payments.id = payment_id
  WHERE collections.settlement_id IS NULL AND collections.courier_id = @courierId`;

export function loadCourierAccount(database: Database, courier: Courier): CourierAccount {
  const parameters = { courierId: courier.id };
  const held = database.getRow<Money & { orderCount: number }>(
    `SELECT count(*) AS orderCount, total(cents) AS cents, total(lbp) AS lbp FROM (${HELD_COLLECTIONS_SQL})`,
    parameters,
  );
  return {
    ...courier,
    isUnnamed: courier.id === UNNAMED_COURIER_ID,
    outOrderCount: database.countRows(
      `SELECT count(*) AS rowCount FROM orders WHERE courier_id = @courierId AND status = 'out_for_delivery'`,
      parameters,
    ),
    heldOrderCount: held.orderCount,
    heldCash: mapMoney(held),
    shortfall: mapMoney(sumShortfall(database, courier.id)),
    settlementCount: countSettlements(database, courier.id),
  };
}

export function listCourierAccounts(database: Database): Page<CourierAccount> {
  return createSinglePage(listCouriers(database).map((courier) => loadCourierAccount(database, courier)));
}

/** Lists the delivered orders whose cash the courier holds, oldest first. */
export function listHeldOrders(
  database: Database,
  courierId: string,
  { cursor, limit }: PageQuery,
): Page<HeldOrder> {
  const rows = database.listRows<
    Money & Pick<HeldOrder, 'recipientName' | 'city' | 'deliveredAt'> & { id: number }
  >(
    `SELECT id, recipient_name AS recipientName, city, delivered_at AS deliveredAt, cents, lbp
     FROM (${HELD_COLLECTIONS_SQL}) CROSS JOIN orders ON id = orderId
     WHERE orderId > @afterId ORDER BY orderId LIMIT @limit + 1`,
    { courierId, afterId: cursor?.[0] ?? 0, limit },
  );
  return createPage(rows, limit, ({ id, cents, lbp, ...fields }) => ({
    id: String(id),
    number: formatOrderNumber(id),
    ...fields,
    cash: mapMoney({ cents, lbp }),
  }));
}
