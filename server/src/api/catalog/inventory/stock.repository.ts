import type { Database } from '#database/database.js';

export interface StockMovement {
  variantId: string;
  quantityChange: number;
  reason: 'import' | 'operator' | 'seller' | 'sale' | 'cancellation' | 'supplier_unavailable' | 'restock';
  orderId: string | null;
  createdAt: string;
}

/** The only writer of variants.stock, so the movements always sum to it. */
export function adjustStock(database: Database, movement: StockMovement): void {
  database.assertInTransaction();
  if (movement.quantityChange === 0) {
    return;
  }
  database.runStatement(
    'UPDATE variants SET stock = stock + @quantityChange WHERE id = @variantId',
    movement,
  );
  database.insertRow(
    `INSERT INTO stock_movements (variant_id, quantity_change, reason, order_id, created_at)
     VALUES (@variantId, @quantityChange, @reason, @orderId, @createdAt)`,
    movement,
  );
}

export function getStockLevels(
  database: Database,
  variantId: string,
): { stock: number; supplierStock: number | null; productId: string } {
  return database.getRow(
    'SELECT stock, supplier_stock AS supplierStock, CAST(product_id AS TEXT) AS productId FROM variants WHERE id = @variantId',
    { variantId },
  );
}

export function setSupplierStock(database: Database, variantId: string, supplierStock: number | null): void {
  database.runStatement(
    'UPDATE variants SET supplier_stock = @supplierStock WHERE id = @variantId AND supplier_stock IS NOT @supplierStock',
    { variantId, supplierStock },
  );
}

/** Counts the units that are ordered and not yet purchased, which the supplier's stock still includes. */
export function countUnpurchasedUnits(database: Database, variantId: string): number {
  return database.getRow<{ unitCount: number }>(
    `SELECT coalesce(sum(quantity), 0) AS unitCount FROM order_lines CROSS JOIN orders ON orders.id = order_id
     WHERE variant_id = @variantId AND purchased_at IS NULL AND status IN ('placed', 'confirmed')`,
    { variantId },
  ).unitCount;
}
