import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Review } from 'wislet-client/types';
import { AppText } from '../../components/ui/AppText';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { ScreenProps } from '../../navigation/types';
import { useReviewsQuery } from '../../queries/reviews';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';
import { WriteReviewButton } from './WriteReviewButton';

function renderReview(review: Review): ReactElement {
  return <ReviewCard review={review} />;
}

export function ReviewsScreen({ navigation, route }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const { productId } = route.params;
  const reviewsQuery = useReviewsQuery(productId);
  const summary = reviewsQuery.firstPage;

  return (
    <Screen header={<ScreenHeader title={t('reviews.title')} />}>
      <PagedList
        query={reviewsQuery}
        header={
          summary && (
            <Column>
              <RatingSummary summary={summary} />
              <WriteReviewButton productId={productId} summary={summary} />
              {summary.items.length > 0 && (
                <AppText variant="caption" color="textMuted">
                  {t('reviews.buyersOnly')}
                </AppText>
              )}
            </Column>
          )
        }
        renderItem={renderReview}
        emptyState={
          <EmptyState
            icon="comment-text-outline"
            title={t('reviews.emptyTitle')}
            message={t('reviews.buyersOnly')}
            action={{
              label: t('reviews.viewProduct'),
              onPress: () => navigation.popTo('ProductDetail', { productId }),
            }}
          />
        }
      />
    </Screen>
  );
}
