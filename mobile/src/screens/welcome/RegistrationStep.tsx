import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '../../components/forms/DisplayNameField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useFieldErrors } from '../../components/forms/useFieldErrors';
import { PolicyLinks } from '../../components/PolicyLinks';
import { useRegisterMutation } from '../../queries/signIn';
import { EmailField, PasswordField } from '../../components/forms/credentialFields';
import { StepHeading } from './StepHeading';

export function RegistrationStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '', email, password: '' } });
  const { control, handleSubmit } = form;
  const mutation = useFieldErrors(form, useRegisterMutation());
  const submitForm = handleSubmit((values) => mutation.mutate(values));

  return (
    <>
      <StepHeading
        icon="account-plus-outline"
        title={t('signIn.registrationTitle')}
        message={t('signIn.registrationMessage')}
      />
      <DisplayNameField control={control} name="displayName" />
      <EmailField control={control} name="email" />
      <PasswordField
        control={control}
        name="password"
        label={t('signIn.password')}
        isNew
        onSubmit={submitForm}
      />
      <SubmitFooter label={t('signIn.createAccount')} mutation={mutation} onSubmit={submitForm} />
      <PolicyLinks message={t('policies.signInMessage')} />
    </>
  );
}
