import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFormatters } from '../../i18n/useFormatters';
import { usePhoneSignInMutation, useRequestPhoneCodeMutation } from '../../queries/signIn';
import { CodeField } from './credentialFields';
import { ResendCodeButton } from './ResendCodeButton';
import { StepHeading } from './StepHeading';

export function PhoneCodeStep({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const signInMutation = usePhoneSignInMutation();
  const resendMutation = useRequestPhoneCodeMutation();
  const submitForm = handleSubmit(({ code }) => signInMutation.mutate({ phone, code }));

  return (
    <>
      <StepHeading
        icon="message-text-outline"
        title={t('signIn.codeTitle')}
        message={t('signIn.codeSent', { phone: formatPhone(phone) })}
      />
      <CodeField control={control} name="code" />
      <SubmitFooter label={t('common.continue')} mutation={signInMutation} onSubmit={submitForm} />
      <ResendCodeButton mutation={resendMutation} recipient={phone} />
    </>
  );
}
