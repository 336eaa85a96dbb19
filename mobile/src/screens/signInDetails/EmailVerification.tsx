import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CodeRequestNotice, type EarlierCode } from '../../components/codes/CodeRequestNotice';
import { EmailField } from '../../components/forms/credentialFields';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { AppText } from '../../components/ui/AppText';
import { useSheetDiscardGuard } from '../../components/ui/useSheetDiscardGuard';
import { useRequestAccountEmailCodeMutation } from '../../queries/signInDetails';
import { EmailVerificationCode } from './EmailVerificationCode';

/** Adds an email to the account: the address first, then its code. */
export function EmailVerification({ onVerified }: { onVerified: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: '' } });
  useSheetDiscardGuard(form.formState.isDirty);
  const mutation = useFieldErrors(form, useRequestAccountEmailCodeMutation());
  const [codeStep, setCodeStep] = useState<{ email: string; earlierCode?: EarlierCode }>();
  const submitForm = form.handleSubmit(({ email }) =>
    mutation.mutate(email, { onSuccess: () => setCodeStep({ email }) }),
  );

  if (codeStep !== undefined) {
    return (
      <EmailVerificationCode
        {...codeStep}
        onVerified={onVerified}
        onChangeEmail={() => setCodeStep(undefined)}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('signInDetails.emailMessage')}</AppText>
      <EmailField control={form.control} name="email" />
      {mutation.error && (
        <CodeRequestNotice
          error={mutation.error}
          onEnterCode={(earlierCode) => setCodeStep({ email: mutation.variables, earlierCode })}
        />
      )}
      <SubmitFooter
        label={t('signIn.sendCode')}
        mutation={{ ...mutation, error: null }}
        onSubmit={submitForm}
      />
    </>
  );
}
