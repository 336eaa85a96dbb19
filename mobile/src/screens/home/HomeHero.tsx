import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderOutcomeCard } from '../../components/order/OrderOutcomeCard';
import { ORDER_STATUS_ICONS } from '../../components/order/orderStatusIcons';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { isOrderOpen } from '../../domain/orders';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useIsOrderOutcomeUnknown } from '../../queries/checkout';
import { useOpenOrderQuery } from '../../queries/orders';

/** Shows an order whose outcome is unknown, or the newest open order, or else the tagline. */
export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const order = useOpenOrderQuery().data?.find(isOrderOpen);
  const isOrderOutcomeUnknown = useIsOrderOutcomeUnknown();

  if (isOrderOutcomeUnknown) {
    return <OrderOutcomeCard />;
  }
  if (order === undefined) {
    return <HeroCard icon="cash-multiple" title={t('brand.tagline')} subtitle={t('brand.promise')} />;
  }
  const title = t(`orderHeadline.${order.status}`);
  const subtitle =
    order.arrivalWindow === null || order.status === 'out_for_delivery'
      ? t('orders.haveCashReady', { cash: formatCash(order.cashDue) })
      : formatArrivalWindow(order.arrivalWindow);

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <HeroCard
        icon={ORDER_STATUS_ICONS[order.status]}
        title={title}
        subtitle={subtitle}
        end={<Icon name="chevron-right" color="surface" />}
      />
    </Touchable>
  );
}
