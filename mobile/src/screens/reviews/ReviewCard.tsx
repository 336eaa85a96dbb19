import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { collapseLineBreaks } from 'wislet-client/text';
import type { Review } from 'wislet-client/types';
import { EnlargeablePhoto } from '../../components/photos/EnlargeablePhoto';
import { Stars } from '../../components/product/ratings';
import { AppText } from '../../components/ui/AppText';
import { Card, Column, Row } from '../../components/ui/layout';
import { Paragraph } from '../../components/ui/Paragraph';
import { useSession } from '../../context/ServicesContext';
import { useDateFormatters } from '../../i18n/useDateFormatters';
import { useFormatters } from '../../i18n/useFormatters';
import { radii } from '../../theme/tokens';
import { ContentMenu } from '../social/ContentMenu';

export function ReviewCard({
  review,
  maxLineCount,
}: {
  review: Review;
  maxLineCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShopperName, joinFacts } = useFormatters();
  const { formatDate } = useDateFormatters();
  const { author, fit, text, photos } = review;
  const isOwn = useSession().userId === author.id;

  return (
    <Card gap="sm">
      <Row align="flex-start">
        <Column gap="xs" align="flex-start" isFlexible>
          <Stars rating={review.rating} />
          <AppText variant="caption" color="textMuted">
            {joinFacts([
              formatShopperName(author),
              formatDate(review.createdAt),
              fit === null ? '' : t(`reviews.fits.${fit}`),
            ])}
          </AppText>
        </Column>
        {!isOwn && <ContentMenu kind="review" contentId={review.id} author={author} />}
      </Row>
      {text !== '' && <Paragraph text={collapseLineBreaks(text)} numberOfLines={maxLineCount} />}
      {photos.length > 0 && (
        <Row gap="sm">
          {photos.map((url) => (
            <EnlargeablePhoto key={url} url={url} albumUrls={photos} size="small" style={styles.photo} />
          ))}
        </Row>
      )}
      {review.hidden && (
        <AppText variant="captionStrong" color="warning">
          {t('social.underReview')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radii.image },
});
