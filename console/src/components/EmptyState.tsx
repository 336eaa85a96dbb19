import { InboxOutlined } from '@mui/icons-material';
import { Avatar, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

export function EmptyState({ message, action }: { message: string; action?: ReactNode }): ReactElement {
  return (
    <Stack spacing={1.5} sx={{ alignItems: 'center', padding: 6 }}>
      <Avatar sx={{ width: 56, height: 56, color: 'primary.main', backgroundColor: 'primary.light' }}>
        <InboxOutlined />
      </Avatar>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
      {action}
    </Stack>
  );
}
