import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ReviewInputSchema } from 'wislet-client/schemas';
import type { ReviewList } from 'wislet-client/types';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryFallback } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useFeedback } from '../../context/FeedbackContext';
import type { ScreenProps } from '../../navigation/types';
import {
  useDeleteReviewMutation,
  useReviewsQuery,
  useSaveReviewMutation,
  type ReviewDraft,
} from '../../queries/reviews';
import { FitField, RatingField } from './reviewFields';

const FIELD_SCHEMAS = ReviewInputSchema.properties;

function ReviewForm({
  navigation,
  route,
  summary,
}: ScreenProps<'ReviewForm'> & { summary: ReviewList }): ReactElement {
  const { t } = useTranslation();
  const { showToast, showDialog } = useFeedback();
  const getProductNames = useProductNames();
  const { productId, photoUri } = route.params;
  const { product, ownReview, acceptsFit } = summary;
  const { rating = 0, fit = null, text = '', photos = [] } = ownReview ?? {};
  const form = useForm<ReviewDraft>({
    defaultValues: { rating, fit: acceptsFit ? fit : null, text, photoUris: photos.concat(photoUri ?? []) },
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty || photoUri !== undefined);
  const mutation = useFieldErrors(form, useSaveReviewMutation(productId));
  const deleteMutation = useDeleteReviewMutation(productId);

  function closeForm(message: string): void {
    allowLeaving();
    showToast({ message });
    navigation.goBack();
  }

  function confirmDeletion(): void {
    const deleteReview = (): void =>
      deleteMutation.mutate(undefined, { onSuccess: () => closeForm(t('reviews.deleted')) });
    showDialog({
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteMessage'),
      actions: [{ label: t('common.delete'), isDestructive: true, onPress: deleteReview }],
    });
  }

  const submitForm = handleSubmit((draft) =>
    mutation.mutate(draft, {
      onSuccess: ({ hidden }) => closeForm(t(hidden ? 'social.underReview' : 'reviews.published')),
    }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('reviews.formTitle')} />}
      footer={<SubmitFooter label={t('reviews.publish')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <Card>
          <ListRow
            start={<Thumbnail url={product.imageUrl} />}
            title={getProductNames(product).fullName}
            subtitle={product.store.name}
          />
        </Card>
        <RatingField control={control} />
        {acceptsFit && <FitField control={control} />}
        <FormTextField
          control={control}
          name="text"
          label={t('reviews.text')}
          hint={t('reviews.publicHint')}
          maxLength={FIELD_SCHEMAS.text.maxLength}
          multiline
          isOptional
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('reviews.photos')}
          maxCount={FIELD_SCHEMAS.photos.maxItems}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'ReviewForm', params: { productId } }}
        />
        {ownReview && (
          <Button
            variant="destructiveText"
            label={t('reviews.delete')}
            isLoading={deleteMutation.isPending}
            requiresConnection
            onPress={confirmDeletion}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function ReviewFormScreen(props: ScreenProps<'ReviewForm'>): ReactElement {
  const { t } = useTranslation();
  const reviewsQuery = useReviewsQuery(props.route.params.productId);

  return reviewsQuery.firstPage ? (
    <ReviewForm {...props} summary={reviewsQuery.firstPage} />
  ) : (
    <Screen header={<ScreenHeader title={t('reviews.formTitle')} />}>
      <QueryFallback query={reviewsQuery} />
    </Screen>
  );
}
