import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addUsd } from 'wislet-client/money';
import type { Order } from 'wislet-client/types';
import { hasErrorCode } from '../../api/problem';
import { EmptyCart } from '../../components/order/EmptyCart';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { ErrorNotice, Notice } from '../../components/ui/Notice';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TextLink } from '../../components/ui/TextLink';
import { useFormatters } from '../../i18n/useFormatters';
import { createOrderConfirmationAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useAddressesQuery } from '../../queries/addresses';
import { useCartQuery } from '../../queries/cart';
import { usePlaceOrderMutation } from '../../queries/checkout';
import { useDeliveryQuote } from '../../queries/delivery';
import { playSuccessHaptic } from '../../services/haptics';
import { AddressChooser } from './AddressChooser';
import { CheckoutSummary } from './CheckoutSummary';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const cartQuery = useCartQuery();
  const addressesQuery = useAddressesQuery();
  const orderMutation = usePlaceOrderMutation(showConfirmation);
  const cart = cartQuery.data;
  const address =
    addressesQuery.data?.find(({ id }) => id === route.params.addressId) ?? addressesQuery.data?.[0];
  const delivery = useDeliveryQuote(address?.governorate, cart?.totalWeightGrams ?? 0);
  const totalUsd = addUsd(cart?.subtotalUsd ?? 0, delivery.deliveryUsd);

  function showConfirmation(order: Order): void {
    playSuccessHaptic();
    navigation.dispatch(createOrderConfirmationAction(order.id));
  }

  function renderFooter(): ReactElement {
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
    return (
      <>
        {delivery.status === 'unavailable_area' ? (
          <Notice tone="accent" icon="alert-circle-outline" message={t('errors.delivery_unavailable')} />
        ) : (
          <ErrorNotice error={orderMutation.error}>
            {hasErrorCode(orderMutation.error, 'cart_changed') && (
              <TextLink label={t('cart.view')} onPress={() => navigation.goBack()} />
            )}
          </ErrorNotice>
        )}
        <Button
          label={
            delivery.status === 'available'
              ? t('checkout.placeOrderFor', { total: formatPrice(totalUsd) })
              : t('checkout.placeOrder')
          }
          disabled={delivery.status !== 'available'}
          isLoading={orderMutation.isPending}
          requiresConnection
          onPress={() => orderMutation.mutate({ addressId: address.id, expectedTotalUsd: totalUsd })}
        />
      </>
    );
  }

  function renderContent(): ReactElement {
    if (cart === undefined || addressesQuery.data === undefined) {
      return <QueryFallback query={cart === undefined ? cartQuery : addressesQuery} />;
    }
    return cart.lines.length === 0 ? (
      <EmptyCart />
    ) : (
      <ScrollContent>
        <AddressChooser
          addresses={addressesQuery.data}
          address={address}
          onSelect={(addressId) => navigation.setParams({ addressId })}
        />
        <Card>
          <ListRow
            start={<IconCircle icon="cash-multiple" />}
            title={t('checkout.cashOnDelivery')}
            end={<Icon name="check-circle" color="primary" />}
          />
        </Card>
        <CheckoutSummary cart={cart} delivery={delivery} totalUsd={totalUsd} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.title')} />}
      footer={Boolean(cart?.lines.length) && addressesQuery.data && renderFooter()}
    >
      {renderContent()}
    </Screen>
  );
}
