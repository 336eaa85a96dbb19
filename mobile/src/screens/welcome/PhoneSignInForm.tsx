import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { useRequestPhoneCodeMutation } from '../../queries/signIn';
import { CodeRequestNotice } from './CodeRequestNotice';
import type { SignInFormProps } from './WelcomeStep';

export function PhoneSignInForm({ recipient, onStepChange }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { phone: recipient } });
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, useRequestPhoneCodeMutation());
  const submitForm = handleSubmit(({ phone }) =>
    mutation.mutate(phone, { onSuccess: () => onStepChange({ name: 'phoneCode', recipient: phone }) }),
  );

  return (
    <>
      <PhoneField control={control} name="phone" label={t('signIn.mobileNumber')} isMobileOnly />
      {mutation.error && (
        <CodeRequestNotice
          error={mutation.error}
          onEnterCode={(earlierCode) =>
            onStepChange({ name: 'phoneCode', recipient: mutation.variables, earlierCode })
          }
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
