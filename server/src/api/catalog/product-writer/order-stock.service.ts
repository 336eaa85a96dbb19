import type { Database } from '#database/database.js';
import {
  adjustStock,
  countUnpurchasedUnits,
  getStockLevels,
  type StockMovement,
} from '../inventory/stock.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';

/** Moves stock for an order. A cancellation never lifts it above the supplier's, less the units still to purchase. */
export function moveOrderStock(database: Database, movement: StockMovement): void {
  const { stock, supplierStock, productId } = getStockLevels(database, movement.variantId);
  const maxIncrease =
    movement.reason === 'cancellation' && supplierStock !== null
      ? Math.max(0, supplierStock - countUnpurchasedUnits(database, movement.variantId) - stock)
      : Infinity;
  const quantityChange = Math.min(movement.quantityChange, maxIncrease);
  adjustStock(database, { ...movement, quantityChange });
  // A product's price depends on which of its variants are in stock.
  if (stock === 0 || stock + quantityChange === 0) {
    publishProductChange(database, productId);
  }
}
