import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import { MAX_LINE_COUNT } from '#api/sales/cart/cart.schema.js';
import { calculateEarnings } from '#api/sales/orders/line-earnings.js';
import { LINE_VARIANT_COLUMNS_SQL } from '#api/sales/orders/order-lines.repository.js';
import { formatOrderNumber } from '#api/sales/orders/order-numbers.js';
import type { Database } from '#database/database.js';
import { createPage, getPageBounds, type Page, type PageQuery } from '#database/pages.js';
import { convertCentsToUsd } from '#money.js';
import type { SellerLine, SellerLineQuery, StorePickup } from './seller-lines.schema.js';

interface SellerLineRow
  extends VariantSummaryRow, Pick<SellerLine, 'status' | 'quantity' | 'commissionPercent' | 'orderedAt'> {
  id: number;
  orderId: number;
  unitPriceCents: number;
}

const IS_SHOWN_TO_SELLER_SQL = `
  commission_percent IS NOT NULL AND quantity > 0 AND orders.status NOT IN ('placed', 'cancelled')`;

// It selects nothing about the shopper.
const SELECT_LINE_SQL = `
  SELECT order_lines.id, ${LINE_VARIANT_COLUMNS_SQL}, order_id AS orderId, quantity,
    unit_price_cents AS unitPriceCents, commission_percent AS commissionPercent, created_at AS orderedAt,
    CASE
      WHEN orders.status = 'delivered' THEN 'delivered'
      WHEN orders.status = 'delivery_failed' THEN 'not_delivered'
      WHEN purchased_at IS NOT NULL THEN 'picked_up'
      WHEN is_ready THEN 'ready'
      ELSE 'to_prepare'
    END AS status
  FROM order_lines CROSS JOIN orders ON orders.id = order_id WHERE ${IS_SHOWN_TO_SELLER_SQL} AND store_id = @storeId`;

const CONDITION_SQL_BY_STAGE = {
  before_pickup: 'purchased_at IS NULL',
  after_pickup: 'purchased_at IS NOT NULL',
};
const UNCOLLECTED_LINES_SQL = `
  order_lines INDEXED BY order_lines_uncollected_seller_index CROSS JOIN orders ON orders.id = order_id
  WHERE ${IS_SHOWN_TO_SELLER_SQL} AND ${CONDITION_SQL_BY_STAGE.before_pickup}`;

function mapLineRow(row: SellerLineRow): SellerLine {
  const { status, quantity, commissionPercent, orderedAt } = row;
  return {
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    orderId: String(row.orderId),
    orderNumber: formatOrderNumber(row.orderId),
    status,
    quantity,
    unitPriceUsd: convertCentsToUsd(row.unitPriceCents),
    commissionPercent,
    earningsUsd: convertCentsToUsd(calculateEarnings(row).earningsCents),
    orderedAt,
  };
}

export function findSellerLine(database: Database, storeId: string, lineId: string): SellerLine | undefined {
  const row = database.findRow<SellerLineRow>(`${SELECT_LINE_SQL} AND order_lines.id = @lineId`, {
    storeId,
    lineId,
  });
  return row && mapLineRow(row);
}

export function listSellerLines(
  database: Database,
  storeId: string,
  query: SellerLineQuery,
): Page<SellerLine> {
  const stageSql = query.stage === undefined ? 'TRUE' : CONDITION_SQL_BY_STAGE[query.stage];
  const rows = database.listRows<SellerLineRow>(
    `${SELECT_LINE_SQL} AND ${stageSql} AND order_lines.id < @beforeId ORDER BY order_lines.id DESC LIMIT @limit + 1`,
    { ...getPageBounds(query), storeId },
  );
  return createPage(rows, query.limit, mapLineRow);
}

export function countLinesToPrepare(database: Database, storeId: string): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM ${UNCOLLECTED_LINES_SQL} AND store_id = @storeId AND NOT is_ready`,
    { storeId },
  );
}

/** Only a confirmed order has lines to collect, and there are far fewer of those than of uncollected lines. */
export function countReadyLines(database: Database): number {
  return database.countRows(
    `SELECT count(*) AS rowCount FROM orders CROSS JOIN order_lines ON order_id = orders.id
     WHERE status = 'confirmed' AND ${IS_SHOWN_TO_SELLER_SQL} AND ${CONDITION_SQL_BY_STAGE.before_pickup} AND is_ready`,
  );
}

export function updateLineReadiness(database: Database, lineId: string, isReady: boolean): void {
  database.runStatement('UPDATE order_lines SET is_ready = @isReady WHERE id = @lineId', {
    lineId,
    isReady: Number(isReady),
  });
}

export function listStorePickups(database: Database, query: PageQuery): Page<StorePickup> {
  const rows = database.listRows<Omit<StorePickup, 'id' | 'lines'> & { id: number }>(
    `SELECT id, name AS storeName, pickup_address AS pickupAddress, pickup_phone AS pickupPhone FROM stores
     WHERE id < @beforeId AND (SELECT 1 FROM ${UNCOLLECTED_LINES_SQL} AND store_id = stores.id) IS NOT NULL
     ORDER BY id DESC LIMIT @limit + 1`,
    getPageBounds(query),
  );
  return createPage(rows, query.limit, ({ id, ...store }) => ({
    id: String(id),
    ...store,
    lines: database
      .listRows<SellerLineRow>(
        `${SELECT_LINE_SQL} AND ${CONDITION_SQL_BY_STAGE.before_pickup} ORDER BY order_lines.id LIMIT @limit`,
        { storeId: id, limit: MAX_LINE_COUNT },
      )
      .map(mapLineRow),
  }));
}
