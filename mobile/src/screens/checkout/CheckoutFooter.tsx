import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order, PlaceOrderData } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import type { Mutation } from '../../queries/core/useOptimisticMutation';
import type { CheckoutQuote } from './useCheckoutQuote';

interface CheckoutFooterProps {
  quote: CheckoutQuote;
  orderMutation: Mutation<PlaceOrderData['body'], Order>;
}

export function CheckoutFooter({ quote, orderMutation }: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPrice } = useFormatters();
  const { address, delivery, totalUsd, exchangeRateQuery } = quote;
  const lbpPerUsd = exchangeRateQuery.data?.lbpPerUsd;

  if (address === undefined) {
    return (
      <Button
        label={t('address.add')}
        onPress={() => navigation.navigate('AddressForm', { isForCheckout: true })}
      />
    );
  }
  if (delivery.status === 'request_failed') {
    return <Button label={t('checkout.retryDelivery')} requiresConnection onPress={delivery.refetch} />;
  }
  if (lbpPerUsd === undefined && exchangeRateQuery.error !== null) {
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
        <ErrorNotice error={orderMutation.error} />
      )}
      <Button
        label={
          delivery.status === 'available'
            ? t('checkout.placeOrderFor', { total: formatPrice(totalUsd) })
            : t('checkout.placeOrder')
        }
        disabled={delivery.status !== 'available' || lbpPerUsd === undefined}
        isLoading={orderMutation.isPending}
        requiresConnection
        onPress={() =>
          orderMutation.mutate({
            addressId: address.id,
            expectedAddress: address,
            expectedTotalUsd: totalUsd,
            expectedLbpPerUsd: lbpPerUsd,
          })
        }
      />
    </>
  );
}
