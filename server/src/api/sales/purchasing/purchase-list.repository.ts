import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import { estimateUnitCostCents } from '#api/catalog/supplier-values/supplier-costs.repository.js';
import type { Database } from '#database/database.js';
import { createSinglePage, type Page } from '#database/pages.js';
import { groupItems } from '#group-items.js';
import { convertCentsToUsd } from '#money.js';
import { LINE_VARIANT_COLUMNS_SQL } from '../orders/order-lines.repository.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import type { PurchaseLine, StorePurchases } from './purchasing.schema.js';

const AWAITS_PICKUP_SQL = `EXISTS (
  SELECT 1 FROM order_lines AS seller_lines WHERE seller_lines.order_id = orders.id
    AND seller_lines.commission_percent IS NOT NULL AND seller_lines.purchased_at IS NULL AND seller_lines.quantity > 0)`;

interface PurchaseRow extends VariantSummaryRow {
  storeId: number;
  storeName: string;
  quantity: number;
  orderLines: string;
}

function mapPurchaseRow(database: Database, row: PurchaseRow, now: string): PurchaseLine {
  const orderLines = JSON.parse(row.orderLines) as Record<
    'orderId' | 'lineId' | 'quantity' | 'awaitsPickup',
    number
  >[];
  return {
    ...mapVariantSummaryRow(row),
    quantity: row.quantity,
    estimatedUnitCostUsd: convertCentsToUsd(estimateUnitCostCents(database, String(row.variantId), now)),
    orders: orderLines.map(({ orderId, lineId, quantity, awaitsPickup }) => ({
      id: String(orderId),
      number: formatOrderNumber(orderId),
      lineId: String(lineId),
      quantity,
      awaitsPickup: awaitsPickup === 1,
    })),
  };
}

/** Sums the unpurchased lines of every confirmed order, by store and variant. Sellers' lines are on the pickup list. */
export function listStorePurchases(database: Database, now: string): Page<StorePurchases> {
  const rows = database.listRows<PurchaseRow>(
    `SELECT store_id AS storeId, stores.name AS storeName, ${LINE_VARIANT_COLUMNS_SQL}, sum(quantity) AS quantity,
       json_group_array(
         json_object('orderId', order_id, 'lineId', order_lines.id, 'quantity', quantity,
           'awaitsPickup', ${AWAITS_PICKUP_SQL}) ORDER BY order_id
       ) AS orderLines
     FROM orders CROSS JOIN order_lines ON order_id = orders.id CROSS JOIN stores ON stores.id = store_id
     WHERE status = 'confirmed' AND quantity > 0 AND purchased_at IS NULL AND order_lines.commission_percent IS NULL
     GROUP BY variant_id, options ORDER BY stores.name, product_id, variant_id`,
  );
  return createSinglePage(
    [...groupItems(rows, ({ storeId }) => storeId)].map(([storeId, storeRows]) => ({
      storeId: String(storeId),
      storeName: storeRows[0].storeName,
      lines: storeRows.map((row) => mapPurchaseRow(database, row, now)),
    })),
  );
}
