import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCart } from '../../components/order/EmptyCart';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCartQuery } from '../../queries/cart';
import { CartStoreGroup } from './CartStoreGroup';
import { CartTotals } from './CartTotals';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { t } = useTranslation();
  const cartQuery = useCartQuery();
  const lines = cartQuery.data?.lines ?? [];
  const hasIssues = lines.some((line) => line.issue !== null);
  const storeIds = [...new Set(lines.map((line) => line.storeId))];

  const footer = lines.length > 0 && (
    <>
      {hasIssues && <Notice message={t('cart.resolveIssues')} />}
      <Button
        label={t('cart.checkout')}
        disabled={hasIssues}
        requiresConnection
        onPress={() => navigation.navigate('Checkout', {})}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('cart.title')} />} footer={footer}>
      <QueryBoundary query={cartQuery}>
        {(cart) =>
          cart.lines.length === 0 ? (
            <EmptyCart />
          ) : (
            <ScrollContent onRefresh={cartQuery.refetch}>
              {storeIds.map((storeId) => (
                <CartStoreGroup key={storeId} lines={lines.filter((line) => line.storeId === storeId)} />
              ))}
              <CartTotals cart={cart} />
            </ScrollContent>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
