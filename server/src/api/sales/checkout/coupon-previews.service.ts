import type { AppContext } from '#context.js';
import { getAddress } from '../addresses/addresses.service.js';
import { getCart } from '../cart/cart.service.js';
import { checkCoupon } from '../coupons/coupon-checks.service.js';
import { couponTermsSchema } from '../coupons/coupons.schema.js';
import { getDeliveryRate } from '../delivery/delivery.repository.js';
import { mapTotals } from '../totals/totals.mapper.js';
import type { TotalsResponse } from '../totals/totals.schema.js';
import type { CouponPreview, CouponPreviewRequest } from './checkout.schema.js';
import { planShipments } from './shipments.js';

const NO_DELIVERY_PRICING = { baseCents: 0, perKgCents: 0 };

export function previewCoupon(
  context: AppContext,
  userId: string,
  request: CouponPreviewRequest,
): CouponPreview {
  const { database } = context;
  const cart = getCart(context, userId);
  const address =
    request.addressId === undefined ? undefined : getAddress(database, userId, request.addressId);
  const deliveryPricing = address ? getDeliveryRate(database, address.governorate) : NO_DELIVERY_PRICING;
  const claim = { code: request.couponCode, userId, deliveryPhone: address?.phone, lines: cart.lines };
  const { coupon, refusal } = checkCoupon(context, claim);

  function listOrderTotals(deliverLocalItemsFirst: boolean): TotalsResponse[] {
    return refusal === null
      ? planShipments(cart, { deliveryPricing, deliverLocalItemsFirst, coupon }).map(mapTotals)
      : [];
  }

  return {
    refusal,
    coupon: coupon && couponTermsSchema.parse(coupon),
    together: listOrderTotals(false),
    localFirst: listOrderTotals(true),
  };
}
