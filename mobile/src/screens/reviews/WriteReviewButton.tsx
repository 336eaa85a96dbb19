import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewList } from 'wislet-client/types';
import { Button } from '../../components/ui/Button';

/** Shows nothing to a shopper who has not received the product. */
export function WriteReviewButton({
  productId,
  summary,
}: {
  productId: string;
  summary: ReviewList;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return summary.canReview || summary.ownReview ? (
    <Button
      variant="secondary"
      icon="star-outline"
      label={t(summary.ownReview ? 'reviews.edit' : 'reviews.write')}
      onPress={() => navigation.navigate('ReviewForm', { productId })}
    />
  ) : null;
}
