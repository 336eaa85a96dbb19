import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateCashAmount } from 'wislet-client/money';
import type { Cart, ExchangeRate } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { OrderTotals } from '../../components/order/OrderTotals';
import { ReturnPolicyRow } from '../../components/order/ReturnPolicyRow';
import { useDeliveryText } from '../../components/order/useDeliveryText';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { CouponField } from './CouponField';
import type { CheckoutQuote } from './useCheckoutQuote';

export function CheckoutSummary({ cart, quote }: { cart: Cart; quote: CheckoutQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const { shipments, delivery, totalUsd } = quote;
  const deliveryText = useDeliveryText(delivery);
  const exchangeRate = quote.exchangeRateQuery.data;

  function describeCash({ lbpPerUsd }: ExchangeRate): string {
    const [cash, laterCash] = shipments.map((shipment) =>
      formatCash(calculateCashAmount(shipment.totalUsd, lbpPerUsd)),
    );
    return laterCash === undefined
      ? t('checkout.atTheDoor', { cash })
      : t('deliveryPlans.atTheDoor', { cash, laterCash });
  }

  return (
    <>
      <Card>
        <ListRow
          start={<IconCircle icon="cash-multiple" />}
          title={t('checkout.cashOnDelivery')}
          end={<Icon name="check-circle" color="primary" />}
        />
      </Card>
      {shipments.map(({ lines, arrivalWindow }, index) => (
        <Card key={index}>
          {arrivalWindow && <AppText variant="bodyStrong">{formatArrivalWindow(arrivalWindow)}</AppText>}
          {lines.map((line) => (
            <LineItemRow key={line.id} line={line} quantity={line.quantity} />
          ))}
        </Card>
      ))}
      <Card>
        <CouponField coupon={quote.coupon} />
        <OrderTotals
          subtotalUsd={cart.subtotalUsd}
          discountUsd={quote.discountUsd}
          deliveryText={delivery.status === 'no_address' ? t('totals.addressRequired') : deliveryText}
          totalUsd={totalUsd}
          weightGrams={cart.totalWeightGrams}
        />
        {delivery.status === 'available' && exchangeRate !== undefined && (
          <Notice tone="primary" icon="cash-multiple" message={describeCash(exchangeRate)} />
        )}
      </Card>
      <Card>
        <ReturnPolicyRow windowDays={cart.returnWindowDays} items={cart.lines} />
      </Card>
    </>
  );
}
