import type { NotificationContent } from '#api/platform/notifications/notifications.schema.js';
import { isolateLeftToRight, isolateText } from '#bidi.js';
import { formatUsd } from '#money.js';
import type { ProductRequest } from './product-requests.schema.js';

export function createDecisionNotice({
  product,
  declineReason,
}: ProductRequest): NotificationContent & { target: string } {
  if (product === undefined) {
    return {
      target: 'requests',
      title: { en: "We can't get what you asked for", ar: 'لم نتمكّن من تأمين ما طلبته' },
      body: { en: declineReason ?? '', ar: declineReason ?? '' },
    };
  }
  const { ar, en } = product.title;
  const price = formatUsd(product.priceUsd);
  return {
    target: `products/${product.id}`,
    title: { en: 'We found what you asked for', ar: 'وجدنا ما طلبته' },
    body: {
      en: `${isolateText(en || ar)} is ${price} with customs included, plus delivery.`,
      ar: `${isolateText(ar || en)}: السعر ${isolateLeftToRight(price)} مع الجمارك، وتُضاف كلفة التوصيل.`,
    },
  };
}
