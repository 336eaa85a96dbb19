import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';

interface CountTileProps {
  label: string;
  count: number;
  to?: string;
  isHighlighted?: boolean;
}

export function CountTile({ label, count, to, isHighlighted }: CountTileProps): ReactElement {
  const plainStyles = { color: count === 0 ? 'text.secondary' : 'text.primary' };
  const content = (
    <Box sx={{ padding: 2, height: '100%' }}>
      <Typography variant="h3" component="div">
        {formatNumber(count)}
      </Typography>
      <Typography variant="body2">{label}</Typography>
    </Box>
  );

  return (
    <Card
      sx={isHighlighted ? { backgroundColor: 'primary.main', color: 'primary.contrastText' } : plainStyles}
    >
      {to === undefined ? (
        content
      ) : (
        <CardActionArea component={LinkBase} to={to} sx={{ height: '100%' }}>
          {content}
        </CardActionArea>
      )}
    </Card>
  );
}

export function CountTileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fit, minmax(130px, 1fr))' }}>
      {children}
    </Box>
  );
}
