import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderOutcomeCard } from '../../components/order/OrderOutcomeCard';
import { useOrderProgress } from '../../components/order/useOrderProgress';
import { HeroCard } from '../../components/ui/HeroCard';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';
import { findNextOrder } from '../../domain/orders';
import { useIsOrderOutcomeUnknown } from '../../queries/checkout';
import { useOpenOrderQuery } from '../../queries/orders';

/** Shows an order whose outcome is unknown, or the next order to arrive, or else the tagline. */
export function HomeHero(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getProgress = useOrderProgress();
  const order = findNextOrder(useOpenOrderQuery().data ?? []);
  const isOrderOutcomeUnknown = useIsOrderOutcomeUnknown();

  if (isOrderOutcomeUnknown) {
    return <OrderOutcomeCard />;
  }
  if (order === undefined) {
    return <HeroCard icon="cash-multiple" title={t('brand.tagline')} subtitle={t('brand.promise')} />;
  }
  const { icon, headline: title, arrival, delay, payment } = getProgress(order);
  const subtitle = arrival ?? delay ?? payment;

  return (
    <Touchable
      label={title}
      accessibilityHint={subtitle}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <HeroCard
        icon={icon}
        title={title}
        subtitle={subtitle}
        end={<Icon name="chevron-right" color="surface" />}
      />
    </Touchable>
  );
}
