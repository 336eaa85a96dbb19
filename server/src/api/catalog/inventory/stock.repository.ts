import type { Database } from '#database/database.js';

export interface StockMovement {
  variantId: string;
  quantityChange: number;
  reason: 'import' | 'operator' | 'sale' | 'cancellation';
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
