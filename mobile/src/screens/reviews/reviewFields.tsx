import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FITS, RATINGS } from '../../components/product/ratings';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/layout';
import { FieldFrame } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import type { ReviewDraft } from '../../queries/reviews';
import { sizes } from '../../theme/tokens';

export function RatingField({ control }: { control: Control<ReviewDraft> }): ReactElement {
  const { t } = useTranslation();
  const rules = { min: { value: 1, message: t('reviews.ratingRequired') } };
  const { field, fieldState } = useController({ control, name: 'rating', rules });
  const { ref, value, onChange } = field;

  return (
    <FieldFrame ref={ref} label={t('reviews.rating')} errorMessage={fieldState.error?.message}>
      <Row gap="xs" role="radiogroup">
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={rating === value}
            label={t('reviews.outOfFive', { rating })}
            onPress={() => onChange(rating)}
          >
            <Icon name={rating <= value ? 'star' : 'star-outline'} size={sizes.touchTarget} color="star" />
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

export function FitField({ control }: { control: Control<ReviewDraft> }): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'fit' }).field;

  return (
    <FieldFrame label={t('reviews.fit')}>
      <Row gap="sm" isWrapping>
        {FITS.map((fit) => (
          <Chip
            key={fit}
            label={t(`reviews.fits.${fit}`)}
            isSelected={fit === value}
            onPress={() => onChange(fit === value ? null : fit)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
