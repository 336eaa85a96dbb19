import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { VariantOptions } from 'wislet-client/types';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Card } from '../../../components/ui/layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Touchable } from '../../../components/ui/Touchable';
import {
  findNearestSize,
  listChartMeasurementNames,
  MIN_SHARED_MEASUREMENT_COUNT,
  type BodyMeasurements,
  type ChartSize,
} from '../../../domain/sizeRecommendation';
import type { Unit } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme/tokens';
import { ChartRow } from './ChartRow';

interface SizeChartComparisonProps {
  chartSizes: ChartSize[];
  body: BodyMeasurements;
  unit: Unit;
  onSelect: (options: VariantOptions) => void;
}

/** "Not enough data": names what to add, and shows the chart beside the shopper's own measurements. */
export function SizeChartComparison({
  chartSizes,
  body,
  unit,
  onSelect,
}: SizeChartComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement } = useFormatters();
  const names = listChartMeasurementNames(chartSizes);
  const missingLabels = names
    .filter((name) => body[name] === null)
    .map((name) => t(`measurements.${name}`).toLowerCase());
  const nearestSize = findNearestSize(body, chartSizes);

  function getAdvice(): string {
    if (missingLabels.length === 0) {
      return t('size.compareYourself');
    }
    // A chart with one measurement can never give a suggestion, so its prompt promises only the nearest row.
    const key = names.length < MIN_SHARED_MEASUREMENT_COUNT ? 'size.addToCompare' : 'size.addMeasurements';
    return t(key, { names: missingLabels.join(t('common.listSeparator')) });
  }

  function formatCells(measurements: Partial<BodyMeasurements>): string[] {
    return names.map((name) => (measurements[name] ? formatMeasurement(measurements[name], unit) : '–'));
  }

  function formatSizeCells(size: ChartSize): string[] {
    const label = size === nearestSize ? t('size.nearest', { size: size.label }) : size.label;
    return [label, ...formatCells(size.measurements)];
  }

  return (
    <>
      <Card>
        <ListRow
          start={<IconCircle icon="tape-measure" tone="warning" />}
          title={t('size.notEnoughData')}
          subtitle={getAdvice()}
        />
      </Card>
      <Card gap="none" style={styles.table}>
        <ChartRow
          cells={[t('product.optionNames.size'), ...names.map((name) => t(`measurements.${name}`))]}
          color="textMuted"
        />
        <ChartRow cells={[t('size.you'), ...formatCells(body)]} color="primary" emphasis="filled" />
        {chartSizes.map((size) => (
          <Touchable
            key={size.label}
            label={t('size.choose', { size: size.label })}
            accessibilityHint={formatSizeCells(size).join(t('common.listSeparator'))}
            disabled={!size.isInStock}
            onPress={() => onSelect(size.options)}
          >
            <ChartRow
              cells={formatSizeCells(size)}
              emphasis={size === nearestSize ? 'outlined' : undefined}
            />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.sm },
});
