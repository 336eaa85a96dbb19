import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCart } from '../../components/order/EmptyCart';
import { OrderOutcomeCheck } from '../../components/order/OrderOutcomeCheck';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { isLineForSale, sortCartLines } from '../../domain/cart';
import { useCartQuery } from '../../queries/cart';
import { useIsOrderOutcomeUnknown } from '../../queries/checkout';
import { CartFooter } from './CartFooter';
import { CartStoreGroup } from './CartStoreGroup';
import { CartTotals } from './CartTotals';

export function CartScreen(): ReactElement {
  const { t } = useTranslation();
  const cartQuery = useCartQuery();
  const isOrderOutcomeUnknown = useIsOrderOutcomeUnknown();
  const cart = cartQuery.data;
  const lines = sortCartLines(cart?.lines ?? []);
  const storeIds = [...new Set(lines.map((line) => line.storeId))];
  const header = <ScreenHeader title={t('cart.title')} />;

  if (isOrderOutcomeUnknown) {
    return (
      <Screen header={header}>
        <OrderOutcomeCheck />
      </Screen>
    );
  }
  if (cart === undefined || lines.length === 0) {
    return (
      <Screen header={header}>
        <QueryBoundary query={cartQuery}>{() => <EmptyCart />}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<CartFooter cart={cart} />}>
      <ScrollContent onRefresh={cartQuery.refetch}>
        {storeIds.map((storeId) => (
          <CartStoreGroup key={storeId} lines={lines.filter((line) => line.storeId === storeId)} />
        ))}
        {lines.some(isLineForSale) && <CartTotals cart={cart} />}
      </ScrollContent>
    </Screen>
  );
}
