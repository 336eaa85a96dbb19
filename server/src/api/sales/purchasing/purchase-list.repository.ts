import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import { estimateUnitCostCents } from '#api/catalog/supplier-values/supplier-costs.repository.js';
import type { Database } from '#database/database.js';
import { convertCentsToUsd } from '#money.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import type { PurchaseLine, StorePurchases } from './purchasing.schema.js';

interface PurchaseRow extends VariantSummaryRow {
  storeId: number;
  storeName: string;
  quantity: number;
  orderLines: string;
}

function mapPurchaseRow(database: Database, row: PurchaseRow, now: string): PurchaseLine {
  const orderLines = JSON.parse(row.orderLines) as { orderId: number; lineId: number; quantity: number }[];
  return {
    ...mapVariantSummaryRow(row),
    quantity: row.quantity,
    estimatedUnitCostUsd: convertCentsToUsd(estimateUnitCostCents(database, String(row.variantId), now)),
    orders: orderLines.map(({ orderId, lineId, quantity }) => ({
      id: String(orderId),
      number: formatOrderNumber(orderId),
      lineId: String(lineId),
      quantity,
    })),
  };
}

/** Sums the unpurchased lines of every confirmed order, by store and variant. */
export function listStorePurchases(database: Database, now: string): StorePurchases[] {
  const rows = database.listRows<PurchaseRow>(
    `SELECT store_id AS storeId, stores.name AS storeName, variant_id AS variantId, product_id AS productId,
       title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr, options, sku,
       image_url AS imageUrl, sum(quantity) AS quantity,
       json_group_array(
         json_object('orderId', order_id, 'lineId', order_lines.id, 'quantity', quantity) ORDER BY order_id
       ) AS orderLines
     FROM orders CROSS JOIN order_lines ON order_id = orders.id CROSS JOIN stores ON stores.id = store_id
     WHERE status = 'confirmed' AND quantity > 0 AND purchased_at IS NULL
     GROUP BY variant_id, options ORDER BY stores.name, product_id, variant_id`,
  );
  const purchasesByStoreId = new Map<number, StorePurchases>();
  for (const row of rows) {
    const purchases = purchasesByStoreId.get(row.storeId) ?? {
      storeId: String(row.storeId),
      storeName: row.storeName,
      lines: [],
    };
    purchasesByStoreId.set(row.storeId, purchases);
    purchases.lines.push(mapPurchaseRow(database, row, now));
  }
  return [...purchasesByStoreId.values()];
}
