import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight } from '#bidi.js';
import { formatUsd } from '#money.js';
import type { Payout } from './earnings.schema.js';

export function createPayoutMessage({ amountUsd, isReversed }: Payout): NotificationContent {
  const amount = formatUsd(amountUsd);
  return isReversed
    ? {
        title: { en: 'A correction to your payouts', ar: 'تصحيح في دفعاتك' },
        body: {
          en: `A payout of ${amount} was recorded by mistake. It is back in your balance.`,
          ar: `سجّلنا دفعة ${isolateLeftToRight(amount)} عن طريق الخطأ، وأعدناها إلى رصيدك.`,
        },
      }
    : {
        title: { en: "You've been paid", ar: 'وصلتك دفعة' },
        body: { en: `We paid you ${amount}.`, ar: `دفعنا لك ${isolateLeftToRight(amount)}.` },
      };
}
