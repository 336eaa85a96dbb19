import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useFormatters } from '../../i18n/useFormatters';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../queries/signIn';
import { CodeField, PasswordField } from '../../components/forms/credentialFields';
import { ResendCodeButton } from '../../components/codes/ResendCodeButton';
import { StepHeading } from './StepHeading';
import type { EarlierCode } from '../../components/codes/CodeRequestNotice';

interface PasswordResetStepProps {
  email: string;
  earlierCode: EarlierCode | undefined;
}

export function PasswordResetStep({ email, earlierCode }: PasswordResetStepProps): ReactElement {
  const { t } = useTranslation();
  const { isolateText } = useFormatters();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const { control, handleSubmit } = form;
  const resetMutation = useFieldErrors(form, useResetPasswordMutation());
  const resendMutation = useRequestResetCodeMutation();
  const submitForm = handleSubmit((values) => resetMutation.mutate({ email, ...values }));
  const isCodeSent = earlierCode === undefined || resendMutation.isSuccess;

  return (
    <>
      <StepHeading
        icon="lock-reset"
        title={t('signIn.resetTitle')}
        message={t(isCodeSent ? 'signIn.resetMessage' : 'signIn.resetEarlier', {
          email: isolateText(email.trim()),
        })}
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
      <ResendCodeButton
        mutation={resendMutation}
        earlierCode={earlierCode}
        onPress={() => resendMutation.mutate(email, { onSuccess: () => form.resetField('code') })}
      />
    </>
  );
}
