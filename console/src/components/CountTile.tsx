import { Box, Card, CardActionArea, Typography } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { formatNumber } from 'wislet-client/numbers';

interface FigureTileProps {
  label: string;
  figure: string;
  detail?: string;
  to?: string;
  isHighlighted?: boolean;
  isMuted?: boolean;
}

export function FigureTile({
  label,
  figure,
  detail,
  to,
  isHighlighted,
  isMuted,
}: FigureTileProps): ReactElement {
  const plainStyles = { color: isMuted ? 'text.secondary' : 'text.primary' };
  const content = (
    <Box sx={{ padding: 2, height: '100%' }}>
      <Typography variant="h3" component="div">
        {figure}
      </Typography>
      <Typography variant="body2">{label}</Typography>
      {detail && (
        <Typography variant="caption" color={isHighlighted ? 'inherit' : 'textSecondary'}>
          {detail}
        </Typography>
      )}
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

export function CountTile({
  count,
  ...props
}: Omit<FigureTileProps, 'figure'> & { count: number }): ReactElement {
  return <FigureTile {...props} figure={formatNumber(count)} isMuted={count === 0} />;
}

export function CountTileGrid({ children }: PropsWithChildren): ReactElement {
  return (
    <Box sx={{ display: 'grid', gap: 1.5, gridTemplateColumns: 'repeat(auto-fit, minmax(120px, 1fr))' }}>
      {children}
    </Box>
  );
}
