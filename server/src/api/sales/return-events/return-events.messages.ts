import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight, isolateText } from '#bidi.js';
import { formatCashAmount, formatCents } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import type { PaymentMethod } from '../payments/payment.js';
import { mapMoney } from '../payments/payments.mapper.js';
import { RETURN_STEP_REASON_TEXTS, type ReturnStatus } from '../returns/return-terms.js';
import {
  formatReturnNumber,
  isReturnInEffect,
  type OrderReturn,
  type ReturnEvent,
} from '../returns/return.js';

const METHOD_PHRASES: Record<PaymentMethod, LocalizedText> = {
  cash: { en: 'in cash', ar: 'نقداً' },
  whish: { en: 'through Whish', ar: 'عبر Whish' },
  omt: { en: 'through OMT', ar: 'عبر OMT' },
};

const FAILED_EXCHANGE_TITLE = { en: 'Your exchange is now a refund', ar: 'نعيد لك المبلغ بدل التبديل' };

function createStatusMessages(number: string): Record<ReturnStatus, NotificationContent> {
  const arNumber = isolateLeftToRight(number);
  return {
    requested: {
      title: { en: 'Return requested', ar: 'استلمنا طلب الإرجاع' },
      body: { en: `We're reviewing return ${number}.`, ar: `نراجع الآن طلب الإرجاع ${arNumber}.` },
    },
    approved: {
      title: { en: 'Return approved', ar: 'وافقنا على الإرجاع' },
      body: { en: `We'll call you to arrange return ${number}.`, ar: `سنتصل بك لترتيب الإرجاع ${arNumber}.` },
    },
    received: {
      title: { en: 'We have your return', ar: 'وصلنا ما أرجعته' },
      body: { en: `Return ${number} is with us.`, ar: `استلمنا أغراض الإرجاع ${arNumber}.` },
    },
    completed: {
      title: { en: 'Return completed', ar: 'اكتمل الإرجاع' },
      body: { en: `Return ${number} is complete.`, ar: `أنهينا طلب الإرجاع ${arNumber}.` },
    },
    rejected: {
      title: { en: "We can't accept this return", ar: 'تعذّر قبول الإرجاع' },
      body: { en: `Return ${number} was declined.`, ar: `لم نقبل طلب الإرجاع ${arNumber}.` },
    },
    cancelled: {
      title: { en: 'Return cancelled', ar: 'أُلغي الإرجاع' },
      body: {
        en: `Return ${number} is cancelled, so you keep the items.`,
        ar: `أُلغي طلب الإرجاع ${arNumber}، وتبقى الأغراض معك.`,
      },
    },
  };
}

function describeRefund(orderReturn: OrderReturn): LocalizedText | undefined {
  const payment = orderReturn.payments.at(-1);
  if (orderReturn.status === 'completed' && payment !== undefined) {
    const amount = formatCashAmount(mapMoney(payment));
    const method = METHOD_PHRASES[payment.method];
    return {
      en: `We refunded ${amount} ${method.en}.`,
      ar: `أعدنا لك ${isolateLeftToRight(amount)} ${method.ar}.`,
    };
  }
  const owed = formatCents(orderReturn.owedCents);
  return isReturnInEffect(orderReturn) && orderReturn.owedCents > 0
    ? { en: `The refund is ${owed}.`, ar: `المبلغ المسترد ${isolateLeftToRight(owed)}.` }
    : undefined;
}

function describeExchange({ status, exchangeOrderId, lines }: OrderReturn): LocalizedText | undefined {
  if (status !== 'approved' || lines.every(({ exchange }) => exchange === null)) {
    return undefined;
  }
  const number = formatOrderNumber(Number(exchangeOrderId));
  return {
    en: `Order ${number} brings the replacement, with nothing to pay.`,
    ar: `يصلك البديل في الطلب ${isolateLeftToRight(number)} من دون أي مبلغ.`,
  };
}

/** orderReturn is as event left it. */
export function createReturnMessage(
  orderReturn: OrderReturn,
  { reasonCode, note }: ReturnEvent,
): NotificationContent {
  const { title, body } = createStatusMessages(formatReturnNumber(orderReturn.id))[orderReturn.status];
  const sentences = [
    body,
    reasonCode && RETURN_STEP_REASON_TEXTS[reasonCode],
    describeRefund(orderReturn),
    describeExchange(orderReturn),
  ];
  const joinSentences = (locale: Locale): string =>
    [...sentences.map((sentence) => sentence?.[locale]), note && isolateText(note)].filter(Boolean).join(' ');
  return {
    title: reasonCode === 'exchange_not_delivered' ? FAILED_EXCHANGE_TITLE : title,
    body: { en: joinSentences('en'), ar: joinSentences('ar') },
  };
}
