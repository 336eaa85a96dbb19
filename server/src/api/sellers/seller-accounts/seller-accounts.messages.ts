import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateText } from '#bidi.js';

export function createMemberAddedMessage(storeName: string): NotificationContent {
  const name = isolateText(storeName);
  return {
    title: { en: 'You can now run a store', ar: 'صار بإمكانك إدارة متجر' },
    body: { en: `Find ${name} in Profile, under My store.`, ar: `تجد ${name} في حسابك، تحت «متجري».` },
  };
}

export const MEMBER_REMOVED_MESSAGE: NotificationContent = {
  title: { en: 'You no longer run a store', ar: 'لم تعد تدير متجراً' },
  body: {
    en: 'If you think this is a mistake, write to Support.',
    ar: 'إذا رأيت أننا أخطأنا، راسل فريق الدعم.',
  },
};
