import { ArrowBack } from '@mui/icons-material';
import { IconButton, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { LinkBase, useResourceContext } from 'react-admin';
import type { StatusAppearance } from '../domain/statuses';
import { StatusChip } from './StatusChip';

interface PageProps extends PropsWithChildren {
  title: string;
  subtitle?: ReactNode;
  status?: StatusAppearance;
  actions?: ReactNode;
  hasBackLink?: boolean;
}

export function Page({ title, subtitle, status, actions, hasBackLink, children }: PageProps): ReactElement {
  const resource = useResourceContext() ?? '';

  return (
    <Stack spacing={2.5} sx={{ width: '100%', maxWidth: 1400 }}>
      <title>{`${title} · Wislet`}</title>
      <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', flexWrap: 'wrap', minHeight: 44 }}>
        {hasBackLink && (
          <IconButton component={LinkBase} to={`/${resource}`} aria-label="Back to the list">
            <ArrowBack />
          </IconButton>
        )}
        <Stack sx={{ flex: '1 1 280px' }}>
          <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center' }}>
            <Typography variant="h1" dir="auto" sx={{ overflowWrap: 'anywhere' }}>
              {title}
            </Typography>
            {status && <StatusChip {...status} />}
          </Stack>
          {subtitle && <Typography color="textSecondary">{subtitle}</Typography>}
        </Stack>
        {actions}
      </Stack>
      {children}
    </Stack>
  );
}
