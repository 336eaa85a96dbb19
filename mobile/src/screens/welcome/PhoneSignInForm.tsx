import type { ReactElement } from 'react';
import { PhoneCodeRequestForm } from '../../components/codes/PhoneCodeRequestForm';
import { useRequestPhoneCodeMutation } from '../../queries/signIn';
import type { SignInFormProps } from './WelcomeStep';

export function PhoneSignInForm({ recipient, onStepChange }: SignInFormProps): ReactElement {
  const requestMutation = useRequestPhoneCodeMutation();

  return (
    <PhoneCodeRequestForm
      initialPhone={recipient}
      requestMutation={requestMutation}
      onEnterCode={(phone, earlierCode) => onStepChange({ name: 'phoneCode', recipient: phone, earlierCode })}
    />
  );
}
