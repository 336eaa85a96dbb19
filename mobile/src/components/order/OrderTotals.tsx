import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { convertGramsToKg } from 'wislet-client/money';
import { useFormatters } from '../../i18n/useFormatters';
import type { DeliveryQuote } from '../../queries/delivery';
import { AppText } from '../ui/AppText';
import { Column, Divider, Row } from '../ui/layout';

interface OrderTotalsProps {
  subtotalUsd: number;
  discountUsd?: number;
  /** The discount is what an earlier order paid. */
  isExchange?: boolean;
  delivery: DeliveryQuote;
  totalUsd: number;
  weightGrams?: number;
  /** Replaces the text of a delivery that has no charge yet. */
  deliveryHint?: string;
}

function TotalsRow({
  label,
  value,
  isTotal,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'text' : 'textMuted'}>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'priceLarge' : 'body'}>{value}</AppText>
    </Row>
  );
}

export function OrderTotals({
  subtotalUsd,
  discountUsd = 0,
  isExchange,
  delivery,
  totalUsd,
  weightGrams,
  deliveryHint,
}: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const formatCharge = (chargeUsd: number): string =>
    chargeUsd === 0 ? t('totals.free') : formatPrice(chargeUsd);

  return (
    <Column gap="sm">
      <TotalsRow label={t('totals.subtotal')} value={formatPrice(subtotalUsd)} />
      {discountUsd > 0 && (
        <TotalsRow
          label={t(isExchange ? 'totals.alreadyPaid' : 'totals.discount')}
          value={formatPrice(-discountUsd)}
        />
      )}
      <TotalsRow
        label={
          weightGrams
            ? t('totals.deliveryWithWeight', { weightKg: convertGramsToKg(weightGrams) })
            : t('totals.delivery')
        }
        value={
          delivery.status === 'available'
            ? formatCharge(delivery.deliveryUsd)
            : (deliveryHint ?? t(`totals.deliveryStatus.${delivery.status}`))
        }
      />
      <TotalsRow label={t('totals.customs')} value={t('totals.included')} />
      <Divider />
      <TotalsRow label={t('totals.total')} value={formatPrice(totalUsd)} isTotal />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
});
