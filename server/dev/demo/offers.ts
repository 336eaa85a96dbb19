import { sendBroadcastJob } from '#api/admin/broadcasts/broadcasts.jobs.js';
import type { BroadcastInput } from '#api/admin/broadcasts/broadcasts.schema.js';
import { type DemoContext, getDateAfter, getDemoProduct } from './context.js';
import { callAsOperator } from './route-calls.js';

const REDUCED_PRODUCT_HANDLE = 'canvas-high-tops';

function sendBroadcast(context: DemoContext, body: Partial<BroadcastInput>): void {
  const { id } = callAsOperator(context, 'createBroadcast', { body });
  // The job runner starts only after the history, and would date the notifications today.
  void sendBroadcastJob.runJob(context, { broadcastId: id });
}

function offerWelcomeCoupon(context: DemoContext): void {
  const body = { code: 'AHLA10', kind: 'percent', value: 10, minSubtotalUsd: 20 };
  const { id } = callAsOperator(context, 'createCoupon', { body });
  context.clock.scheduleAction([-1, 17], () =>
    sendBroadcast(context, {
      kind: 'offer',
      title: { en: '10% off your next order', ar: 'حسم 10٪ على طلبك المقبل' },
      body: { en: 'Tap to get your code.', ar: 'اضغط لتحصل على رمزك.' },
      target: `coupons/${id}`,
    }),
  );
}

function offerFreeDelivery(context: DemoContext): void {
  const body = { code: 'TAWSIL', kind: 'free_delivery', maxUseCount: 50, endsAt: getDateAfter(context, 7) };
  const { id } = callAsOperator(context, 'createCoupon', { body });
  sendBroadcast(context, {
    kind: 'offer',
    title: { en: 'Free delivery for a week', ar: 'توصيل مجاني لمدة أسبوع' },
    body: { en: 'For the first 50 orders.', ar: 'لأول 50 طلباً.' },
    target: `coupons/${id}`,
  });
}

/** The test shopper has saved the product, and so gets an alert. */
function reducePrice(context: DemoContext): void {
  const { id, storeId, variants } = getDemoProduct(context, REDUCED_PRODUCT_HANDLE);
  const changes = variants.map((variant) => ({
    id: variant.id,
    priceUsd: 23,
    compareAtPriceUsd: variant.priceUsd,
  }));
  callAsOperator(context, 'changeVariants', { id, body: { variants: changes } });
  sendBroadcast(context, {
    kind: 'update',
    storeId,
    title: { en: 'New prices at Stride Lab', ar: 'أسعار جديدة في Stride Lab' },
    body: { en: 'Selected shoes now cost less.', ar: 'أحذية مختارة بسعر أقل.' },
    target: `stores/${storeId}`,
  });
}

export function scheduleOffers(context: DemoContext): void {
  context.clock.scheduleAction([-35, 10], () => offerWelcomeCoupon(context));
  context.clock.scheduleAction([-18, 10], () => offerFreeDelivery(context));
  context.clock.scheduleAction([0, 10], () => reducePrice(context));
}
