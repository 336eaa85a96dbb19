import { useTranslation } from 'react-i18next';
import type { CouponPreview } from 'wislet-client/types';
import { useDateFormatters } from './useDateFormatters';
import { useFormatters } from './useFormatters';

type CouponTerms = NonNullable<CouponPreview['coupon']>;
type CouponRefusal = NonNullable<CouponPreview['refusal']>;

interface CouponTexts {
  describeBenefit: (coupon: CouponTerms) => string;
  describeRefusal: (refusal: CouponRefusal, coupon: CouponTerms | undefined) => string;
}

export function useCouponTexts(): CouponTexts {
  const { t } = useTranslation();
  const { formatPrice, isolateText, joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();

  function describeBenefit({ kind, value, storeName }: CouponTerms): string {
    const amount = kind === 'percent' ? isolateText(`${value}%`) : formatPrice(value ?? 0);
    return joinFacts([t(`coupons.benefits.${kind}`, { amount }), storeName ?? '']);
  }

  function describeRefusal(refusal: CouponRefusal, coupon: CouponTerms | undefined): string {
    const store = coupon?.storeName ?? '';
    return t(
      `coupons.refusals.${refusal === 'below_minimum' && store !== '' ? 'below_store_minimum' : refusal}`,
      {
        store,
        amount: formatPrice(coupon?.minSubtotalUsd ?? 0),
        date: coupon && formatDate(coupon.startsAt),
      },
    );
  }

  return { describeBenefit, describeRefusal };
}
