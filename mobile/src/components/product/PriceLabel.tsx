import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/layout';

interface PriceLabelProps {
  priceUsd: number;
  compareAtPriceUsd: number | null;
  variant?: 'price' | 'priceLarge';
}

export function PriceLabel({
  priceUsd,
  compareAtPriceUsd,
  variant = 'price',
}: PriceLabelProps): ReactElement {
  const { formatPrice } = useFormatters();

  return (
    <Row gap="sm" align="baseline" isWrapping style={styles.row}>
      <AppText variant={variant}>{formatPrice(priceUsd)}</AppText>
      {compareAtPriceUsd !== null && (
        <AppText variant="caption" color="textMuted" isStruckThrough>
          {formatPrice(compareAtPriceUsd)}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, rowGap: 0 },
});
