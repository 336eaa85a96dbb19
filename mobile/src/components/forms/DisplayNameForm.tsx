import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRenameUserMutation } from '../../queries/account';
import { useSheetDiscardGuard } from '../ui/useSheetDiscardGuard';
import { DisplayNameField } from './DisplayNameField';
import { SubmitFooter } from './SubmitFooter';
import { useFieldErrors } from './useFieldErrors';

export function DisplayNameForm({
  displayName,
  onSaved,
}: {
  displayName: string;
  onSaved?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName } });
  useSheetDiscardGuard(form.formState.isDirty);
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, useRenameUserMutation());
  const submitForm = handleSubmit((values) =>
    mutation.mutate(values.displayName, { onSuccess: () => onSaved?.() }),
  );

  return (
    <>
      <DisplayNameField control={control} name="displayName" autoFocus />
      <SubmitFooter label={t('common.save')} mutation={mutation} onSubmit={submitForm} />
    </>
  );
}
