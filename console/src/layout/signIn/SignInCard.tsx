import { Box, Card, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ActionForm, type ActionFormProps } from '../../components/ActionForm';
import { Brand } from '../Brand';

/** A form that fills the window, for the steps before the console opens. */
export function SignInCard<Values extends FieldValues>({
  title,
  children,
  ...formProps
}: ActionFormProps<Values> & { title: string }): ReactElement {
  return (
    <Box component="main" sx={{ minHeight: '100vh', display: 'grid', placeItems: 'center', padding: 2 }}>
      <Card sx={{ width: '100%', maxWidth: 420, padding: 4 }}>
        <ActionForm {...formProps}>
          <Stack spacing={2.5}>
            <Brand />
            <Typography variant="h1">{title}</Typography>
            {children}
          </Stack>
        </ActionForm>
      </Card>
    </Box>
  );
}
