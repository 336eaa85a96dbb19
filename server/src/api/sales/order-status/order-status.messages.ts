import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight } from '#bidi.js';
import { formatCashAmount } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import { calculateCashDue, isOrderLocal, type Order } from '../orders/order.js';
import type { OrderStatus } from '../orders/orders.schema.js';

const NOTHING_TO_PAY = { en: 'There is nothing to pay.', ar: 'ليس عليك أي مبلغ.' };
const PICKUP = {
  en: 'Give the courier what you are returning. There is nothing to pay.',
  ar: 'سلّم عامل التوصيل ما تريد إرجاعه. ليس عليك أي مبلغ.',
};

function describePayment(order: Order): LocalizedText {
  if (order.pickupLines.length > 0) {
    return PICKUP;
  }
  const cash = formatCashAmount(calculateCashDue(order));
  return order.totalCents === 0
    ? NOTHING_TO_PAY
    : { en: `Have ${cash} ready.`, ar: `جهّز ${isolateLeftToRight(cash)}.` };
}

function createStatusMessages(
  number: string,
  payment: LocalizedText,
): Record<OrderStatus, NotificationContent> {
  const arNumber = isolateLeftToRight(number);
  return {
    placed: {
      title: { en: 'Order placed', ar: 'استلمنا طلبك' },
      body: {
        en: `Order ${number} is in. We'll call you to confirm it.`,
        ar: `سنتصل بك لتأكيد الطلب ${arNumber}.`,
      },
    },
    confirmed: {
      title: { en: 'Order confirmed', ar: 'تم تأكيد طلبك' },
      body: {
        en: `Order ${number} is confirmed. We're buying its items.`,
        ar: `نشتري الآن أغراض الطلب ${arNumber}.`,
      },
    },
    purchased_from_supplier: {
      title: { en: 'Purchased from the supplier', ar: 'اشترينا طلبك من المورّد' },
      body: { en: `Order ${number} is being packed.`, ar: `يجري توضيب الطلب ${arNumber}.` },
    },
    in_transit: {
      title: { en: 'On its way', ar: 'طلبك في الطريق' },
      body: { en: `Order ${number} has shipped.`, ar: `تم شحن الطلب ${arNumber}.` },
    },
    arrived_lebanon: {
      title: { en: 'Arrived in Lebanon', ar: 'وصل طلبك إلى لبنان' },
      body: {
        en: `Order ${number} goes to the courier next.`,
        ar: `سنسلّم الطلب ${arNumber} إلى عامل التوصيل قريباً.`,
      },
    },
    out_for_delivery: {
      title: { en: 'Out for delivery', ar: 'طلبك مع عامل التوصيل' },
      body: {
        en: `Order ${number} is on its way to your door. ${payment.en}`,
        ar: `الطلب ${arNumber} في طريقه إلى بابك. ${payment.ar}`,
      },
    },
    delivered: {
      title: { en: 'Delivered', ar: 'وصلت! تم تسليم طلبك' },
      body: { en: `Order ${number} has arrived. Enjoy!`, ar: `وصل الطلب ${arNumber}. مبروك!` },
    },
    cancelled: {
      title: { en: 'Order cancelled', ar: 'تم إلغاء طلبك' },
      body: {
        en: `Order ${number} is cancelled. There is nothing to pay.`,
        ar: `أُلغي الطلب ${arNumber}، وليس عليك أي مبلغ.`,
      },
    },
    delivery_failed: {
      title: { en: "We couldn't deliver your order", ar: 'تعذّر تسليم طلبك' },
      body: {
        en: `Order ${number} was not delivered, so there is nothing to pay. Contact support if you still want it.`,
        ar: `لم نتمكّن من تسليم الطلب ${arNumber}، وليس عليك أي مبلغ. تواصل مع الدعم إذا كنت ما زلت تريده.`,
      },
    },
  };
}

export function createOrderStatusMessage(order: Order): NotificationContent {
  const message = createStatusMessages(order.number, describePayment(order))[order.status];
  if (order.status === 'placed' && order.exchangedReturnId !== null) {
    return { ...message, title: { en: 'Your replacement is ordered', ar: 'طلبنا لك البديل' } };
  }
  return order.status === 'arrived_lebanon' && isOrderLocal(order)
    ? { ...message, title: { en: 'Ready for delivery', ar: 'طلبك جاهز للتوصيل' } }
    : message;
}

/** The number and amount have their own lines in Arabic, because basic phones do not render bidi isolates. */
export function createDeliverySms(locale: Locale, order: Order): string {
  const { number } = order;
  const cash = formatCashAmount(calculateCashDue(order));
  const arabicPayment = order.totalCents === 0 ? describePayment(order).ar : `جهّز المبلغ:\n${cash}`;
  return {
    ar: `وصلت: طلبك مع عامل التوصيل. ${arabicPayment}\n${number}`,
    en: `Wislet: order ${number} is out for delivery. ${describePayment(order).en}`,
  }[locale];
}
