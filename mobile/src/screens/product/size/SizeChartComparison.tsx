import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { VariantOptions } from 'wislet-client/types';
import { AppText } from '../../../components/ui/AppText';
import { IconCircle } from '../../../components/ui/IconCircle';
import { Card, Row } from '../../../components/ui/layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Touchable } from '../../../components/ui/Touchable';
import {
  listChartMeasurementNames,
  type BodyMeasurements,
  type ChartSize,
} from '../../../domain/sizeRecommendation';
import type { Unit } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { colors, radii, sizes, spacing, type ColorName } from '../../../theme/tokens';

interface SizeChartComparisonProps {
  chartSizes: ChartSize[];
  body: BodyMeasurements;
  unit: Unit;
  onSelect: (options: VariantOptions) => void;
}

function ChartRow({
  cells,
  color,
  isHighlighted,
}: {
  cells: string[];
  color?: ColorName;
  isHighlighted?: boolean;
}): ReactElement {
  return (
    <Row gap="xs" style={[styles.row, isHighlighted && styles.highlighted]}>
      {cells.map((cell, index) => (
        <AppText
          key={index}
          variant={index === 0 || isHighlighted ? 'bodyStrong' : 'body'}
          color={color}
          isCentered={index > 0}
          isFlexible
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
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
  const advice =
    missingLabels.length > 0
      ? t('size.addMeasurements', { names: missingLabels.join(t('common.listSeparator')) })
      : t('size.compareYourself');

  function formatCells(measurements: Partial<BodyMeasurements>): string[] {
    return names.map((name) => (measurements[name] ? formatMeasurement(measurements[name], unit) : '–'));
  }

  return (
    <>
      <Card>
        <ListRow
          start={<IconCircle icon="tape-measure" tone="warning" />}
          title={t('size.notEnoughData')}
          subtitle={advice}
        />
      </Card>
      <Card gap="none" style={styles.table}>
        <ChartRow
          cells={[t('product.optionNames.size'), ...names.map((name) => t(`measurements.${name}`))]}
          color="textMuted"
        />
        <ChartRow cells={[t('size.you'), ...formatCells(body)]} color="primary" isHighlighted />
        {chartSizes.map((size) => (
          <Touchable
            key={size.label}
            label={t('size.choose', { size: size.label })}
            accessibilityHint={formatCells(size.measurements).join(t('common.listSeparator'))}
            disabled={!size.isInStock}
            onPress={() => onSelect(size.options)}
          >
            <ChartRow cells={[size.label, ...formatCells(size.measurements)]} />
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.sm },
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  highlighted: { borderRadius: radii.image, backgroundColor: colors.primaryTint },
});
