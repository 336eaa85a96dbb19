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
import { AttachedProduct } from '../../components/product/AttachedProduct';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollContent } from '../../components/ui/ScrollContent';
import type { ScreenProps } from '../../navigation/types';
import { useCreatePostMutation, type PostDraft } from '../../queries/posts';

export function CreatePostScreen({ navigation, route }: ScreenProps<'CreatePost'>): ReactElement {
  const { t } = useTranslation();
  const { productId, photoUri } = route.params;
  const form = useForm<PostDraft>({
    defaultValues: { caption: '', photoUris: photoUri ? [photoUri] : [] },
  });
  const { control, handleSubmit, formState } = form;
  const { allowLeaving } = useDiscardGuard(formState.isDirty || photoUri !== undefined);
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
        <AttachedProduct productId={productId} />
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
