import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import type { Database } from '#database/database.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { CartLine } from '../cart/cart.schema.js';
import type { OrderLine } from './orders.schema.js';

interface OrderLineRow extends VariantSummaryRow {
  storeId: number;
  storeName: string;
  quantity: number;
  unitPriceCents: number;
  weightGrams: number;
}

export function insertOrderLine(database: Database, orderId: string, position: number, line: CartLine): void {
  database.insertRow(
    `INSERT INTO order_lines (order_id, position, variant_id, product_id, store_id, quantity, unit_price_cents,
       weight_grams, store_name, title_en, title_ar, options, sku, image_url)
     VALUES (@orderId, @position, @variantId, @productId, @storeId, @quantity, @unitPriceCents,
       @weightGrams, @storeName, @titleEn, @titleAr, @options, @sku, @imageUrl)`,
    {
      ...line,
      orderId,
      position,
      unitPriceCents: convertUsdToCents(line.unitPriceUsd),
      titleEn: line.title.en,
      titleAr: line.title.ar,
      options: JSON.stringify(line.options),
    },
  );
}

export function listOrderLines(database: Database, orderId: string): OrderLine[] {
  const rows = database.listRows<OrderLineRow>(
    `SELECT variant_id AS variantId, product_id AS productId, store_id AS storeId, store_name AS storeName,
       title_ar AS titleAr, title_en AS titleEn, options, sku, image_url AS imageUrl, quantity,
       unit_price_cents AS unitPriceCents, weight_grams AS weightGrams
     FROM order_lines WHERE order_id = @orderId ORDER BY position`,
    { orderId },
  );
  return rows.map((row) => ({
    ...mapVariantSummaryRow(row),
    storeId: String(row.storeId),
    storeName: row.storeName,
    qty: row.quantity,
    unitPriceUsd: convertCentsToUsd(row.unitPriceCents),
    weightGrams: row.weightGrams,
  }));
}
