import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import type { ProductSummary } from 'wislet-client/types';
import type { Action } from '../components/ui/EmptyState';
import type { RootStackParamList } from './types';

/**
 * Replaces a stack that holds the cart, so that Back cannot return to a checkout that is already placed.
 * Any other stack is kept: it can hold a form that the shopper opened while waiting.
 */
export function createOrderConfirmationAction(
  params: RootStackParamList['OrderConfirmation'],
): (state: NavigationState) => NavigationAction {
  return ({ routes }) =>
    routes.some(({ name }) => name === 'Cart')
      ? CommonActions.reset({ routes: [{ name: 'Tabs' }, { name: 'OrderConfirmation', params }] })
      : CommonActions.navigate('OrderConfirmation', params);
}

export function useOpenProduct(): (product: ProductSummary) => void {
  const navigation = useNavigation();
  return (product) => navigation.navigate('ProductDetail', { productId: product.id, preview: product });
}

/** The action of most empty states. */
export function useStartShoppingAction(): Action {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  return { label: t('common.startShopping'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) };
}
