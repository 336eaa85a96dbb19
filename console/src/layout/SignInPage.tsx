import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { PasswordInput, required, TextInput, useLogin } from 'react-admin';
import { ActionForm, SubmitButton } from '../components/ActionForm';
import { Brand } from './Brand';

export function SignInPage(): ReactElement {
  const login = useLogin();

  async function signIn(credentials: object): Promise<undefined> {
    await login(credentials);
  }

  return (
    <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', padding: 2 }}>
      <Card sx={{ width: '100%', maxWidth: 400, padding: 4 }}>
        <ActionForm initialValues={{ email: '', password: '' }} onSubmit={signIn}>
          <Stack spacing={2.5}>
            <Brand />
            <Typography variant="h1">Sign in</Typography>
            <TextInput
              source="email"
              label="Email"
              type="email"
              autoComplete="username"
              autoFocus
              validate={required()}
              helperText={false}
            />
            <PasswordInput
              source="password"
              label="Password"
              autoComplete="current-password"
              validate={required()}
              helperText={false}
            />
            <SubmitButton label="Sign in" />
          </Stack>
        </ActionForm>
      </Card>
    </Box>
  );
}
