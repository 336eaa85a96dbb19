import { mapVariantSummaryRow } from '#api/catalog/products/variant-summary.js';
import { getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import type { StorageContext } from '#storage.js';
import { calculateArrivalWindow, DEFAULT_WEIGHT_GRAMS } from '../delivery/delivery.service.js';
import {
  type CartLineRow,
  deleteCartLineRow,
  findVariantOffer,
  getCartUsage,
  listCartLineRows,
  updateCartLineRow,
  upsertCartLine,
} from './cart.repository.js';
import {
  type Cart,
  type CartLine,
  type CartLineUpdate,
  MAX_LINE_QUANTITY,
  type NewCartLine,
} from './cart.schema.js';

const MAX_LINE_COUNT = 100;

function findLineIssue(row: CartLineRow): CartLine['issue'] {
  if (row.isForSale === 0) {
    return 'unavailable';
  }
  if (row.quantity > row.stock) {
    return 'insufficient_stock';
  }
  return row.priceCents === row.addedPriceCents ? null : 'price_changed';
}

function mapCartLineRow(row: CartLineRow): CartLine {
  return {
    id: String(row.id),
    ...mapVariantSummaryRow(row),
    storeId: String(row.storeId),
    storeName: row.storeName,
    quantity: row.quantity,
    stock: row.stock,
    weightGrams: row.weightGrams ?? DEFAULT_WEIGHT_GRAMS,
    unitPriceUsd: convertCentsToUsd(row.priceCents),
    addedPriceUsd: convertCentsToUsd(row.addedPriceCents),
    issue: findLineIssue(row),
    addedAt: row.addedAt,
  };
}

function getCartLineRow(database: Database, userId: string, lineId: string): CartLineRow {
  const row = listCartLineRows(database, userId).find(({ id }) => String(id) === lineId);
  return requireFound(row, `cart line ${lineId}`);
}

function assertInStock(quantity: number, stock: number): void {
  if (quantity > stock) {
    throw new ApiError('insufficient_stock', `quantity ${quantity} exceeds stock ${stock}`);
  }
}

export function getCart({ database, clock }: StorageContext, userId: string): Cart {
  const rows = listCartLineRows(database, userId);
  const rowsForSale = rows.filter((row) => row.isForSale === 1);
  return {
    lines: rows.map(mapCartLineRow),
    subtotalUsd: convertCentsToUsd(rowsForSale.reduce((sum, row) => sum + row.priceCents * row.quantity, 0)),
    totalWeightGrams: rowsForSale.reduce(
      (sum, row) => sum + (row.weightGrams ?? DEFAULT_WEIGHT_GRAMS) * row.quantity,
      0,
    ),
    arrivalWindow: calculateArrivalWindow(clock, rowsForSale),
  };
}

export function addCartLine(
  context: StorageContext,
  userId: string,
  { variantId, quantity }: NewCartLine,
): Cart {
  const { database, clock } = context;
  database.runTransaction(() => {
    const offer = requireFound(findVariantOffer(database, variantId), `variant ${variantId}`);
    const { lineCount, variantQuantity } = getCartUsage(database, userId, variantId);
    const totalQuantity = variantQuantity + quantity;
    if (variantQuantity === 0 && lineCount >= MAX_LINE_COUNT) {
      throw new ApiError('cart_full', `a cart holds at most ${MAX_LINE_COUNT} lines`);
    }
    if (totalQuantity > MAX_LINE_QUANTITY) {
      throw new ApiError(
        'quantity_limit_reached',
        `line quantity must be at most ${MAX_LINE_QUANTITY}, would be ${totalQuantity}`,
      );
    }
    assertInStock(totalQuantity, offer.stock);
    upsertCartLine(database, {
      userId,
      variantId,
      quantity: totalQuantity,
      addedPriceCents: offer.priceCents,
      addedAt: getTimestamp(clock),
    });
  });
  return getCart(context, userId);
}

export function updateCartLine(
  context: StorageContext,
  userId: string,
  lineId: string,
  update: CartLineUpdate,
): Cart {
  const row = getCartLineRow(context.database, userId, lineId);
  const { quantity = row.quantity, acceptedPriceUsd } = update;
  // Lowering is always allowed, so that a stepper can walk down to the remaining stock.
  if (quantity > row.quantity) {
    assertInStock(quantity, row.stock);
  }
  if (acceptedPriceUsd !== undefined && convertUsdToCents(acceptedPriceUsd) !== row.priceCents) {
    throw new ApiError(
      'price_changed',
      `acceptedPriceUsd ${acceptedPriceUsd} is not the current price ${convertCentsToUsd(row.priceCents)}`,
    );
  }
  const addedPriceCents = acceptedPriceUsd === undefined ? row.addedPriceCents : row.priceCents;
  updateCartLineRow(context.database, { id: row.id, quantity, addedPriceCents });
  return getCart(context, userId);
}

export function removeCartLine(context: StorageContext, userId: string, lineId: string): Cart {
  deleteCartLineRow(context.database, getCartLineRow(context.database, userId, lineId).id);
  return getCart(context, userId);
}
