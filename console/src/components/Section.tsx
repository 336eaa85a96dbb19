import { Card, Stack, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

interface SectionProps extends PropsWithChildren {
  title: string;
  hint?: string;
  action?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Card component="section" sx={{ padding: 2.5 }}>
      <Stack spacing={2}>
        <Stack direction="row" spacing={2} sx={{ justifyContent: 'space-between', alignItems: 'center' }}>
          <div>
            <Typography variant="h2">
              <bdi>{title}</bdi>
            </Typography>
            {hint && (
              <Typography variant="body2" color="textSecondary">
                {hint}
              </Typography>
            )}
          </div>
          {action}
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}
