import { createBroadcast } from '#api/admin/broadcasts/broadcasts.service.js';
import { createProductRequest } from '#api/community/product-requests/product-requests.service.js';
import { couponInputSchema } from '#api/sales/coupons/coupons.schema.js';
import { createCoupon } from '#api/sales/coupons/coupons.service.js';
import { createPastContext, type DemoContext } from './demo-shoppers.js';

/** Sends everyone a coupon, and leaves a product request for the operator. */
export function createDemoOffers(context: DemoContext): void {
  const coupon = createCoupon(
    context,
    couponInputSchema.parse({ code: 'AHLA10', kind: 'percent', value: 10, minSubtotalUsd: 20 }),
  );
  createBroadcast(context, {
    kind: 'offer',
    storeId: null,
    title: { en: '10% off your next order', ar: 'حسم 10٪ على طلبك المقبل' },
    body: { en: 'Tap to get your code.', ar: 'اضغط لتحصل على رمزك.' },
    target: `coupons/${coupon.id}`,
  });
  createProductRequest(createPastContext(context, 6), context.shopperIds.film, {
    link: 'https://example.com/film/colour-400-36',
    photoUrl: null,
    note: 'Five rolls, if they are well within their date.',
  });
}
