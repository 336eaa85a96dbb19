import { InfoOutlined } from '@mui/icons-material';
import { Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Tone } from '../domain/statuses';

interface NoticeProps extends PropsWithChildren {
  tone?: Tone;
  action?: ReactNode;
}

export function Notice({ tone = 'warning', action, children }: NoticeProps): ReactElement {
  return (
    <Stack
      role="status"
      direction="row"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        padding: '12px 16px',
        borderRadius: 1,
        color: `${tone}.main`,
        backgroundColor: `${tone}.light`,
      }}
    >
      <InfoOutlined fontSize="small" />
      <Typography sx={{ flex: 1, overflowWrap: 'anywhere' }}>{children}</Typography>
      {action}
    </Stack>
  );
}
