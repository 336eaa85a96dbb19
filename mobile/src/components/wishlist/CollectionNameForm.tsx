import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CollectionInputSchema } from 'wislet-client/schemas';
import type { WishlistCollection } from 'wislet-client/types';
import { useSaveCollectionMutation } from '../../queries/wishlist';
import { FormTextField } from '../forms/FormTextField';
import { SubmitFooter } from '../forms/SubmitFooter';
import { useFieldErrors } from '../forms/useFieldErrors';
import { useSheetDiscardGuard } from '../ui/useSheetDiscardGuard';

interface CollectionNameFormProps {
  /** The collection to rename; without one, the form creates a collection. */
  collection?: WishlistCollection;
  onSaved: (collection: WishlistCollection) => void;
}

export function CollectionNameForm({ collection, onSaved }: CollectionNameFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: collection?.name ?? '' } });
  useSheetDiscardGuard(form.formState.isDirty);
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, useSaveCollectionMutation(collection?.id));
  const submitForm = handleSubmit(({ name }) => mutation.mutate(name, { onSuccess: onSaved }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('wishlist.collectionName')}
        maxLength={CollectionInputSchema.properties.name.maxLength}
        autoFocus
      />
      <SubmitFooter
        label={t(collection ? 'common.save' : 'wishlist.create')}
        mutation={mutation}
        onSubmit={submitForm}
      />
    </>
  );
}
