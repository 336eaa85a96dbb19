import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from 'wislet-client/numbers';
import type { FitCounts, ProductSummary } from 'wislet-client/types';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/layout';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export const FITS: (keyof FitCounts)[] = ['runs_small', 'true_to_size', 'runs_large'];

function getStarIcon(position: number, rating: number): IconName {
  const roundedRating = Math.round(rating * 2) / 2;
  if (position <= roundedRating) {
    return 'star';
  }
  return position - 0.5 === roundedRating ? 'star-half-full' : 'star-outline';
}

export function Stars({ rating, size = 16 }: { rating: number; size?: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="none" accessible role="img" aria-label={t('reviews.outOfFive', { rating })}>
      {RATINGS.map((value) => (
        <Icon key={value} name={getStarIcon(value, rating)} size={size} color="star" />
      ))}
    </Row>
  );
}

/** One star, the average and the number of reviews. A product without reviews shows nothing. */
export function RatingLabel({
  ratingAverage,
  reviewCount,
}: Pick<ProductSummary, 'ratingAverage' | 'reviewCount'>): ReactElement | null {
  const { isolateText } = useFormatters();

  return ratingAverage === null ? null : (
    <Row gap="xs">
      <Icon name="star" size={14} color="star" />
      <AppText variant="captionStrong">{ratingAverage.toFixed(1)}</AppText>
      <AppText variant="caption" color="textMuted">
        {isolateText(`(${formatNumber(reviewCount)})`)}
      </AppText>
    </Row>
  );
}
