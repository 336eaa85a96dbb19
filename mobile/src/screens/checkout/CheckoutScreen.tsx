import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { EmptyCart } from '../../components/order/EmptyCart';
import { OrderOutcomeCheck } from '../../components/order/OrderOutcomeCheck';
import { PolicyLinks } from '../../components/PolicyLinks';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useSheet } from '../../components/ui/useSheet';
import { listFlaggedLines } from '../../domain/cart';
import { createOrderConfirmationAction } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/types';
import { useAddressesQuery } from '../../queries/addresses';
import { useCartQuery } from '../../queries/cart';
import { useIsOrderOutcomeUnknown, usePlaceOrderMutation } from '../../queries/checkout';
import { playSuccessHaptic } from '../../services/haptics';
import { AddressChooser } from './AddressChooser';
import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutSummary } from './CheckoutSummary';
import { DeliveryPlanChooser } from './DeliveryPlanChooser';
import { FlaggedLines } from './FlaggedLines';
import { useCheckoutQuote } from './useCheckoutQuote';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const { t } = useTranslation();
  const cartQuery = useCartQuery();
  const addressesQuery = useAddressesQuery();
  const orderMutation = usePlaceOrderMutation(showConfirmation);
  const isOrderOutcomeUnknown = useIsOrderOutcomeUnknown();
  const verificationSheet = useSheet();
  const cart = cartQuery.data;
  const quote = useCheckoutQuote(cart);
  // A refetch can empty the cart before the order's response arrives.
  const isButtonLoading = orderMutation.isPending && Boolean(cart?.lines.length);

  function showConfirmation(order: Order): void {
    playSuccessHaptic();
    navigation.dispatch(createOrderConfirmationAction({ orderId: order.id }));
  }

  function renderScreen(content: ReactElement | null, footer?: ReactElement): ReactElement {
    return (
      <Screen header={<ScreenHeader title={t('checkout.title')} />} footer={footer}>
        {content}
      </Screen>
    );
  }

  if (orderMutation.isSuccess) {
    // The screen stays visible while the confirmation slides in.
    return renderScreen(null);
  }
  if (isOrderOutcomeUnknown && !isButtonLoading) {
    return renderScreen(<OrderOutcomeCheck />);
  }
  if (cart === undefined || addressesQuery.data === undefined) {
    return renderScreen(<QueryFallback query={cart === undefined ? cartQuery : addressesQuery} />);
  }
  if (cart.lines.length === 0) {
    return renderScreen(<EmptyCart />);
  }
  const flaggedLines = listFlaggedLines(cart);
  if (flaggedLines.length > 0) {
    return renderScreen(<FlaggedLines lines={flaggedLines} />);
  }
  return renderScreen(
    <ScrollContent>
      <AddressChooser addresses={addressesQuery.data} address={quote.address} />
      <DeliveryPlanChooser quote={quote} />
      <CheckoutSummary cart={cart} quote={quote} />
      <PolicyLinks message={t('policies.checkoutMessage')} />
    </ScrollContent>,
    <CheckoutFooter quote={quote} orderMutation={orderMutation} verificationSheet={verificationSheet} />,
  );
}
