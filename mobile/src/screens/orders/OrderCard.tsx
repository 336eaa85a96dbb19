import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { OrderStatusBadge } from '../../components/order/OrderStatusBadge';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Card, Column, Row, Spacer } from '../../components/ui/layout';
import { TitleRow } from '../../components/ui/TitleRow';
import { Touchable } from '../../components/ui/Touchable';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';

const MAX_THUMBNAIL_COUNT = 3;

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isolateText, joinFacts, formatPrice } = useFormatters();
  const { formatDate } = useDateFormatters();
  const title = t('orders.number', { number: isolateText(order.number) });
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <Touchable
      label={title}
      accessibilityHint={t(`orderStatus.${order.status}`)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Card>
        <Column gap="none">
          <TitleRow title={title}>
            <OrderStatusBadge status={order.status} />
          </TitleRow>
          <AppText variant="caption" color="textMuted">
            {joinFacts([formatDate(order.createdAt), t('common.itemCount', { count: itemCount })])}
          </AppText>
        </Column>
        <Row gap="xs">
          {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map((line) => (
            <Thumbnail key={line.variantId} url={line.imageUrl} size={48} />
          ))}
          <Spacer />
          <AppText variant="price">{formatPrice(order.totalUsd)}</AppText>
        </Row>
      </Card>
    </Touchable>
  );
}
