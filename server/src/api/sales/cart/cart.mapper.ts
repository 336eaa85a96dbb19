import { pickVariantSummary } from '#api/catalog/products/variant-summary.js';
import { convertCentsToUsd } from '#money.js';
import { type Cart, type CartLine, findLineIssue } from './cart.js';
import type { CartLineResponse, CartResponse } from './cart.schema.js';

export function mapCartLine(line: CartLine): CartLineResponse {
  return {
    id: line.id,
    ...pickVariantSummary(line),
    storeId: line.storeId,
    storeName: line.storeName,
    quantity: line.quantity,
    stock: line.stock,
    weightGrams: line.weightGrams,
    unitPriceUsd: convertCentsToUsd(line.unitPriceCents),
    addedPriceUsd: convertCentsToUsd(line.addedPriceCents),
    issue: findLineIssue(line),
    addedAt: line.addedAt,
  };
}

export function mapCart(cart: Cart): CartResponse {
  return {
    lines: cart.lines.map(mapCartLine),
    subtotalUsd: convertCentsToUsd(cart.subtotalCents),
    totalWeightGrams: cart.weightGrams,
    arrivalWindow: cart.arrivalWindow,
  };
}
