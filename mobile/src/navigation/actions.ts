import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import type { ProductSummary } from 'wislet-client/types';
import type { Action } from '../components/ui/EmptyState';
import type { RootStackParamList } from './types';

/** Replaces the stack, so that Back cannot return to a checkout that is already placed. */
export function createOrderConfirmationAction(orderId: string): NavigationAction {
  return CommonActions.reset({
    routes: [{ name: 'Tabs' }, { name: 'OrderConfirmation', params: { orderId } }],
  });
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
