import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { formatNumber } from 'wislet-client/numbers';
import type { FitCounts, ReviewList } from 'wislet-client/types';
import { FITS, Stars } from '../../components/product/ratings';
import { AppText } from '../../components/ui/AppText';
import { Card, Column, Row } from '../../components/ui/layout';
import { colors, radii } from '../../theme/tokens';

interface CountBarProps {
  label: string;
  spokenLabel?: string;
  count: number;
  totalCount: number;
  /** It is fixed, so that the bars of one chart have the same length. */
  labelWidth: DimensionValue;
}

function CountBar({
  label,
  spokenLabel = label,
  count,
  totalCount,
  labelWidth,
}: CountBarProps): ReactElement {
  return (
    <Row gap="sm" accessible aria-label={`${spokenLabel}: ${count}`}>
      <AppText variant="caption" style={{ width: labelWidth }}>
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
      </View>
      <AppText variant="caption" color="textMuted" style={styles.count}>
        {formatNumber(count)}
      </AppText>
    </Row>
  );
}

/** Shows nothing until a buyer has voted. */
export function FitVotes({ fitCounts }: { fitCounts: FitCounts }): ReactElement | null {
  const { t } = useTranslation();
  const totalCount = Object.values(fitCounts).reduce((sum, count) => sum + count);

  return totalCount === 0 ? null : (
    <Card gap="xs">
      <AppText variant="bodyStrong">{t('reviews.fitVotes')}</AppText>
      {FITS.map((fit) => (
        <CountBar
          key={fit}
          label={t(`reviews.fits.${fit}`)}
          count={fitCounts[fit]}
          totalCount={totalCount}
          labelWidth="45%"
        />
      ))}
    </Card>
  );
}

export function RatingSummary({ summary }: { summary: ReviewList }): ReactElement | null {
  const { t } = useTranslation();
  const { ratingAverage, reviewCount, ratingCounts } = summary;
  const bars = ratingCounts.map((count, index) => (
    <CountBar
      key={index}
      label={String(index + 1)}
      spokenLabel={t('reviews.outOfFive', { rating: index + 1 })}
      count={count}
      totalCount={reviewCount}
      labelWidth={14}
    />
  ));

  return ratingAverage === null ? null : (
    <>
      <Card>
        <Row gap="lg">
          <Column gap="xs" align="center">
            <AppText variant="display">{ratingAverage.toFixed(1)}</AppText>
            <Stars rating={ratingAverage} />
            <AppText variant="caption" color="textMuted">
              {t('reviews.count', { count: reviewCount })}
            </AppText>
          </Column>
          <Column gap="none" isFlexible>
            {bars.reverse()}
          </Column>
        </Row>
      </Card>
      <FitVotes fitCounts={summary.fitCounts} />
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.placeholder,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  count: { minWidth: 24 },
});
