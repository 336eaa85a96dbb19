import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Order } from 'wislet-client/types';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/layout';
import { LinkRow } from '../../components/ui/ListRow';
import { useOrderReviewsQuery } from '../../queries/reviews';

/** Asks for a review of each product of a delivered order. */
export function OrderReviews({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getProductNames = useProductNames();
  const reviews = useOrderReviewsQuery(order.id).data;
  const linesByProductId = new Map(order.lines.map((line) => [line.productId, line]));

  return reviews === undefined ? null : (
    <Card>
      <AppText variant="bodyStrong">{t('reviews.prompt')}</AppText>
      {[...linesByProductId].map(([productId, line]) => {
        const rating = reviews.find((review) => review.productId === productId)?.rating;
        return (
          <LinkRow
            key={productId}
            start={<Thumbnail url={line.imageUrl} size={44} />}
            title={rating === undefined ? t('reviews.write') : t('reviews.ownRating', { rating })}
            subtitle={getProductNames(line).fullName}
            onPress={() => navigation.navigate('ReviewForm', { productId })}
          />
        );
      })}
    </Card>
  );
}
