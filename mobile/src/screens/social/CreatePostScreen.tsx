import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PostInputSchema } from 'wislet-client/schemas';
import type { Post } from 'wislet-client/types';
import { FormPhotosField } from '../../components/forms/FormPhotosField';
import { FormTextField } from '../../components/forms/FormTextField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useProductNames } from '../../components/product/ProductTitle';
import { Thumbnail } from '../../components/product/Thumbnail';
import { Card } from '../../components/ui/layout';
import { ListRow } from '../../components/ui/ListRow';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { CardListSkeleton } from '../../components/ui/Skeleton';
import type { ScreenProps } from '../../navigation/types';
import { useCreatePostMutation, type PostDraft } from '../../queries/posts';
import { useProductQuery } from '../../queries/products';

export function CreatePostScreen({ navigation, route }: ScreenProps<'CreatePost'>): ReactElement {
  const { t } = useTranslation();
  const getProductNames = useProductNames();
  const { productId, photoUri } = route.params;
  const productQuery = useProductQuery(productId);
  const form = useForm<PostDraft>({
    defaultValues: { caption: '', photoUris: photoUri ? [photoUri] : [] },
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const mutation = useFieldErrors(form, useCreatePostMutation(productId));
  const submitForm = handleSubmit((draft) => mutation.mutate(draft, { onSuccess: showPost }));

  function showPost(post: Post): void {
    allowLeaving();
    navigation.replace('Post', { postId: post.id });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('social.newPost')} />}
      footer={<SubmitFooter label={t('social.publish')} mutation={mutation} onSubmit={submitForm} />}
    >
      <ScrollContent>
        <QueryBoundary query={productQuery} skeleton={<CardListSkeleton cardCount={1} />}>
          {(product) => (
            <Card>
              <ListRow
                start={<Thumbnail url={product.images[0] ?? null} />}
                title={getProductNames(product).fullName}
                subtitle={product.store.name}
              />
            </Card>
          )}
        </QueryBoundary>
        <FormTextField
          control={control}
          name="caption"
          label={t('social.caption')}
          placeholder={t('social.captionPlaceholder')}
          maxLength={PostInputSchema.properties.caption.maxLength}
          multiline
          isOptional
        />
        <FormPhotosField
          control={control}
          name="photoUris"
          label={t('social.photo')}
          maxCount={1}
          rejectedUri={mutation.rejectedPhotoUri}
          destination={{ name: 'CreatePost', params: { productId } }}
        />
      </ScrollContent>
    </Screen>
  );
}
