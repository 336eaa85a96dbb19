import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateCashAmount } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { OrderTotals } from '../../components/order/OrderTotals';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { CheckoutQuote } from './useCheckoutQuote';

export function CheckoutSummary({ cart, quote }: { cart: Cart; quote: CheckoutQuote }): ReactElement {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const { delivery, totalUsd } = quote;
  const exchangeRate = quote.exchangeRateQuery.data;
  const cash = exchangeRate && formatCash(calculateCashAmount(totalUsd, exchangeRate.lbpPerUsd));

  return (
    <>
      <Card>
        <ListRow
          start={<IconCircle icon="cash-multiple" />}
          title={t('checkout.cashOnDelivery')}
          end={<Icon name="check-circle" color="primary" />}
        />
      </Card>
      <Card>
        {cart.arrivalWindow && (
          <AppText variant="bodyStrong">{formatArrivalWindow(cart.arrivalWindow)}</AppText>
        )}
        {cart.lines.map((line) => (
          <LineItemRow key={line.id} line={line} quantity={line.quantity} />
        ))}
      </Card>
      <Card>
        <OrderTotals
          subtotalUsd={cart.subtotalUsd}
          delivery={delivery}
          totalUsd={totalUsd}
          weightGrams={cart.totalWeightGrams}
          deliveryHint={delivery.status === 'no_address' ? t('totals.addressRequired') : undefined}
        />
        {delivery.status === 'available' && cash !== undefined && (
          <Notice tone="primary" icon="cash-multiple" message={t('checkout.atTheDoor', { cash })} />
        )}
      </Card>
    </>
  );
}
