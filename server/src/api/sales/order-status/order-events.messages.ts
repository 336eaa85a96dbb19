import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight, isolateText } from '#bidi.js';
import { formatCashAmount, formatCents } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import type { EventLine, OrderEvent, OrderEventDetails } from '../orders/order-events.js';
import { formatOrderNumber } from '../orders/order-numbers.js';
import { REASON_TEXTS } from '../orders/order-reasons.js';
import { calculateCashDue, type Order } from '../orders/order.js';
import type { OrderEventKind } from '../orders/orders.schema.js';
import { createOrderStatusMessage } from './order-status.messages.js';

const MAX_NAMED_LINE_COUNT = 3;

const DATE_OPTIONS = { timeZone: 'Asia/Beirut', day: 'numeric', month: 'long' } as const;
const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', DATE_OPTIONS),
  ar: new Intl.DateTimeFormat('ar-LB-u-nu-latn', DATE_OPTIONS),
};

function describeArrival(window: ArrivalWindow | null, locale: Locale): string {
  if (window === null) {
    return { en: "We'll contact you with a new date.", ar: 'سنتواصل معك لتحديد موعد جديد.' }[locale];
  }
  const first = DATE_FORMATS[locale].format(new Date(window.earliestAt));
  const last = DATE_FORMATS[locale].format(new Date(window.latestAt));
  return first === last
    ? { en: `It now arrives on ${first}.`, ar: `يصل في ${first}.` }[locale]
    : { en: `It now arrives between ${first} and ${last}.`, ar: `يصل بين ${first} و${last}.` }[locale];
}

function describeLines(lines: EventLine[], locale: Locale): string {
  const names = lines.map(({ title, quantity }) => {
    const name = isolateText(title[locale] || title.en || title.ar);
    return quantity === 1 ? name : `${name} (${quantity})`;
  });
  const shownNames =
    names.length > MAX_NAMED_LINE_COUNT ? [...names.slice(0, MAX_NAMED_LINE_COUNT), '…'] : names;
  return shownNames.join({ en: ', ', ar: '، ' }[locale]);
}

function describeAmountDue(order: Order): LocalizedText {
  const total = formatCents(order.totalCents);
  const cash = formatCashAmount(calculateCashDue(order));
  return {
    en: `Its total is now ${total}: hand over ${cash}.`,
    ar: `صار إجماليه ${isolateLeftToRight(total)}، فجهّز ${isolateLeftToRight(cash)}.`,
  };
}

function createRevertMessage(order: Order): NotificationContent {
  const { title } = createOrderStatusMessage(order);
  return {
    title: { en: 'A correction to your order', ar: 'تصحيح في حالة طلبك' },
    body: {
      en: `Order ${order.number} is back at “${title.en}”.`,
      ar: `عاد الطلب ${isolateLeftToRight(order.number)} إلى حالة «${title.ar}».`,
    },
  };
}

function createAttemptMessage({ number, arrivalWindow }: Order): NotificationContent {
  return {
    title: { en: "We'll try again", ar: 'سنحاول التوصيل مجدداً' },
    body: {
      en: `Order ${number} was not delivered this time. ${describeArrival(arrivalWindow, 'en')}`,
      ar: `لم يُسلَّم الطلب ${isolateLeftToRight(number)} هذه المرة. ${describeArrival(arrivalWindow, 'ar')}`,
    },
  };
}

function createCancellationMessage(order: Order, { lines = [] }: OrderEventDetails): NotificationContent {
  const amountDue = describeAmountDue(order);
  return {
    title: { en: 'Part of your order was cancelled', ar: 'أُلغي جزء من طلبك' },
    body: {
      en: `Cancelled from order ${order.number}: ${describeLines(lines, 'en')}. ${amountDue.en}`,
      ar: `ألغينا من الطلب ${isolateLeftToRight(order.number)}: ${describeLines(lines, 'ar')}. ${amountDue.ar}`,
    },
  };
}

function createMovedOutMessage(order: Order, { lines = [] }: OrderEventDetails): NotificationContent {
  const amountDue = describeAmountDue(order);
  return {
    title: { en: 'Your order comes in two deliveries', ar: 'يصلك طلبك على دفعتين' },
    body: {
      en: `Order ${order.number} comes without: ${describeLines(lines, 'en')}. ${amountDue.en}`,
      ar: `يصل الطلب ${isolateLeftToRight(order.number)} من دون: ${describeLines(lines, 'ar')}. ${amountDue.ar}`,
    },
  };
}

function createMovedInMessage(order: Order, { linkedOrderId }: OrderEventDetails): NotificationContent {
  const { number, arrivalWindow } = order;
  const sourceNumber = formatOrderNumber(Number(linkedOrderId));
  const amountDue = describeAmountDue(order);
  return {
    title: { en: 'The rest follows, at no extra charge', ar: 'يصلك الباقي لاحقاً من دون كلفة إضافية' },
    body: {
      en: `The rest of order ${sourceNumber} is now order ${number}. ${amountDue.en} ${describeArrival(arrivalWindow, 'en')}`,
      ar: `صار باقي الطلب ${isolateLeftToRight(sourceNumber)} في الطلب ${isolateLeftToRight(number)}. ${amountDue.ar} ${describeArrival(arrivalWindow, 'ar')}`,
    },
  };
}

function createArrivalMessage({ number, arrivalWindow }: Order): NotificationContent {
  return {
    title: { en: 'A new arrival date', ar: 'موعد وصول جديد' },
    body: {
      en: `The date of order ${number} has changed. ${describeArrival(arrivalWindow, 'en')}`,
      ar: `تغيّر موعد الطلب ${isolateLeftToRight(number)}. ${describeArrival(arrivalWindow, 'ar')}`,
    },
  };
}

const MESSAGE_FACTORIES: Record<
  OrderEventKind,
  (order: Order, details: OrderEventDetails) => NotificationContent
> = {
  status_changed: createOrderStatusMessage,
  status_reverted: createRevertMessage,
  delivery_attempted: createAttemptMessage,
  lines_cancelled: createCancellationMessage,
  lines_moved_out: createMovedOutMessage,
  lines_moved_in: createMovedInMessage,
  arrival_revised: createArrivalMessage,
};

/** order is as event left it. */
export function createOrderEventMessage(order: Order, event: OrderEvent): NotificationContent {
  const { kind, details, reasonCode, note } = event;
  const { title, body } = MESSAGE_FACTORIES[kind](order, details);
  const appendReason = (locale: Locale): string =>
    [body[locale], reasonCode && REASON_TEXTS[reasonCode][locale], note && isolateText(note)]
      .filter(Boolean)
      .join(' ');
  return { title, body: { en: appendReason('en'), ar: appendReason('ar') } };
}
