import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { LineItemRow } from '../../components/order/LineItemRow';
import { OrderTotals } from '../../components/order/OrderTotals';
import { AppText } from '../../components/ui/AppText';
import { Card, Divider } from '../../components/ui/layout';
import { useFormatters } from '../../i18n/useFormatters';

/** The lines and amounts as they were invoiced, whatever happened to the order since. */
export function InvoiceItems({ order: { invoice, exchangedReturnId } }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

  return (
    <Card>
      {invoice.lines.map((line, index) => (
        <LineItemRow key={index} line={{ ...line, labelAr: null }} quantity={line.qty} />
      ))}
      <Divider />
      <OrderTotals
        {...invoice}
        deliveryText={formatPrice(invoice.deliveryUsd)}
        isExchange={exchangedReturnId !== null}
      />
      {invoice.vat && (
        <AppText variant="caption" color="textMuted">
          {t('invoice.vat', { rate: invoice.vat.ratePercent, amount: formatPrice(invoice.vat.amountUsd) })}
        </AppText>
      )}
    </Card>
  );
}
