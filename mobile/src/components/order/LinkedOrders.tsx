import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkedOrder, Order } from 'wislet-client/types';
import { isOrderOpen } from '../../domain/orders';
import { useFormatters } from '../../i18n/useFormatters';
import { useOrderQuery } from '../../queries/orders';
import { AppText } from '../ui/AppText';
import { IconCircle } from '../ui/IconCircle';
import { Card } from '../ui/layout';
import { LinkRow } from '../ui/ListRow';
import { useOrderProgress } from './useOrderProgress';

function LinkedOrderRow({ linkedOrder: { id, number } }: { linkedOrder: LinkedOrder }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isolateText } = useFormatters();
  const getProgress = useOrderProgress();
  const { data } = useOrderQuery(id);

  function describeOrder(order: Order): string {
    const { headline, arrival, payment } = getProgress(order);
    return isOrderOpen(order) ? `${arrival ?? headline}\n${payment}` : t(`orderStatus.${order.status}`);
  }

  return (
    <LinkRow
      start={<IconCircle icon="package-variant-closed" />}
      title={t('orders.number', { number: isolateText(number) })}
      subtitle={data && describeOrder(data)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: id })}
    />
  );
}

export function LinkedOrders({
  title,
  orders,
}: {
  title: string;
  orders: LinkedOrder[];
}): ReactElement | null {
  return orders.length === 0 ? null : (
    <Card gap="sm">
      <AppText variant="captionStrong" color="textMuted">
        {title}
      </AppText>
      {orders.map((linkedOrder) => (
        <LinkedOrderRow key={linkedOrder.id} linkedOrder={linkedOrder} />
      ))}
    </Card>
  );
}
