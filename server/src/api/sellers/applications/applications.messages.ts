import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';

export const DECISION_MESSAGES: Record<'approved' | 'rejected', NotificationContent> = {
  approved: {
    title: { en: 'Your store is approved', ar: 'تمت الموافقة على متجرك' },
    body: {
      en: "Welcome to Wislet. We'll call you to add your products.",
      ar: 'أهلاً بك في وصلت. سنتصل بك لإضافة منتجاتك.',
    },
  },
  rejected: {
    title: { en: 'We reviewed your application', ar: 'راجعنا طلبك للبيع معنا' },
    body: {
      en: "We can't approve it this time. You can apply again in 30 days.",
      ar: 'لم نتمكّن من قبوله هذه المرة. يمكنك التقديم من جديد بعد 30 يوماً.',
    },
  },
};
