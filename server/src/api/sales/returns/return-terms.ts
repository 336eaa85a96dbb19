import { z } from 'zod';
import type { Role } from '#roles.js';
import type { LocalizedText } from '#text/localized-text.js';

export const returnStatusSchema = z
  .enum(['requested', 'approved', 'received', 'completed', 'rejected', 'cancelled'])
  .meta({ id: 'ReturnStatus' });
export type ReturnStatus = z.infer<typeof returnStatusSchema>;

export const returnReasonSchema = z
  .enum(['wrong_size', 'changed_mind', 'damaged', 'wrong_item'])
  .meta({ id: 'ReturnReason' });
export type ReturnReason = z.infer<typeof returnReasonSchema>;

/** The statuses to which each role may move a return. From approved to completed, the shopper keeps the items. */
export const RETURN_TRANSITIONS: Record<ReturnStatus, Record<Role, ReturnStatus[]>> = {
  requested: { operator: ['approved', 'rejected'], shopper: ['cancelled'] },
  approved: { operator: ['received', 'completed'], shopper: ['cancelled'] },
  received: { operator: ['completed'], shopper: [] },
  completed: { operator: [], shopper: [] },
  rejected: { operator: [], shopper: [] },
  cancelled: { operator: [], shopper: [] },
};

/** What the shopper reads for each reason that a step of a return can have. */
export const RETURN_STEP_REASON_TEXTS = {
  item_used: { en: 'The item has been used, washed or altered.', ar: 'الغرض مستعمل أو مغسول أو معدَّل.' },
  no_fault_found: { en: "We couldn't find the fault that you described.", ar: 'لم نجد العيب الذي وصفته.' },
  photos_needed: {
    en: 'We need photos of the fault. Please ask again with them.',
    ar: 'نحتاج إلى صور للعيب. أعد الطلب وأرفقها.',
  },
  outside_policy: { en: "It doesn't meet our return policy.", ar: 'لا تنطبق عليه شروط الإرجاع.' },
  exchange_unavailable: {
    en: 'The replacement is not available, so you get a refund.',
    ar: 'البديل غير متوفر، لذلك نعيد لك المبلغ.',
  },
  exchange_not_delivered: {
    en: 'The replacement was not delivered, so you get a refund.',
    ar: 'لم يُسلَّم البديل، لذلك نعيد لك المبلغ.',
  },
} satisfies Record<string, LocalizedText>;
export type ReturnStepReasonCode = keyof typeof RETURN_STEP_REASON_TEXTS;

export const REJECTION_REASON_CODES = [
  'item_used',
  'no_fault_found',
  'photos_needed',
  'outside_policy',
] as const;

export function isFaultReason(reason: ReturnReason): boolean {
  return reason === 'damaged' || reason === 'wrong_item';
}
