import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Column, Row } from '../../../components/ui/layout';
import { MAX_HIGH_CONFIDENCE_SCORE_CM, type MeasurementDifference } from '../../../domain/sizeRecommendation';
import { convertFromMetric, type Unit } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { colors, radii, shadows } from '../../../theme/tokens';

/** The difference at either end of the bar. */
const BAR_RANGE_CM = 7;
const MARKER_SIZE = 18;

interface FitBarProps {
  difference: MeasurementDifference;
  sizeLabel: string;
  unit: Unit;
}

export function FitBar({ difference, sizeLabel, unit }: FitBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatMeasurement, joinFacts } = useFormatters();
  const { name, bodyCm, sizeCm, differenceCm } = difference;
  const isExact = convertFromMetric(Math.abs(differenceCm), unit) === 0;
  const amount = formatMeasurement(Math.abs(differenceCm), unit);
  const verdict = t(differenceCm < 0 ? 'size.tightBy' : 'size.looseBy', { amount });
  const markerPercent =
    50 + (Math.max(-BAR_RANGE_CM, Math.min(BAR_RANGE_CM, differenceCm)) / BAR_RANGE_CM) * 50;

  return (
    <Column gap="sm" accessible>
      <Row>
        <AppText variant="bodyStrong" isFlexible>
          {t(`measurements.${name}`)}
        </AppText>
        <AppText variant="bodyStrong" color={isExact ? 'primary' : 'warning'}>
          {isExact ? t('size.exact') : verdict}
        </AppText>
      </Row>
      <View style={styles.track}>
        <View style={styles.closeFit} />
        <View style={[styles.marker, { start: `${markerPercent}%` }]} />
      </View>
      <Row gap="md">
        <AppText variant="caption" color="textMuted">
          {t('size.tight')}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered isFlexible>
          {joinFacts([
            t('size.yourValue', { value: formatMeasurement(bodyCm, unit) }),
            t('size.sizeValue', { size: sizeLabel, value: formatMeasurement(sizeCm, unit) }),
          ])}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('size.loose')}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  closeFit: {
    width: `${(MAX_HIGH_CONFIDENCE_SCORE_CM / BAR_RANGE_CM) * 100}%`,
    height: 8,
    backgroundColor: colors.primarySoft,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginStart: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.card,
  },
});
