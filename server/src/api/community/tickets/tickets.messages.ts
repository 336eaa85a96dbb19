import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';

export type TicketEvent = 'answered' | 'closed' | 'reopened';

export const TICKET_MESSAGES: Record<TicketEvent, NotificationContent> = {
  answered: {
    title: { en: 'Support replied', ar: 'ردّ عليك فريق الدعم' },
    body: { en: 'Open the conversation to read our answer.', ar: 'افتح المحادثة لقراءة الرد.' },
  },
  closed: {
    title: { en: 'Support closed your conversation', ar: 'أغلق فريق الدعم محادثتك' },
    body: {
      en: 'If you still need help, write to us again.',
      ar: 'إذا ما زلت بحاجة إلى مساعدة، راسلنا من جديد.',
    },
  },
  reopened: {
    title: { en: 'Support reopened your conversation', ar: 'أعاد فريق الدعم فتح محادثتك' },
    body: { en: 'You can write to us in it again.', ar: 'يمكنك مراسلتنا فيها من جديد.' },
  },
};
