import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/ui/layout';
import { RadioRow } from '../../components/ui/ListRow';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { CheckoutQuote, DeliveryPlan, ShipmentQuote } from './useCheckoutQuote';

/** Offers a mixed cart as one delivery or as two, each with its dates and its total. */
export function DeliveryPlanChooser({ quote }: { quote: CheckoutQuote }): ReactElement | null {
  const { t } = useTranslation();
  const { joinFacts, formatPrice } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const { plans, isLocalFirst, setIsLocalFirst } = quote;
  if (plans === undefined || quote.delivery.status !== 'available') {
    return null;
  }

  function describeArrival({ arrivalWindow }: ShipmentQuote): string {
    return arrivalWindow === null ? t('deliveryPlans.unknownDate') : formatArrivalWindow(arrivalWindow);
  }

  function describeShipments({ shipments }: DeliveryPlan): string {
    return shipments
      .map((shipment) =>
        joinFacts([describeArrival(shipment), shipments.length > 1 ? formatPrice(shipment.totalUsd) : '']),
      )
      .join('\n');
  }

  return (
    <Card gap="sm" role="radiogroup">
      <RadioRow
        title={t('deliveryPlans.together', { total: formatPrice(plans.together.totalUsd) })}
        subtitle={describeShipments(plans.together)}
        isSelected={!isLocalFirst}
        onPress={() => setIsLocalFirst(false)}
      />
      <Divider />
      <RadioRow
        title={t('deliveryPlans.localFirst', { total: formatPrice(plans.localFirst.totalUsd) })}
        subtitle={describeShipments(plans.localFirst)}
        isSelected={isLocalFirst}
        onPress={() => setIsLocalFirst(true)}
      />
    </Card>
  );
}
