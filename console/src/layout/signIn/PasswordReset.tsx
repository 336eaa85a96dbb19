import { Button, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { minLength, PasswordInput, required } from 'react-admin';
import { requestPasswordReset, resetPassword } from 'wislet-client/api';
import { RegistrationSchema } from 'wislet-client/schemas';
import { SubmitButton } from '../../components/ActionForm';
import { CodeInput, EmailInput } from './credentialInputs';
import { SignInCard } from './SignInCard';
import { useSignIn } from './useSignIn';

const TITLE = 'Reset your password';

export function PasswordReset({ onBack }: { onBack: () => void }): ReactElement {
  const { needsSecondFactor, signIn } = useSignIn();
  const [email, setEmail] = useState<string>();
  const backButton = <Button onClick={onBack}>Back to sign-in</Button>;

  async function requestCode(body: { email: string }): Promise<undefined> {
    await requestPasswordReset({ body });
    setEmail(body.email);
  }

  if (email === undefined) {
    return (
      <SignInCard title={TITLE} initialValues={{ email: '' }} onSubmit={requestCode}>
        <EmailInput />
        <SubmitButton label="Email me a code" />
        {backButton}
      </SignInCard>
    );
  }
  return (
    <SignInCard
      key={email}
      title={TITLE}
      initialValues={{ code: '', password: '' }}
      onSubmit={(values) => signIn(resetPassword({ body: { ...values, email } }))}
    >
      <Typography color="textSecondary">If {email} has an account, we have emailed it a code.</Typography>
      <CodeInput source="code" label="Code from the email" autoFocus />
      <PasswordInput
        source="password"
        label="New password"
        autoComplete="new-password"
        validate={[required(), minLength(RegistrationSchema.properties.password.minLength)]}
        helperText={false}
      />
      {needsSecondFactor && <CodeInput source="secondFactorCode" autoFocus />}
      <SubmitButton label="Save and sign in" />
      {backButton}
    </SignInCard>
  );
}
