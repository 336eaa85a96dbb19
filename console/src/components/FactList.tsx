import { Box, Typography } from '@mui/material';
import { Fragment, type ReactElement, type ReactNode } from 'react';

interface FactListProps {
  /** Values by label. An empty or null value is left out. */
  facts: Record<string, ReactNode>;
  align?: 'left' | 'right';
}

export function FactList({ facts, align = 'left' }: FactListProps): ReactElement {
  return (
    <Box component="dl" sx={{ display: 'grid', gridTemplateColumns: 'auto 1fr', gap: '8px 24px', margin: 0 }}>
      {Object.entries(facts)
        .filter(([, value]) => value !== '' && value !== null)
        .map(([label, value]) => (
          <Fragment key={label}>
            <Typography component="dt" color="textSecondary">
              {label}
            </Typography>
            <Typography component="dd" align={align} sx={{ overflowWrap: 'anywhere' }}>
              <bdi>{value}</bdi>
            </Typography>
          </Fragment>
        ))}
    </Box>
  );
}
