import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/problem';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { TextLink } from '../../components/ui/TextLink';
import { PlaceOrderButton, type PlaceOrderButtonProps } from './PlaceOrderButton';

function OrderNotice({ quote, orderMutation }: PlaceOrderButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, variables: sentOrder } = orderMutation;
  const { preview } = quote.coupon;
  const isErrorOutdated =
    hasErrorCode(error, 'coupon_not_applicable') && sentOrder?.couponCode !== preview?.coupon?.code;
  const needsOperator =
    hasErrorCode(error, 'open_order_limit_reached') || hasErrorCode(error, 'phone_blocked');

  if (error === null || isErrorOutdated) {
    return preview?.refusal ? <Notice message={t('coupons.notApplied')} /> : null;
  }
  return (
    <ErrorNotice error={error}>
      {needsOperator && (
        <TextLink label={t('orders.contactSupport')} onPress={() => navigation.navigate('NewTicket', {})} />
      )}
    </ErrorNotice>
  );
}

export function CheckoutFooter(props: PlaceOrderButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { address, coupon, delivery, exchangeRateQuery } = props.quote;

  if (address === undefined) {
    return (
      <Button
        label={t('address.add')}
        onPress={() => navigation.navigate('AddressForm', { isForCheckout: true })}
      />
    );
  }
  if (coupon.needsCheck) {
    return (
      <Button
        label={t('coupons.apply')}
        isLoading={coupon.isChecking}
        requiresConnection
        onPress={coupon.checkText}
      />
    );
  }
  if (delivery.status === 'request_failed') {
    return <Button label={t('checkout.retryDelivery')} requiresConnection onPress={delivery.refetch} />;
  }
  if (exchangeRateQuery.data === undefined && exchangeRateQuery.error !== null) {
    return (
      <Button
        label={t('checkout.retryCashAmount')}
        requiresConnection
        onPress={() => void exchangeRateQuery.refetch()}
      />
    );
  }
  return (
    <>
      {delivery.status === 'unavailable_area' ? (
        <Notice tone="accent" icon="alert-circle-outline" message={t('errors.delivery_unavailable')} />
      ) : (
        <OrderNotice {...props} />
      )}
      <PlaceOrderButton {...props} address={address} />
    </>
  );
}
