import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OfferedCoupon } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFeedback } from '../../context/FeedbackContext';
import { useCouponTexts } from '../../i18n/useCouponTexts';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useStartShoppingAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useCouponCode, useOfferedCouponQuery } from '../../queries/coupons';

function CouponDetails({ coupon }: { coupon: OfferedCoupon }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { describeBenefit, describeRefusal } = useCouponTexts();
  const { status, minSubtotalUsd, endsAt } = coupon;
  const conditions = [
    minSubtotalUsd ? t('coupons.minimum', { amount: formatPrice(minSubtotalUsd) }) : '',
    endsAt ? t('coupons.validUntil', { date: formatDate(endsAt) }) : '',
    t('coupons.singleUse'),
  ];

  return (
    <ScrollContent>
      <Card gap="sm" align="center">
        <IconCircle icon="ticket-percent-outline" size={72} />
        <AppText variant="heading" role="heading" isCentered>
          {describeBenefit(coupon)}
        </AppText>
        <AppText variant="display" color="primary" isCentered selectable style={styles.code}>
          {coupon.code}
        </AppText>
        <AppText color="textMuted" isCentered>
          {conditions.filter(Boolean).join('\n')}
        </AppText>
      </Card>
      {status !== 'running' && <Notice message={describeRefusal(status, coupon)} />}
    </ScrollContent>
  );
}

export function CouponScreen({ navigation, route }: ScreenProps<'Coupon'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const couponQuery = useOfferedCouponQuery(route.params.couponId);
  const [, setCouponCode] = useCouponCode();
  const { onPress: startShopping } = useStartShoppingAction();
  const coupon = couponQuery.data;

  function keepCoupon({ code, storeId }: OfferedCoupon): void {
    setCouponCode(code);
    showToast({ message: t('coupons.kept') });
    if (storeId === null) {
      startShopping();
    } else {
      navigation.replace('Store', { storeId });
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('coupons.title')} />}
      footer={
        coupon?.status === 'running' && <Button label={t('coupons.use')} onPress={() => keepCoupon(coupon)} />
      }
    >
      <QueryBoundary query={couponQuery}>
        {(loadedCoupon) => <CouponDetails coupon={loadedCoupon} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { maxWidth: '100%' },
});
