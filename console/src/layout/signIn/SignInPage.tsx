import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { PasswordInput, required } from 'react-admin';
import { signInWithPassword } from 'wislet-client/api';
import { SubmitButton } from '../../components/ActionForm';
import { CodeInput, EmailInput } from './credentialInputs';
import { PasswordReset } from './PasswordReset';
import { SignInCard } from './SignInCard';
import { useSignIn } from './useSignIn';

export function SignInPage(): ReactElement {
  const { needsSecondFactor, signIn } = useSignIn();
  const [isResetting, setIsResetting] = useState(false);

  if (isResetting) {
    return <PasswordReset onBack={() => setIsResetting(false)} />;
  }
  return (
    <SignInCard
      title="Sign in"
      initialValues={{ email: '', password: '' }}
      onSubmit={(body) => signIn(signInWithPassword({ body }))}
    >
      <EmailInput />
      <PasswordInput
        source="password"
        label="Password"
        autoComplete="current-password"
        validate={required()}
        helperText={false}
      />
      {needsSecondFactor && <CodeInput source="secondFactorCode" autoFocus />}
      <SubmitButton label="Sign in" />
      <Button onClick={() => setIsResetting(true)}>Forgot password?</Button>
    </SignInCard>
  );
}
