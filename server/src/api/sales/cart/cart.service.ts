import { getReturnWindowDays } from '#api/accounts/settings/settings.repository.js';
import { type Clock, getTimestamp } from '#clock.js';
import type { Database } from '#database/database.js';
import { ApiError, requireFound } from '#http/api-error.js';
import { convertCentsToUsd } from '#money.js';
import type { StorageContext } from '#storage.js';
import { calculateArrivalWindow } from '../delivery/arrival-window.js';
import { calculateSubtotalCents, calculateWeightGrams } from '../totals/order-totals.js';
import type { Cart, CartLine, Shipment } from './cart.js';
import {
  deleteCartLineRow,
  findListedVariant,
  getCartUsage,
  listCartLines,
  updateCartLineRow,
  upsertCartLine,
} from './cart.repository.js';
import { MAX_LINE_COUNT, MAX_LINE_QUANTITY, type NewCartLine } from './cart.schema.js';

interface CartLineUpdate {
  quantity?: number;
  /** The new price that the shopper saw and accepts. */
  acceptedPriceCents?: number;
}

function getCartLine(database: Database, userId: string, lineId: string): CartLine {
  const line = listCartLines(database, userId).find(({ id }) => id === lineId);
  return requireFound(line, `cart line ${lineId}`);
}

function assertInStock(quantity: number, stock: number): void {
  if (quantity > stock) {
    throw new ApiError('insufficient_stock', `quantity ${quantity} exceeds stock ${stock}`);
  }
}

function createShipment(clock: Clock, lines: CartLine[]): Shipment {
  const listedLines = lines.filter((line) => line.isListed);
  const leadTimes = listedLines.map((line) => line.leadTime);
  return {
    lines,
    subtotalCents: calculateSubtotalCents(listedLines),
    weightGrams: calculateWeightGrams(listedLines),
    arrivalWindow: calculateArrivalWindow(clock, leadTimes),
  };
}

export function getCart({ database, clock }: StorageContext, userId: string): Cart {
  const lines = listCartLines(database, userId);
  const localLines = lines.filter((line) => line.isListed && line.isLocal);
  const foreignLines = lines.filter((line) => line.isListed && !line.isLocal);
  return {
    ...createShipment(clock, lines),
    returnWindowDays: getReturnWindowDays(database),
    separateShipments:
      localLines.length > 0 && foreignLines.length > 0
        ? { local: createShipment(clock, localLines), foreign: createShipment(clock, foreignLines) }
        : null,
  };
}

export function addCartLine(
  context: StorageContext,
  userId: string,
  { variantId, quantity }: NewCartLine,
): Cart {
  const { database, clock } = context;
  database.runTransaction(() => {
    const variant = requireFound(findListedVariant(database, variantId), `variant ${variantId}`);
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
    assertInStock(totalQuantity, variant.stock);
    upsertCartLine(database, {
      userId,
      variantId,
      quantity: totalQuantity,
      addedPriceCents: variant.priceCents,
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
  const { database } = context;
  database.runTransaction(() => {
    const line = getCartLine(database, userId, lineId);
    const { quantity = line.quantity, acceptedPriceCents } = update;

    // A decrease skips the stock check, so a quantity above the stock can be lowered one step at a time.
    if (quantity > line.quantity) {
      assertInStock(quantity, line.stock);
    }
    if (acceptedPriceCents !== undefined && acceptedPriceCents !== line.unitPriceCents) {
      throw new ApiError(
        'price_changed',
        `acceptedPriceUsd ${convertCentsToUsd(acceptedPriceCents)} is not the current price ${convertCentsToUsd(line.unitPriceCents)}`,
      );
    }
    updateCartLineRow(database, {
      id: line.id,
      quantity,
      addedPriceCents: acceptedPriceCents ?? line.addedPriceCents,
    });
  });
  return getCart(context, userId);
}

export function removeCartLine(context: StorageContext, userId: string, lineId: string): Cart {
  const { database } = context;
  database.runTransaction(() => deleteCartLineRow(database, getCartLine(database, userId, lineId).id));
  return getCart(context, userId);
}
