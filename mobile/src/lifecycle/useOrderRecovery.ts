import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsSignedIn } from '../context/ServicesContext';
import { createOrderConfirmationAction } from '../navigation/actions';
import { useRecoverOrderMutation } from '../queries/checkout';
import { useIsOnline } from '../queries/core/connectivity';

/** At start-up and on reconnection, shows the confirmation of an order whose response was lost. */
export function useOrderRecovery(): void {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const { mutate: recoverOrder } = useRecoverOrderMutation();

  useEffect(() => {
    if (isSignedIn && isOnline) {
      recoverOrder(undefined, {
        onSuccess: (order) => {
          if (order !== undefined) {
            navigation.dispatch(createOrderConfirmationAction(order.id));
          }
        },
      });
    }
  }, [isSignedIn, isOnline, recoverOrder, navigation]);
}
