import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { convertGramsToKg } from 'wislet-client/money';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Column, Divider, Row } from '../ui/layout';

interface OrderTotalsProps {
  subtotalUsd: number;
  discountUsd?: number;
  /** The discount is what an earlier order paid. */
  isExchange?: boolean;
  /** A charge, or the reason that there is none. */
  deliveryText: string;
  totalUsd: number;
  weightGrams?: number;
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
  deliveryText,
  totalUsd,
  weightGrams,
}: OrderTotalsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();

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
        value={deliveryText}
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
