import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useFormatters } from '../../i18n/useFormatters';
import { usePhoneSignInMutation, useRequestPhoneCodeMutation } from '../../queries/signIn';
import { CodeField } from '../../components/forms/credentialFields';
import { ResendCodeButton } from '../../components/codes/ResendCodeButton';
import { StepHeading } from './StepHeading';
import type { EarlierCode } from '../../components/codes/CodeRequestNotice';

interface PhoneCodeStepProps {
  phone: string;
  earlierCode: EarlierCode | undefined;
}

export function PhoneCodeStep({ phone, earlierCode }: PhoneCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const form = useForm({ defaultValues: { code: '' } });
  const { control, handleSubmit } = form;
  const signInMutation = useFieldErrors(form, usePhoneSignInMutation());
  const resendMutation = useRequestPhoneCodeMutation();
  const submitForm = handleSubmit(({ code }) => signInMutation.mutate({ phone, code }));
  const isCodeSent = earlierCode === undefined || resendMutation.isSuccess;

  return (
    <>
      <StepHeading
        icon="message-text-outline"
        title={t('signIn.codeTitle')}
        message={t(isCodeSent ? 'signIn.codeSent' : 'signIn.codeEarlier', { phone: formatPhone(phone) })}
      />
      <CodeField control={control} name="code" />
      <SubmitFooter label={t('common.continue')} mutation={signInMutation} onSubmit={submitForm} />
      <ResendCodeButton
        mutation={resendMutation}
        earlierCode={earlierCode}
        onPress={() => resendMutation.mutate(phone, { onSuccess: () => form.resetField('code') })}
      />
    </>
  );
}
