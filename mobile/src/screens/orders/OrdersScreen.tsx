import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderOutcomeCheck } from '../../components/order/OrderOutcomeCheck';
import { EmptyState } from '../../components/ui/EmptyState';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStartShoppingAction } from '../../navigation/actions';
import { useIsOrderOutcomeUnknown } from '../../queries/checkout';
import { useOrderListQuery } from '../../queries/orders';
import { OrderCard } from './OrderCard';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const ordersQuery = useOrderListQuery();
  const startShoppingAction = useStartShoppingAction();
  const outcomeCheck = useIsOrderOutcomeUnknown() ? <OrderOutcomeCheck /> : undefined;

  return (
    <Screen header={<ScreenHeader title={t('orders.title')} />}>
      <PagedList
        query={ordersQuery}
        header={ordersQuery.data?.length === 0 ? undefined : outcomeCheck}
        renderItem={(order) => <OrderCard order={order} />}
        emptyState={
          outcomeCheck ?? (
            <EmptyState
              icon="package-variant-closed"
              title={t('orders.emptyTitle')}
              message={t('orders.emptyMessage')}
              action={startShoppingAction}
            />
          )
        }
      />
    </Screen>
  );
}
