import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '../../components/forms/PhoneField';
import { SubmitFooter } from '../../components/forms/SubmitFooter';
import { useRequestPhoneCodeMutation } from '../../queries/signIn';
import type { SignInFormProps } from './WelcomeStep';

export function PhoneSignInForm({ recipient, onStepChange }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: recipient } });
  const mutation = useRequestPhoneCodeMutation();
  const submitForm = handleSubmit(({ phone }) =>
    mutation.mutate(phone, { onSuccess: () => onStepChange({ name: 'phoneCode', recipient: phone }) }),
  );

  return (
    <>
      <PhoneField control={control} name="phone" label={t('signIn.mobileNumber')} isMobileOnly />
      <SubmitFooter label={t('signIn.sendCode')} mutation={mutation} onSubmit={submitForm} />
    </>
  );
}
