import { pickVariantSummary } from '#api/catalog/products/variant-summary.js';
import { convertCentsToUsd } from '#money.js';
import { type Cart, type CartLine, findLineIssue, type Shipment } from './cart.js';
import type { CartLineResponse, CartResponse, ShipmentResponse } from './cart.schema.js';

export function mapCartLine(line: CartLine): CartLineResponse {
  return {
    id: line.id,
    ...pickVariantSummary(line),
    storeId: line.storeId,
    storeName: line.storeName,
    isLocal: line.isLocal,
    returnsOnlyIfFaulty: line.returnsOnlyIfFaulty,
    quantity: line.quantity,
    stock: line.stock,
    weightGrams: line.weightGrams,
    unitPriceUsd: convertCentsToUsd(line.unitPriceCents),
    addedPriceUsd: convertCentsToUsd(line.addedPriceCents),
    issue: findLineIssue(line),
    addedAt: line.addedAt,
  };
}

function mapShipment(shipment: Shipment): ShipmentResponse {
  return {
    subtotalUsd: convertCentsToUsd(shipment.subtotalCents),
    totalWeightGrams: shipment.weightGrams,
    arrivalWindow: shipment.arrivalWindow,
  };
}

export function mapCart({ separateShipments, ...cart }: Cart): CartResponse {
  return {
    lines: cart.lines.map(mapCartLine),
    ...mapShipment(cart),
    returnWindowDays: cart.returnWindowDays,
    separateShipments: separateShipments && {
      local: mapShipment(separateShipments.local),
      foreign: mapShipment(separateShipments.foreign),
    },
  };
}
