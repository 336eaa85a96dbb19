import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateText } from '#bidi.js';
import type { LocalizedText } from '#text/localized-text.js';
import type { Submission } from './submissions.repository.js';

const TITLES = {
  product: {
    approved: { en: 'Your product is approved', ar: 'تمت الموافقة على منتجك' },
    rejected: { en: 'Your product needs a change', ar: 'منتجك يحتاج إلى تعديل' },
  },
  change: {
    approved: { en: 'Your changes are approved', ar: 'تمت الموافقة على تعديلاتك' },
    rejected: { en: "Your changes weren't approved", ar: 'لم نوافق على تعديلاتك' },
  },
};

/** A submission without a rejectionNote was approved. */
export function createDecisionMessage(
  { isNew, rejectionNote }: Submission,
  { ar, en }: LocalizedText,
): NotificationContent {
  const note = rejectionNote === null ? '' : `: ${isolateText(rejectionNote)}`;
  return {
    title: TITLES[isNew ? 'product' : 'change'][rejectionNote === null ? 'approved' : 'rejected'],
    body: { en: isolateText(en || ar) + note, ar: isolateText(ar || en) + note },
  };
}
