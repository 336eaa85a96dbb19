import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/ui/layout';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { TextLink } from '../../components/ui/TextLink';
import { useReviewsQuery } from '../../queries/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { WriteReviewButton } from './WriteReviewButton';

const SHOWN_REVIEW_COUNT = 2;
const MAX_LINE_COUNT = 5;

/** Product detail's section. Without reviews it shows only the button, to a shopper who can write one. */
export function ProductReviews({ productId }: { productId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summary = useReviewsQuery(productId).firstPage;

  if (summary === undefined) {
    return null;
  }
  const writeButton = <WriteReviewButton productId={productId} summary={summary} />;
  const reviews = summary.items.filter(({ text, photos }) => text !== '' || photos.length > 0);

  return summary.items.length === 0 ? (
    writeButton
  ) : (
    <Column>
      <SectionHeader title={t('reviews.title')}>
        <TextLink label={t('reviews.all')} onPress={() => navigation.navigate('Reviews', { productId })} />
      </SectionHeader>
      <RatingSummary summary={summary} />
      {reviews.slice(0, SHOWN_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} maxLineCount={MAX_LINE_COUNT} />
      ))}
      {writeButton}
    </Column>
  );
}
