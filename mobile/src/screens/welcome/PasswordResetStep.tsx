import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFormatters } from '../../i18n/useFormatters';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../queries/signIn';
import { CodeField, PasswordField } from './credentialFields';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

export function PasswordResetStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '', password: '' } });
  const resetMutation = useResetPasswordMutation();
  const resendMutation = useRequestResetCodeMutation();
  const submitForm = handleSubmit((values) => resetMutation.mutate({ email, ...values }));

  return (
    <>
      <StepHeading
        icon="lock-reset"
        title={t('signIn.resetTitle')}
        message={t('signIn.resetMessage', { email: isolateText(email.trim()) })}
      />
      <CodeField control={control} name="code" />
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.newPassword')}
        isNew
        onSubmit={submitForm}
      />
      <SubmitFooter label={t('signIn.savePassword')} mutation={resetMutation} onSubmit={submitForm} />
      <ResendCodeButton mutation={resendMutation} recipient={email} />
    </>
  );
}
