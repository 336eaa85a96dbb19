import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/problem';
import type { EarlierCode } from './CodeRequestNotice';
import { ResendCodeButton } from './ResendCodeButton';
import { CodeField } from '../forms/credentialFields';
import { SubmitFooter } from '../forms/SubmitFooter';
import { useFieldErrors } from '../forms/useFieldErrors';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useSheetDiscardGuard } from '../ui/useSheetDiscardGuard';
import { useFormatters } from '../../i18n/useFormatters';
import {
  useRequestAccountPhoneCodeMutation,
  useSwitchAccountMutation,
  useVerifyAccountPhoneMutation,
} from '../../queries/signInDetails';

interface PhoneVerificationCodeProps {
  phone: string;
  earlierCode: EarlierCode | undefined;
  submitLabel: string;
  onVerified: () => void;
  onChangePhone: () => void;
}

export function PhoneVerificationCode({
  phone,
  earlierCode,
  submitLabel,
  onVerified,
  onChangePhone,
}: PhoneVerificationCodeProps): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  const form = useForm({ defaultValues: { code: '' } });
  useSheetDiscardGuard(form.formState.isDirty);
  const { control, handleSubmit } = form;
  const verifyMutation = useFieldErrors(form, useVerifyAccountPhoneMutation());
  const resendMutation = useRequestAccountPhoneCodeMutation();
  const switchMutation = useSwitchAccountMutation();
  const changePhoneButton = (
    <Button variant="text" label={t('phoneVerification.changePhone')} onPress={onChangePhone} />
  );

  if (hasErrorCode(verifyMutation.error, 'phone_taken')) {
    return (
      <>
        <Notice message={t('phoneVerification.taken', { phone: formatPhone(phone) })} />
        <SubmitFooter
          label={t('phoneVerification.switchAccount')}
          mutation={switchMutation}
          onSubmit={handleSubmit(({ code }) => switchMutation.mutate({ phone, code }))}
        />
        {changePhoneButton}
      </>
    );
  }
  const isCodeSent = earlierCode === undefined || resendMutation.isSuccess;
  return (
    <>
      <AppText color="textMuted">
        {t(isCodeSent ? 'signIn.codeSent' : 'signIn.codeEarlier', { phone: formatPhone(phone) })}
      </AppText>
      <CodeField control={control} name="code" />
      <SubmitFooter
        label={submitLabel}
        mutation={verifyMutation}
        onSubmit={handleSubmit(({ code }) =>
          verifyMutation.mutate({ phone, code }, { onSuccess: onVerified }),
        )}
      />
      <ResendCodeButton
        mutation={resendMutation}
        earlierCode={earlierCode}
        onPress={() => resendMutation.mutate(phone, { onSuccess: () => form.resetField('code') })}
      />
      {changePhoneButton}
    </>
  );
}
