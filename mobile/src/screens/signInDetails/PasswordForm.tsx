import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/credentialFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { AppText } from '../../components/ui/AppText';
import { useSheetDiscardGuard } from '../../components/ui/useSheetDiscardGuard';
import { useChangePasswordMutation } from '../../queries/signInDetails';

export function PasswordForm({
  hasPassword,
  onSaved,
}: {
  hasPassword: boolean;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: '', password: '' } });
  useSheetDiscardGuard(form.formState.isDirty);
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, useChangePasswordMutation());
  const submitForm = handleSubmit((values) => mutation.mutate(values, { onSuccess: onSaved }));

  return (
    <>
      <AppText color="textMuted">
        {t(hasPassword ? 'signInDetails.changePasswordMessage' : 'signInDetails.setPasswordMessage')}
      </AppText>
      {hasPassword && (
        <PasswordField
          control={control}
          name="currentPassword"
          label={t('signInDetails.currentPassword')}
          onSubmit={submitForm}
        />
      )}
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.newPassword')}
        isNew
        onSubmit={submitForm}
      />
      <SubmitFooter label={t('common.save')} mutation={mutation} onSubmit={submitForm} />
    </>
  );
}
