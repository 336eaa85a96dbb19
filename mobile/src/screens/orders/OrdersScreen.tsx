import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { OrderOutcomeCard } from '../../components/order/OrderOutcomeCard';
import { OrderOutcomeCheck } from '../../components/order/OrderOutcomeCheck';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStartShoppingAction } from '../../navigation/actions';
import { useIsOrderOutcomeUnknown } from '../../queries/checkout';
import { useOrderListQuery } from '../../queries/orders';
import { OrderCard } from './OrderCard';

function renderOrder(order: Order): ReactElement {
  return <OrderCard order={order} />;
}

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const ordersQuery = useOrderListQuery();
  const startShoppingAction = useStartShoppingAction();
  const isOrderOutcomeUnknown = useIsOrderOutcomeUnknown();

  return (
    <Screen header={<ScreenHeader title={t('orders.title')} />}>
      {isOrderOutcomeUnknown && !ordersQuery.data?.length ? (
        <OrderOutcomeCheck />
      ) : (
        <PagedList
          query={ordersQuery}
          header={isOrderOutcomeUnknown ? <OrderOutcomeCard /> : undefined}
          renderItem={renderOrder}
          emptyState={
            <EmptyState
              icon="package-variant-closed"
              title={t('orders.emptyTitle')}
              message={t('orders.emptyMessage')}
              action={startShoppingAction}
            />
          }
        />
      )}
    </Screen>
  );
}
