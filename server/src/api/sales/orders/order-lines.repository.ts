import { mapVariantSummaryRow, type VariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import { COMMISSION_PERCENT_SQL } from '#api/catalog/stores/store-members.repository.js';
import type { Database } from '#database/database.js';
import type { LineItem } from '../cart/cart.js';
import type { LinePurchase, OrderLine } from './order.js';
import type { LineDisposition } from './orders.schema.js';

interface OrderLineRow extends VariantSummaryRow {
  id: number;
  storeId: number;
  storeName: string;
  isLocal: number;
  returnsOnlyIfFaulty: number;
  quantity: number;
  unitPriceCents: number;
  discountCents: number;
  weightGrams: number;
  purchasedAt: string | null;
  unitCostCents: number | null;
  supplierReference: string;
  disposition: LineDisposition | null;
  commissionPercent: number | null;
}

/** The columns of a VariantSummaryRow. */
export const LINE_VARIANT_COLUMNS_SQL = `
  variant_id AS variantId, product_id AS productId, title_ar AS titleAr, title_en AS titleEn, label_ar AS labelAr,
  options, sku, image_url AS imageUrl`;

/** A replacement brings the commission of the line that it replaces. Any other line takes its store's. */
export function insertOrderLine(
  database: Database,
  orderId: string,
  position: number,
  line: LineItem | OrderLine,
): void {
  const commissionSql = 'commissionPercent' in line ? '@commissionPercent' : COMMISSION_PERCENT_SQL;
  database.insertRow(
    `INSERT INTO order_lines (order_id, position, variant_id, product_id, store_id, quantity, unit_price_cents,
       discount_cents, weight_grams, is_local, returns_only_if_faulty,
       store_name, title_en, title_ar, label_ar, options, sku, image_url, commission_percent)
     VALUES (@orderId, @position, @variantId, @productId, @storeId, @quantity, @unitPriceCents,
       @discountCents, @weightGrams, @isLocal, @returnsOnlyIfFaulty,
       @storeName, @titleEn, @titleAr, @labelAr, @options, @sku, @imageUrl, ${commissionSql})`,
    {
      ...line,
      orderId,
      position,
      isLocal: Number(line.isLocal),
      returnsOnlyIfFaulty: Number(line.returnsOnlyIfFaulty),
      titleEn: line.title.en,
      titleAr: line.title.ar,
      options: JSON.stringify(line.options),
    },
  );
}

export function listOrderLines(database: Database, orderId: string): OrderLine[] {
  const rows = database.listRows<OrderLineRow>(
    `SELECT id, ${LINE_VARIANT_COLUMNS_SQL}, store_id AS storeId, store_name AS storeName,
       is_local AS isLocal, quantity, unit_price_cents AS unitPriceCents,
       discount_cents AS discountCents, weight_grams AS weightGrams, purchased_at AS purchasedAt,
       unit_cost_cents AS unitCostCents, supplier_reference AS supplierReference, disposition,
       returns_only_if_faulty AS returnsOnlyIfFaulty, commission_percent AS commissionPercent
     FROM order_lines WHERE order_id = @orderId AND quantity > 0 ORDER BY position`,
    { orderId },
  );
  return rows.map(({ purchasedAt, unitCostCents, supplierReference, ...row }) => ({
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    storeId: String(row.storeId),
    storeName: row.storeName,
    isLocal: row.isLocal === 1,
    returnsOnlyIfFaulty: row.returnsOnlyIfFaulty === 1,
    quantity: row.quantity,
    unitPriceCents: row.unitPriceCents,
    discountCents: row.discountCents,
    weightGrams: row.weightGrams,
    purchase: purchasedAt === null ? null : { purchasedAt, unitCostCents, supplierReference },
    disposition: row.disposition,
    commissionPercent: row.commissionPercent,
  }));
}

export function findLineOrderId(database: Database, lineId: string): string | undefined {
  return database.findRow<{ orderId: string }>(
    'SELECT CAST(order_id AS TEXT) AS orderId FROM order_lines WHERE id = @lineId',
    { lineId },
  )?.orderId;
}

/** units is a part of a line, as divideLine takes it. */
export function subtractLineUnits(database: Database, units: OrderLine): void {
  database.runStatement(
    `UPDATE order_lines SET quantity = quantity - @quantity, discount_cents = discount_cents - @discountCents
     WHERE id = @id`,
    units,
  );
}

export function moveOrderLine(database: Database, lineId: string, orderId: string): void {
  database.runStatement('UPDATE order_lines SET order_id = @orderId WHERE id = @lineId', { lineId, orderId });
}

export function updateLinePurchase(database: Database, lineId: string, purchase: LinePurchase | null): void {
  database.runStatement(
    `UPDATE order_lines
     SET purchased_at = @purchasedAt, unit_cost_cents = @unitCostCents, supplier_reference = @supplierReference
     WHERE id = @lineId`,
    { purchasedAt: null, unitCostCents: null, supplierReference: '', ...purchase, lineId },
  );
}

export function updateLineDisposition(
  database: Database,
  lineId: string,
  disposition: LineDisposition,
): void {
  database.runStatement('UPDATE order_lines SET disposition = @disposition WHERE id = @lineId', {
    lineId,
    disposition,
  });
}
