import type { Database } from '#database/database.js';
import {
  adjustStock,
  countUnpurchasedUnits,
  getStockLevels,
  setSupplierStock,
  type StockMovement,
} from '../inventory/stock.repository.js';
import { publishProductChange } from '../products/product-publishing.service.js';
import { findSearchableText } from '../search-index/search-indexing.repository.js';

/** Units of one variant in one order. */
export interface OrderedUnits extends Pick<StockMovement, 'variantId' | 'createdAt'> {
  orderId: string;
  quantity: number;
}

function moveStock(database: Database, movement: StockMovement): void {
  const { stock, productId } = getStockLevels(database, movement.variantId);
  adjustStock(database, movement);
  // A product's price depends on which of its variants are in stock. Its searchable text does not.
  if (stock === 0 || stock + movement.quantityChange === 0) {
    publishProductChange(database, productId, findSearchableText(database, productId));
  }
}

export function takeSoldUnits(database: Database, units: OrderedUnits): void {
  moveStock(database, { ...units, reason: 'sale', quantityChange: -units.quantity });
}

/**
 * Never lifts the stock above the supplier's, less the units still to purchase. Call it after the order is
 * updated, so that the cancelled units are not counted among those.
 */
export function releaseCancelledUnits(database: Database, units: OrderedUnits): void {
  const { stock, supplierStock } = getStockLevels(database, units.variantId);
  const maxIncrease =
    supplierStock === null
      ? Infinity
      : Math.max(0, supplierStock - countUnpurchasedUnits(database, units.variantId) - stock);
  moveStock(database, {
    ...units,
    reason: 'cancellation',
    quantityChange: Math.min(units.quantity, maxIncrease),
  });
}

/** The supplier's stock becomes 0 too, so that cancelling another order does not put the variant back on sale. */
export function clearUnavailableStock(database: Database, units: OrderedUnits): void {
  const { stock } = getStockLevels(database, units.variantId);
  setSupplierStock(database, units.variantId, 0);
  moveStock(database, { ...units, reason: 'supplier_unavailable', quantityChange: -stock });
}

/** For goods that came back to the shop. They add to the supplier's stock, so that a cancellation can release them. */
export function restockReturnedUnits(database: Database, units: OrderedUnits): void {
  const { supplierStock } = getStockLevels(database, units.variantId);
  if (supplierStock !== null) {
    setSupplierStock(database, units.variantId, supplierStock + units.quantity);
  }
  moveStock(database, { ...units, reason: 'restock', quantityChange: units.quantity });
}
