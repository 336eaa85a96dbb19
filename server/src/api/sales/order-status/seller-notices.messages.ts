import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight } from '#bidi.js';
import type { Order, OrderLine } from '../orders/order.js';
import { describeLines } from './order-events.messages.js';

const NOTICES = {
  confirmed: {
    target: 'seller/orders',
    title: { en: 'A new order to prepare', ar: 'طلب جديد للتجهيز' },
    advice: { en: 'Mark it ready, and we will pick it up.', ar: 'جهّزه وأخبرنا لنمرّ ونستلمه.' },
  },
  unconfirmed: {
    target: 'seller/orders',
    title: { en: 'An order is on hold', ar: 'طلب معلّق' },
    advice: { en: "Don't prepare it until we confirm it again.", ar: 'لا تجهّزه قبل أن نؤكّده من جديد.' },
  },
  cancelled: {
    target: 'seller/orders',
    title: { en: 'Items were cancelled', ar: 'أُلغيت أغراض من طلب' },
    advice: { en: 'These are no longer needed.', ar: 'لم تعد هذه الأغراض مطلوبة.' },
  },
  undelivered: {
    target: 'seller/orders',
    title: { en: "An order couldn't be delivered", ar: 'تعذّر توصيل طلب' },
    advice: { en: "We'll contact you about these items.", ar: 'سنتواصل معك بشأن هذه الأغراض.' },
  },
  returned: {
    target: 'seller/earnings',
    title: { en: 'Items were returned', ar: 'أُرجعت أغراض' },
    advice: { en: 'Their earnings are taken off your balance.', ar: 'خُصمت أرباحها من رصيدك.' },
  },
};

export type SellerNotice = keyof typeof NOTICES;

/** Holds nothing about the shopper, and none of the order's other lines. */
export function createSellerMessage(
  notice: SellerNotice,
  { number }: Order,
  lines: OrderLine[],
): NotificationContent & { target: string } {
  const { target, title, advice } = NOTICES[notice];
  return {
    target,
    title,
    body: {
      en: `${number}: ${describeLines(lines, 'en')}. ${advice.en}`,
      ar: `الطلب ${isolateLeftToRight(number)}: ${describeLines(lines, 'ar')}. ${advice.ar}`,
    },
  };
}
