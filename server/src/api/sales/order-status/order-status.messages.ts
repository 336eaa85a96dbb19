import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight } from '#bidi.js';
import { formatCashAmount } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import { calculateCashDue, type Order } from '../orders/order.js';
import type { OrderStatus } from '../orders/orders.schema.js';

const TITLES: Record<OrderStatus, LocalizedText> = {
  placed: { en: 'Order placed', ar: 'استلمنا طلبك' },
  confirmed: { en: 'Order confirmed', ar: 'تم تأكيد طلبك' },
  purchased_from_supplier: { en: 'Purchased from the supplier', ar: 'اشترينا طلبك من المورّد' },
  in_transit: { en: 'On its way', ar: 'طلبك في الطريق' },
  arrived_lebanon: { en: 'Arrived in Lebanon', ar: 'وصل طلبك إلى لبنان' },
  out_for_delivery: { en: 'Out for delivery', ar: 'طلبك مع عامل التوصيل' },
  delivered: { en: 'Delivered', ar: 'وصلت! تم تسليم طلبك' },
  cancelled: { en: 'Order cancelled', ar: 'تم إلغاء طلبك' },
  delivery_failed: { en: "We couldn't deliver your order", ar: 'تعذّر تسليم طلبك' },
};

function createEnglishBodies(number: string, cash: string): Record<OrderStatus, string> {
  return {
    placed: `Order ${number} is in. We'll call you to confirm it.`,
    confirmed: `Order ${number} is confirmed. We're buying its items.`,
    purchased_from_supplier: `Order ${number} is being packed.`,
    in_transit: `Order ${number} has shipped.`,
    arrived_lebanon: `Order ${number} goes to the courier next.`,
    out_for_delivery: `Order ${number} is on its way to your door. Have ${cash} ready.`,
    delivered: `Order ${number} has arrived. Enjoy!`,
    cancelled: `Order ${number} is cancelled. There is nothing to pay.`,
    delivery_failed: `Order ${number} was not delivered. Contact support if you still want it.`,
  };
}

function createArabicBodies(number: string, cash: string): Record<OrderStatus, string> {
  return {
    placed: `سنتصل بك لتأكيد الطلب ${number}.`,
    confirmed: `نشتري الآن أغراض الطلب ${number}.`,
    purchased_from_supplier: `يجري توضيب الطلب ${number}.`,
    in_transit: `تم شحن الطلب ${number}.`,
    arrived_lebanon: `سنسلّم الطلب ${number} إلى عامل التوصيل قريباً.`,
    out_for_delivery: `الطلب ${number} في طريقه إلى بابك. جهّز ${cash}.`,
    delivered: `وصل الطلب ${number}. مبروك!`,
    cancelled: `أُلغي الطلب ${number}، وليس عليك أي مبلغ.`,
    delivery_failed: `لم نتمكّن من تسليم الطلب ${number}. تواصل مع الدعم إذا كنت ما زلت تريده.`,
  };
}

export function createOrderStatusMessage(order: Order): NotificationContent {
  const { number, status } = order;
  const cash = formatCashAmount(calculateCashDue(order));
  return {
    title: TITLES[status],
    body: {
      ar: createArabicBodies(isolateLeftToRight(number), isolateLeftToRight(cash))[status],
      en: createEnglishBodies(number, cash)[status],
    },
  };
}

/** The number and amount have their own lines in Arabic, because basic phones do not render bidi isolates. */
export function createDeliverySms(locale: Locale, order: Order): string {
  const { number } = order;
  const cash = formatCashAmount(calculateCashDue(order));
  return {
    ar: `وصلت: طلبك مع عامل التوصيل. جهّز المبلغ:\n${cash}\n${number}`,
    en: `Wislet: order ${number} is out for delivery. Have ${cash} ready.`,
  }[locale];
}
