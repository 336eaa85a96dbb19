import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import type { ContentKind } from '#api/trust/cases/moderation-case.js';
import type { LocalizedText } from '#text/localized-text.js';

export type ModerationOutcome = 'held' | 'hidden' | 'published' | 'restored' | 'removed';

const CONTENT_NAMES: Record<Exclude<ContentKind, 'answer'>, LocalizedText> = {
  post: { en: 'Your post', ar: 'منشورك' },
  comment: { en: 'Your comment', ar: 'تعليقك' },
  review: { en: 'Your review', ar: 'تقييمك' },
  profile: { en: 'Your name', ar: 'اسمك' },
};

const BODIES: Record<ModerationOutcome, LocalizedText> = {
  held: {
    en: 'We check links, phone numbers and some words first. Until then, only you can see it.',
    ar: 'نراجع الروابط وأرقام الهاتف وبعض الكلمات قبل نشرها. حتى ذلك الحين لا يراه غيرك.',
  },
  hidden: {
    en: "Other shoppers reported it. We'll review it and let you know.",
    ar: 'وصلتنا بلاغات عنه. سنراجعه ونخبرك بالنتيجة.',
  },
  published: { en: 'Everyone can see it now.', ar: 'يمكن للجميع رؤيته الآن.' },
  restored: { en: 'Everyone can see it again.', ar: 'يمكن للجميع رؤيته من جديد.' },
  removed: {
    en: 'We removed it after a review. If you think this is a mistake, contact Support.',
    ar: 'حذفناه بعد مراجعته. إذا رأيت أننا أخطأنا، راسل فريق الدعم.',
  },
};

const ANSWER_REMOVAL: NotificationContent = {
  title: { en: 'We removed the answer you reported', ar: 'حذفنا الجواب الذي أبلغت عنه' },
  body: {
    en: 'Thanks for telling us. Support can answer your question.',
    ar: 'شكراً لك. يمكن لفريق الدعم أن يجيب عن سؤالك.',
  },
};

/** An answer is never hidden, so removal is its only outcome. */
export function createModerationNotice(kind: ContentKind, outcome: ModerationOutcome): NotificationContent {
  if (kind === 'answer') {
    return ANSWER_REMOVAL;
  }
  const { en, ar } = CONTENT_NAMES[kind];
  const titles: Record<ModerationOutcome, LocalizedText> = {
    held: {
      en: `${en} is waiting for ${kind === 'review' ? 'approval' : 'review'}`,
      ar: `${ar} بانتظار المراجعة`,
    },
    hidden: { en: `${en} is hidden for now`, ar: `أخفينا ${ar} مؤقتاً` },
    published: { en: `${en} is approved`, ar: `وافقنا على ${ar}` },
    restored: { en: `${en} is back`, ar: `عاد ${ar} للظهور` },
    removed: { en: `${en} was removed`, ar: `حذفنا ${ar}` },
  };
  return { title: titles[outcome], body: BODIES[outcome] };
}
