import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SellerProduct } from 'wislet-client/types';
import { useFeedback } from '../../../context/FeedbackContext';
import { pickChanges } from '../../../domain/changes';
import type { ProductDraft } from '../../../domain/productDraft';
import { startProductEdit, useStoredProductEdit, type ProductEdit } from '../../../queries/productDrafts';

interface ProductFormState {
  form: UseFormReturn<ProductDraft>;
  edit: ProductEdit;
  /** The form opened with a draft from an earlier visit. */
  isRestored: boolean;
  confirmRestart: () => void;
  discardEdit: () => Promise<void>;
}

/** A form whose every change is stored on the phone. Call it once useStoredProductEdit has loaded. */
export function useProductForm(
  product: SellerProduct | undefined,
  recoveredPhotoUri?: string,
): ProductFormState {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { storedEdit, storeEdit, discardEdit } = useStoredProductEdit(product?.id);
  const [edit, setEdit] = useState(() => storedEdit ?? startProductEdit(product));
  const form = useForm({ defaultValues: edit.draft });
  const { subscribe, getValues, setValue, reset } = form;

  const storeDraft = useEffectEvent((draft: ProductDraft) => {
    if (Object.keys(pickChanges(edit.initialDraft, draft)).length === 0) {
      void discardEdit();
    } else {
      storeEdit({ ...edit, draft });
    }
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  useEffect(() => {
    if (recoveredPhotoUri !== undefined) {
      setValue('photoUris', [...new Set([...getValues('photoUris'), recoveredPhotoUri])]);
    }
  }, [recoveredPhotoUri, getValues, setValue]);

  function restartEdit(): void {
    const newEdit = startProductEdit(product);
    setEdit(newEdit);
    reset(newEdit.draft);
    void discardEdit();
  }

  function confirmRestart(): void {
    showDialog({
      title: t('seller.form.restartTitle'),
      message: t('discard.message'),
      actions: [{ label: t('discard.confirm'), isDestructive: true, onPress: restartEdit }],
      dismissLabel: t('discard.keepEditing'),
    });
  }

  return { form, edit, isRestored: edit === storedEdit, confirmRestart, discardEdit };
}
