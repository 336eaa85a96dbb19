import { Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import logoUrl from '../assets/logo.svg';

export function Brand(): ReactElement {
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center', flex: 1 }}>
      <img src={logoUrl} alt="" width={32} height={32} />
      <Typography variant="h6" component="span" color="primary">
        Wislet
      </Typography>
      <Typography color="textSecondary">Console</Typography>
    </Stack>
  );
}
