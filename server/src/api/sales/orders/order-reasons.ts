import type { LocalizedText } from '#text/localized-text.js';

/** What the shopper reads for each reason code. */
export const REASON_TEXTS = {
  supplier_unavailable: { en: 'The supplier no longer has it.', ar: 'نفدت الكمية لدى المورّد.' },
  shopper_request: { en: 'At your request.', ar: 'بناءً على طلبك.' },
  lost_or_damaged: { en: 'It was lost or damaged on the way.', ar: 'فُقدت الشحنة أو تضرّرت في الطريق.' },
  not_reachable: { en: "We couldn't reach you by phone.", ar: 'لم نتمكّن من الاتصال بك.' },
  not_confirmed: { en: "We couldn't confirm it with you in time.", ar: 'لم نتمكّن من تأكيده معك ضمن المهلة.' },
  duplicate_order: { en: 'It repeats another order of yours.', ar: 'الطلب مكرّر.' },
  refused_at_door: { en: 'It was refused at the door.', ar: 'رُفض استلامه عند الباب.' },
  address_not_found: { en: "The courier couldn't find the address.", ar: 'لم يجد عامل التوصيل العنوان.' },
  never_at_home: { en: 'Nobody was there to receive it.', ar: 'لم نجد من يستلمه.' },
  absent: { en: 'Nobody was at the address.', ar: 'لم نجد أحداً في العنوان.' },
  postponed: { en: 'You asked for another day.', ar: 'طلبت التوصيل في يوم آخر.' },
  supplier_delay: { en: 'The supplier is running late.', ar: 'تأخّر المورّد.' },
  shipping_delay: { en: 'Shipping is taking longer than planned.', ar: 'يستغرق الشحن وقتاً أطول من المتوقع.' },
  customs_delay: { en: 'It is held at customs.', ar: 'تأخّرت الشحنة في الجمارك.' },
  ahead_of_schedule: { en: 'It is moving faster than planned.', ar: 'الشحنة أسرع من المتوقع.' },
  agreed_with_shopper: { en: 'As agreed with you.', ar: 'كما اتفقنا معك.' },
  marked_by_mistake: { en: 'We updated it by mistake.', ar: 'حدّثنا حالته عن طريق الخطأ.' },
} satisfies Record<string, LocalizedText>;

export type ReasonCode = keyof typeof REASON_TEXTS;

/** The reasons that an operator can give for each kind of change. */
export const REASON_CODES = {
  cancellation: [
    'shopper_request',
    'supplier_unavailable',
    'not_reachable',
    'duplicate_order',
    'lost_or_damaged',
  ],
  lineCancellation: ['supplier_unavailable', 'shopper_request', 'lost_or_damaged'],
  deliveryAttempt: ['absent', 'postponed'],
  deliveryFailure: [
    'refused_at_door',
    'never_at_home',
    'not_reachable',
    'address_not_found',
    'lost_or_damaged',
  ],
  split: ['supplier_delay', 'shipping_delay', 'customs_delay', 'shopper_request'],
  arrivalRevision: [
    'supplier_delay',
    'shipping_delay',
    'customs_delay',
    'ahead_of_schedule',
    'agreed_with_shopper',
  ],
  revert: ['marked_by_mistake'],
} as const satisfies Record<string, ReasonCode[]>;

export interface Reason<Code = ReasonCode> {
  reasonCode: Code | null;
  /** An operator's free text. The shopper reads it untranslated. */
  note: string | null;
}

export const NO_REASON: Reason = { reasonCode: null, note: null };

/** A request's reason that is not one of codes is free text. */
export function parseReason<Code extends string>(
  { reason, note }: { reason?: string; note?: string },
  codes: readonly Code[],
): Reason<Code> {
  const reasonCode = codes.find((code) => code === reason) ?? null;
  const texts = reasonCode === null ? [reason, note] : [note];
  return { reasonCode, note: texts.filter(Boolean).join(' ') || null };
}
