import { hashWithSecretKey } from '#api/accounts/auth/hashes.js';
import { getTimestamp } from '#clock.js';
import type { AppContext } from '#context.js';
import { ApiError } from '#http/api-error.js';
import { convertUsdToCents } from '#money.js';
import type { LineItem } from '../cart/cart.js';
import { calculateSubtotalCents } from '../totals/order-totals.js';
import { listCoveredLines } from './coupon-discounts.js';
import { type CouponUse, hasCouponUse, insertCouponUse } from './coupon-uses.repository.js';
import { findCouponByCode } from './coupons.repository.js';
import type { Coupon, CouponRefusal } from './coupons.schema.js';

interface CouponClaim {
  code: string;
  userId: string;
  deliveryPhone: string | undefined;
  lines: LineItem[];
}

type CouponCheck = { coupon: Coupon; refusal: null } | { coupon: Coupon | undefined; refusal: CouponRefusal };

function createUse(
  context: AppContext,
  { id: couponId }: Coupon,
  { userId, deliveryPhone }: CouponClaim,
): CouponUse {
  const phoneHash =
    deliveryPhone === undefined ? null : hashWithSecretKey(context, `coupon-${couponId}:${deliveryPhone}`);
  return { couponId, userId, phoneHash };
}

function findRefusal(context: AppContext, coupon: Coupon, claim: CouponClaim): CouponRefusal | null {
  const coveredLines = listCoveredLines(coupon, claim.lines);
  if (hasCouponUse(context.database, createUse(context, coupon, claim))) {
    return 'already_used';
  }
  if (coupon.status !== 'running') {
    return coupon.status;
  }
  if (coveredLines.length === 0) {
    return 'other_store';
  }
  return calculateSubtotalCents(coveredLines) < convertUsdToCents(coupon.minSubtotalUsd ?? 0)
    ? 'below_minimum'
    : null;
}

export function checkCoupon(context: AppContext, claim: CouponClaim): CouponCheck {
  const coupon = findCouponByCode(context.database, claim.code, getTimestamp(context.clock));
  return coupon === undefined
    ? { coupon, refusal: 'unknown' }
    : { coupon, refusal: findRefusal(context, coupon, claim) };
}

/** Call it in the transaction that places the order, so that two shoppers cannot both take the last use. */
export function redeemCoupon(context: AppContext, claim: CouponClaim): Coupon & { useId: string } {
  context.database.assertInTransaction();
  const { coupon, refusal } = checkCoupon(context, claim);
  if (refusal !== null) {
    throw new ApiError('coupon_not_applicable', `couponCode does not apply: ${refusal}`);
  }
  return { ...coupon, useId: insertCouponUse(context.database, createUse(context, coupon, claim)) };
}
