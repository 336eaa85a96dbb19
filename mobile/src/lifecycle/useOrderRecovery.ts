import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/FeedbackContext';
import { createOrderConfirmationAction } from '../navigation/actions';
import { useOrderResolution } from '../queries/checkout';
import { hasOpenedOrder } from '../queries/orders';

/** Announces the outcome of an order whose response was lost, unless the shopper already knows it. */
export function useOrderRecovery(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showDialog } = useFeedback();

  useOrderResolution((order) => {
    if (order === null) {
      showDialog({
        title: t('checkout.notPlacedTitle'),
        message: t('checkout.notPlacedMessage'),
        actions: [],
        dismissLabel: t('common.close'),
      });
    } else if (order.status === 'placed' && !hasOpenedOrder(queryClient, order.id)) {
      navigation.dispatch(createOrderConfirmationAction({ orderId: order.id, isRecovered: true }));
    }
  });
}
