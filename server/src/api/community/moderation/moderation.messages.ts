import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';

export type ModerationOutcome = 'hidden' | 'restored' | 'removed';

export const MODERATION_MESSAGES: Record<ModerationOutcome, NotificationContent> = {
  hidden: {
    title: { en: 'Your post is hidden for now', ar: 'أخفينا منشورك مؤقتاً' },
    body: {
      en: "Other shoppers reported it. We'll review it and let you know.",
      ar: 'وصلتنا بلاغات عنه. سنراجعه ونخبرك بالنتيجة.',
    },
  },
  restored: {
    title: { en: 'Your post is back', ar: 'عاد منشورك للظهور' },
    body: { en: 'Everyone can see it again.', ar: 'يمكن للجميع رؤيته من جديد.' },
  },
  removed: {
    title: { en: 'Your post was removed', ar: 'حذفنا منشورك' },
    body: {
      en: 'We removed it after a review. If you think this is a mistake, contact Support.',
      ar: 'حذفناه بعد مراجعته. إذا رأيت أننا أخطأنا، راسل فريق الدعم.',
    },
  },
};
