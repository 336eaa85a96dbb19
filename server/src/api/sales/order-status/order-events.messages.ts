import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight, isolateText } from '#bidi.js';
import { formatCashAmount, formatCents } from '#money.js';
import type { Locale, LocalizedText } from '#text/localized-text.js';
import type { ArrivalWindow } from '../delivery/delivery.schema.js';
import { isLastDeliveryAttempt } from '../orders/order-actions.js';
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

/** The reason goes between body and consequences. */
interface EventMessage extends NotificationContent {
  consequences?: (LocalizedText | undefined)[];
}

const LAST_ATTEMPT_TEXT = { en: 'The next attempt is the last.', ar: 'المحاولة التالية هي الأخيرة.' };

function describeArrivalIn({ earliestAt, latestAt }: ArrivalWindow, locale: Locale): string {
  const first = DATE_FORMATS[locale].format(new Date(earliestAt));
  const last = DATE_FORMATS[locale].format(new Date(latestAt));
  return first === last
    ? { en: `The order now arrives on ${first}.`, ar: `يصل الطلب في ${first}.` }[locale]
    : { en: `The order now arrives between ${first} and ${last}.`, ar: `يصل الطلب بين ${first} و${last}.` }[
        locale
      ];
}

function describeArrival(window: ArrivalWindow | null): LocalizedText {
  return window === null
    ? { en: "We'll contact you with a new date.", ar: 'سنتواصل معك لتحديد موعد جديد.' }
    : { en: describeArrivalIn(window, 'en'), ar: describeArrivalIn(window, 'ar') };
}

export function describeLines(lines: EventLine[], locale: Locale): string {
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
    en: `The total is now ${total}: hand over ${cash}.`,
    ar: `صار المجموع ${isolateLeftToRight(total)}، فجهّز ${isolateLeftToRight(cash)}.`,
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

function createAttemptMessage(order: Order): EventMessage {
  return {
    title: { en: "We'll try again", ar: 'سنحاول التوصيل مجدداً' },
    body: {
      en: `Order ${order.number} was not delivered this time.`,
      ar: `لم يُسلَّم الطلب ${isolateLeftToRight(order.number)} هذه المرة.`,
    },
    consequences: [
      describeArrival(order.arrivalWindow),
      isLastDeliveryAttempt(order) ? LAST_ATTEMPT_TEXT : undefined,
    ],
  };
}

function listReductionConsequences(order: Order, { arrivalWindow }: OrderEventDetails): LocalizedText[] {
  return [describeAmountDue(order), ...(arrivalWindow ? [describeArrival(arrivalWindow)] : [])];
}

function createCancellationMessage(order: Order, details: OrderEventDetails): EventMessage {
  const { lines = [] } = details;
  return {
    title: { en: 'Part of your order was cancelled', ar: 'أُلغي جزء من طلبك' },
    body: {
      en: `Cancelled from order ${order.number}: ${describeLines(lines, 'en')}.`,
      ar: `ألغينا من الطلب ${isolateLeftToRight(order.number)}: ${describeLines(lines, 'ar')}.`,
    },
    consequences: listReductionConsequences(order, details),
  };
}

function createMovedOutMessage(order: Order, details: OrderEventDetails): EventMessage {
  const { lines = [] } = details;
  return {
    title: { en: 'Your order comes in two deliveries', ar: 'يصلك طلبك على دفعتين' },
    body: {
      en: `Order ${order.number} comes without: ${describeLines(lines, 'en')}.`,
      ar: `يصل الطلب ${isolateLeftToRight(order.number)} من دون: ${describeLines(lines, 'ar')}.`,
    },
    consequences: listReductionConsequences(order, details),
  };
}

function createMovedInMessage(order: Order, { linkedOrderId }: OrderEventDetails): EventMessage {
  const sourceNumber = formatOrderNumber(Number(linkedOrderId));
  return {
    title: { en: 'The rest follows, at no extra charge', ar: 'يصلك الباقي لاحقاً من دون كلفة إضافية' },
    body: {
      en: `The rest of order ${sourceNumber} is now order ${order.number}.`,
      ar: `صار باقي الطلب ${isolateLeftToRight(sourceNumber)} في الطلب ${isolateLeftToRight(order.number)}.`,
    },
    consequences: [describeAmountDue(order), describeArrival(order.arrivalWindow)],
  };
}

function createArrivalMessage({ number, arrivalWindow }: Order): EventMessage {
  return {
    title: { en: 'A new arrival date', ar: 'موعد وصول جديد' },
    body: {
      en: `The date of order ${number} has changed.`,
      ar: `تغيّر موعد الطلب ${isolateLeftToRight(number)}.`,
    },
    consequences: [describeArrival(arrivalWindow)],
  };
}

const MESSAGE_FACTORIES: Record<OrderEventKind, (order: Order, details: OrderEventDetails) => EventMessage> =
  {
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
  const { title, body, consequences = [] } = MESSAGE_FACTORIES[kind](order, details);
  const joinSentences = (locale: Locale): string =>
    [
      body[locale],
      reasonCode && REASON_TEXTS[reasonCode][locale],
      ...consequences.map((text) => text?.[locale]),
      note && isolateText(note),
    ]
      .filter(Boolean)
      .join(' ');
  return { title, body: { en: joinSentences('en'), ar: joinSentences('ar') } };
}
