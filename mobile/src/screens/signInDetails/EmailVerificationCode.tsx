import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/problem';
import type { EarlierCode } from '../../components/codes/CodeRequestNotice';
import { ResendCodeButton } from '../../components/codes/ResendCodeButton';
import { CodeField } from '../../components/forms/credentialFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { useSignOut } from '../../queries/account';
import {
  useRequestAccountEmailCodeMutation,
  useVerifyAccountEmailMutation,
} from '../../queries/signInDetails';

interface EmailVerificationCodeProps {
  email: string;
  earlierCode?: EarlierCode;
  onVerified: () => void;
  onChangeEmail: () => void;
}

export function EmailVerificationCode({
  email,
  earlierCode,
  onVerified,
  onChangeEmail,
}: EmailVerificationCodeProps): ReactElement {
  const { t } = useTranslation();
  const shownEmail = useFormatters().isolateText(email.trim());
  const form = useForm({ defaultValues: { code: '' } });
  const verifyMutation = useFieldErrors(form, useVerifyAccountEmailMutation());
  const resendMutation = useRequestAccountEmailCodeMutation();
  const signOut = useSignOut();
  const changeEmailButton = (
    <Button variant="text" label={t('signInDetails.otherEmail')} onPress={onChangeEmail} />
  );

  if (hasErrorCode(verifyMutation.error, 'email_taken')) {
    return (
      <>
        <Notice message={t('signInDetails.emailTaken', { email: shownEmail })} />
        <Button label={t('profile.signOut')} onPress={() => void signOut()} />
        {changeEmailButton}
      </>
    );
  }
  const isCodeSent = earlierCode === undefined || resendMutation.isSuccess;
  return (
    <>
      <AppText color="textMuted">
        {t(isCodeSent ? 'signInDetails.emailSent' : 'signIn.resetEarlier', { email: shownEmail })}
      </AppText>
      <CodeField control={form.control} name="code" />
      <SubmitFooter
        label={t('signInDetails.confirm')}
        mutation={verifyMutation}
        onSubmit={form.handleSubmit(({ code }) =>
          verifyMutation.mutate({ email, code }, { onSuccess: onVerified }),
        )}
      />
      <ResendCodeButton
        mutation={resendMutation}
        earlierCode={earlierCode}
        onPress={() => resendMutation.mutate(email, { onSuccess: () => form.resetField('code') })}
      />
      {changeEmailButton}
    </>
  );
}
