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
import { getOrderStage } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';

const MAX_THUMBNAIL_COUNT = 3;

export function OrderCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isolateText, joinFacts, formatPrice } = useFormatters();
  const { formatDate } = useDateFormatters();
  const title = t('orders.number', { number: isolateText(order.number) });
  const latestReturn = order.returns.at(-1);
  const itemCount = order.lines.reduce((sum, line) => sum + line.qty, 0);

  return (
    <Touchable
      label={title}
      accessibilityHint={t(`orderStatus.${getOrderStage(order.status, order.isLocal)}`)}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Card>
        <Column gap="none">
          <TitleRow title={title}>
            <OrderStatusBadge order={order} />
          </TitleRow>
          <AppText variant="caption" color="textMuted">
            {joinFacts([formatDate(order.createdAt), t('common.itemCount', { count: itemCount })])}
          </AppText>
          {order.isLate && order.status !== 'out_for_delivery' && (
            <AppText variant="captionStrong" color="warning">
              {t('orders.lateHeadline')}
            </AppText>
          )}
          {latestReturn && (
            <AppText variant="captionStrong" color="warning">
              {joinFacts([t('returns.title'), t(`returnStatus.${latestReturn.status}`)])}
            </AppText>
          )}
        </Column>
        <Row gap="xs">
          {order.lines.slice(0, MAX_THUMBNAIL_COUNT).map((line) => (
            <Thumbnail key={line.id} url={line.imageUrl} size={48} />
          ))}
          <Spacer />
          <AppText variant="price">{formatPrice(order.totalUsd)}</AppText>
        </Row>
      </Card>
    </Touchable>
  );
}
