import { Box } from '@mui/material';
import type { PropsWithChildren, ReactElement } from 'react';

interface ColumnsProps extends PropsWithChildren {
  /** Each column's share of the width. The columns stack on a narrow screen. */
  weights?: number[];
}

export function Columns({ weights = [1, 1], children }: ColumnsProps): ReactElement {
  const gridTemplateColumns = {
    xs: 'minmax(0, 1fr)',
    md: weights.map((weight) => `minmax(0, ${weight}fr)`).join(' '),
  };
  return <Box sx={{ display: 'grid', gap: 2, alignItems: 'start', gridTemplateColumns }}>{children}</Box>;
}
