import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';

export const DECISION_MESSAGES: Record<'approved' | 'rejected', NotificationContent> = {
  approved: {
    title: { en: 'Your store is approved', ar: 'تمت الموافقة على متجرك' },
    body: {
      en: 'Welcome to Wislet. Add your first product in Profile, under My store.',
      ar: 'أهلاً بك في وصلت. أضف أول منتج من حسابك، تحت «متجري».',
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
