import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateCashAmount } from 'wislet-client/money';
import type { Cart } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { OrderTotals } from '../../components/order/OrderTotals';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/layout';
import { Notice } from '../../components/ui/Notice';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useLbpPerUsd, type DeliveryQuote } from '../../queries/delivery';

interface CheckoutSummaryProps {
  cart: Cart;
  delivery: DeliveryQuote;
  totalUsd: number;
}

export function CheckoutSummary({ cart, delivery, totalUsd }: CheckoutSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCash } = useFormatters();
  const { formatArrivalWindow } = useDateFormatters();
  const cash = formatCash(calculateCashAmount(totalUsd, useLbpPerUsd()));

  return (
    <>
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
        />
        {delivery.status === 'available' && (
          <Notice tone="primary" icon="cash-multiple" message={t('checkout.atTheDoor', { cash })} />
        )}
      </Card>
    </>
  );
}
