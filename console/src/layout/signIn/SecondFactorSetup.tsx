import { Button, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactElement } from 'react';
import { useLogout } from 'react-admin';
import { enableSecondFactor, generateSecondFactorSecret } from 'wislet-client/api';
import { SubmitButton } from '../../components/ActionForm';
import { QueryBoundary } from '../../components/QueryBoundary';
import { CodeInput } from './credentialInputs';
import { SignInCard } from './SignInCard';

export function SecondFactorSetup(): ReactElement {
  const logout = useLogout();
  const secretQuery = useQuery({
    queryKey: ['second-factor-secret'],
    queryFn: async () => (await generateSecondFactorSecret()).data,
    // A refetch would replace the secret that the operator has scanned.
    staleTime: 'static',
  });

  return (
    <QueryBoundary query={secretQuery}>
      {({ secret, uri }) => (
        <SignInCard
          title="Set up two-step sign-in"
          initialValues={{ code: '' }}
          onSubmit={({ code }) =>
            enableSecondFactor({ body: { secret, code } }).then(() => 'Two-step sign-in is on.')
          }
        >
          <Typography color="textSecondary">
            The console holds every shopper&apos;s address and phone, so a password is not enough. Scan this
            with an authenticator app on your phone, or type the key into it.
          </Typography>
          <Stack spacing={1} sx={{ alignItems: 'center' }}>
            <QRCodeSVG value={uri} size={184} title="QR code of the key" />
            <Typography component="code" variant="body2" align="center" sx={{ fontFamily: 'monospace' }}>
              {secret.match(/.{4}/g)?.join(' ')}
            </Typography>
          </Stack>
          <CodeInput source="code" />
          <SubmitButton label="Turn it on" />
          <Button onClick={() => void logout()}>Sign out</Button>
        </SignInCard>
      )}
    </QueryBoundary>
  );
}
