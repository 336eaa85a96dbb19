import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import type { Database } from '#database/database.js';
import type { StorePurchases } from './operator-orders.schema.js';
import { formatOrderNumber } from '../orders/order-numbers.js';

interface PurchaseRow extends VariantSummaryRow {
  storeId: number;
  storeName: string;
  quantity: number;
  orderIds: string;
}

/** Sums the lines of every confirmed order, by store and variant. */
export function listStorePurchases(database: Database): StorePurchases[] {
  const rows = database.listRows<PurchaseRow>(
    `SELECT store_id AS storeId, stores.name AS storeName, variant_id AS variantId, product_id AS productId,
       title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr, options, sku,
       image_url AS imageUrl, sum(quantity) AS quantity,
       json_group_array(order_id ORDER BY order_id) AS orderIds
     FROM orders CROSS JOIN order_lines ON order_id = orders.id CROSS JOIN stores ON stores.id = store_id
     WHERE status = 'confirmed' GROUP BY variant_id, options ORDER BY stores.name, product_id, variant_id`,
  );
  const purchasesByStoreId = new Map<number, StorePurchases>();
  for (const row of rows) {
    const purchases = purchasesByStoreId.get(row.storeId) ?? {
      storeId: String(row.storeId),
      storeName: row.storeName,
      lines: [],
    };
    purchasesByStoreId.set(row.storeId, purchases);
    purchases.lines.push({
      ...mapVariantSummaryRow(row),
      quantity: row.quantity,
      orders: (JSON.parse(row.orderIds) as number[]).map((id) => ({
        id: String(id),
        number: formatOrderNumber(id),
      })),
    });
  }
  return [...purchasesByStoreId.values()];
}
