import type { VariantSummary } from '#api/catalog/products/variant-summary.js';
import type { LeadTime } from '../delivery/arrival-window.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { PricedLine } from '../totals/order-totals.js';

/** What a cart line and an order line share. */
export interface LineItem extends VariantSummary, PricedLine {
  storeId: string;
  storeName: string;
  /** The store is in Lebanon. */
  isLocal: boolean;
  returnsOnlyIfFaulty: boolean;
}

/** unitPriceCents is the variant's current price. */
export interface CartLine extends LineItem {
  id: string;
  /** The price that the shopper last accepted. */
  addedPriceCents: number;
  stock: number;
  isListed: boolean;
  leadTime: LeadTime;
  addedAt: string;
}

/** Lines that travel together. The subtotal, weight and window leave out those that are not listed. */
export interface Shipment {
  lines: CartLine[];
  subtotalCents: number;
  weightGrams: number;
  arrivalWindow: ArrivalWindow | null;
}

export interface Cart extends Shipment {
  returnWindowDays: number;
  /** null unless the cart mixes Lebanese and foreign stores. */
  separateShipments: { local: Shipment; foreign: Shipment } | null;
}

/** Returns why line cannot be ordered, or null if it can. */
export function findLineIssue(line: CartLine): 'unavailable' | 'insufficient_stock' | 'price_changed' | null {
  if (!line.isListed) {
    return 'unavailable';
  }
  if (line.quantity > line.stock) {
    return 'insufficient_stock';
  }
  return line.unitPriceCents === line.addedPriceCents ? null : 'price_changed';
}
