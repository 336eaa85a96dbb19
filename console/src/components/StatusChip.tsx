import { Chip } from '@mui/material';
import type { ReactElement } from 'react';
import type { StatusAppearance } from '../domain/statuses';

export function StatusChip({ label, tone }: StatusAppearance): ReactElement {
  return (
    <Chip
      component="span"
      size="small"
      label={label}
      sx={{ color: `${tone}.main`, backgroundColor: `${tone}.light`, fontWeight: 'bold' }}
    />
  );
}
