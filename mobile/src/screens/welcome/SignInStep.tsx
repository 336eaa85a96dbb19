import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyLinks } from '../../components/PolicyLinks';
import { Button } from '../../components/ui/Button';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { EmailSignInForm } from './EmailSignInForm';
import { PhoneSignInForm } from './PhoneSignInForm';
import type { SignInFormProps } from './WelcomeStep';

interface SignInStepProps extends SignInFormProps {
  method: 'phone' | 'email';
  onBrowse: () => void;
}

export function SignInStep({ method, onBrowse, ...formProps }: SignInStepProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'phone', label: t('signIn.phone') },
          { value: 'email', label: t('signIn.email') },
        ]}
        value={method}
        onChange={(name) => formProps.onStepChange({ name, recipient: '' })}
      />
      {method === 'phone' ? <PhoneSignInForm {...formProps} /> : <EmailSignInForm {...formProps} />}
      <Button variant="text" label={t('signIn.browse')} onPress={onBrowse} />
      <PolicyLinks message={t('policies.signInMessage')} />
    </>
  );
}
