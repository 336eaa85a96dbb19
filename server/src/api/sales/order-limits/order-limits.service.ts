import type { Settings } from '#api/accounts/settings/settings.schema.js';
import type { AppContext } from '#context.js';
import type { Database } from '#database/database.js';
import { ApiError } from '#http/api-error.js';
import { convertCentsToUsd, convertUsdToCents } from '#money.js';
import { isPhoneBlocked } from '../phone-history/phone-history.service.js';
import { countUnverifiedPlacedOrders, type ShopperOrderUsage } from './order-limits.repository.js';

/** What one checkout adds. */
interface NewOrders {
  orderCount: number;
  totalCents: number;
  deliveryPhone: string;
}

function assertNotBlocked(context: AppContext, phone: string | null): void {
  if (phone !== null && isPhoneBlocked(context, phone)) {
    throw new ApiError('phone_blocked', "an operator has blocked the account's phone or the address's phone");
  }
}

function assertWithinPlacedLimit({ maxPlacedOrderCount }: Settings, placedCount: number): void {
  if (placedCount > maxPlacedOrderCount) {
    throw new ApiError(
      'placed_order_limit_reached',
      `a shopper can have at most ${maxPlacedOrderCount} orders in status placed`,
    );
  }
}

function assertWithinOpenLimit(settings: Settings, usage: ShopperOrderUsage, openValueCents: number): void {
  const limitCents = usage.maxOpenValueCents ?? convertUsdToCents(settings.maxOpenOrderValueUsd);
  if (openValueCents > limitCents) {
    const limitUsd = convertCentsToUsd(limitCents);
    throw new ApiError(
      'open_order_limit_reached',
      `open orders would total ${convertCentsToUsd(openValueCents)} USD, above the limit of ${limitUsd}`,
      { limitUsd, remainingUsd: convertCentsToUsd(Math.max(0, limitCents - usage.openValueCents)) },
    );
  }
}

function assertVerificationNotRequired(database: Database, settings: Settings, openValueCents: number): void {
  const { maxUnverifiedOrderValueUsd, maxUnverifiedOrderCount } = settings;
  if (openValueCents > convertUsdToCents(maxUnverifiedOrderValueUsd)) {
    throw new ApiError(
      'phone_verification_required',
      `open orders above ${maxUnverifiedOrderValueUsd} USD need a verified phone`,
    );
  }
  if (countUnverifiedPlacedOrders(database) >= maxUnverifiedOrderCount) {
    throw new ApiError(
      'phone_verification_required',
      `${maxUnverifiedOrderCount} orders of unverified accounts already await confirmation`,
    );
  }
}

/** Verification is checked last, so that a shopper is never asked for a code and then refused. */
export function assertOrdersAllowed(
  context: AppContext,
  settings: Settings,
  usage: ShopperOrderUsage,
  newOrders: NewOrders,
): void {
  const openValueCents = usage.openValueCents + newOrders.totalCents;
  assertNotBlocked(context, usage.phone);
  assertNotBlocked(context, newOrders.deliveryPhone);
  assertWithinPlacedLimit(settings, usage.placedCount + newOrders.orderCount);
  assertWithinOpenLimit(settings, usage, openValueCents);
  if (usage.phone === null) {
    assertVerificationNotRequired(context.database, settings, openValueCents);
  }
}
