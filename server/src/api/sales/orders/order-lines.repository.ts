import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import type { Database } from '#database/database.js';
import type { LineItem } from '../cart/cart.js';
import type { OrderLine } from './order.js';

interface OrderLineRow extends VariantSummaryRow {
  id: number;
  storeId: number;
  storeName: string;
  quantity: number;
  unitPriceCents: number;
  weightGrams: number;
}

export function insertOrderLine(database: Database, orderId: string, position: number, line: LineItem): void {
  database.insertRow(
    `INSERT INTO order_lines (order_id, position, variant_id, product_id, store_id, quantity, unit_price_cents,
       weight_grams, store_name, title_en, title_ar, label_ar, options, sku, image_url)
     VALUES (@orderId, @position, @variantId, @productId, @storeId, @quantity, @unitPriceCents,
       @weightGrams, @storeName, @titleEn, @titleAr, @labelAr, @options, @sku, @imageUrl)`,
    {
      ...line,
      orderId,
      position,
      titleEn: line.title.en,
      titleAr: line.title.ar,
      options: JSON.stringify(line.options),
    },
  );
}

export function listOrderLines(database: Database, orderId: string): OrderLine[] {
  const rows = database.listRows<OrderLineRow>(
    `SELECT id, variant_id AS variantId, product_id AS productId, store_id AS storeId, store_name AS storeName,
       title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr, options, sku,
       image_url AS imageUrl, quantity,
       unit_price_cents AS unitPriceCents, weight_grams AS weightGrams
     FROM order_lines WHERE order_id = @orderId ORDER BY position`,
    { orderId },
  );
  return rows.map((row) => ({
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    storeId: String(row.storeId),
    storeName: row.storeName,
    quantity: row.quantity,
    unitPriceCents: row.unitPriceCents,
    weightGrams: row.weightGrams,
  }));
}
