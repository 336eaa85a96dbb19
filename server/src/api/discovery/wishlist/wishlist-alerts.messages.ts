import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight, isolateText } from '#bidi.js';
import { formatCents } from '#money.js';
import type { DueAlert } from './wishlist-alerts.repository.js';

export function createAlertMessage({
  titleAr,
  titleEn,
  priceCents,
  previousPriceCents,
}: DueAlert): NotificationContent {
  const name = { en: isolateText(titleEn || titleAr), ar: isolateText(titleAr || titleEn) };
  const price = formatCents(priceCents);
  if (previousPriceCents === null) {
    return {
      title: { en: 'A saved item is back in stock', ar: 'عاد غرض من مفضلتك' },
      body: {
        en: `${name.en} is available again, at ${price}.`,
        ar: `${name.ar}: متوفر من جديد بسعر ${isolateLeftToRight(price)}.`,
      },
    };
  }
  const previousPrice = formatCents(previousPriceCents);
  return {
    title: { en: 'A saved item costs less', ar: 'انخفض سعر غرض من مفضلتك' },
    body: {
      en: `${name.en} is now ${price}, down from ${previousPrice}.`,
      ar: `${name.ar}: السعر الآن ${isolateLeftToRight(price)} بدلاً من ${isolateLeftToRight(previousPrice)}.`,
    },
  };
}
