import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';

interface LinkButtonProps extends Pick<ButtonProps, 'variant'> {
  label: string;
  to: string;
}

export function LinkButton({ label, to, variant = 'contained' }: LinkButtonProps): ReactElement {
  return (
    <Button component={LinkBase} to={to} variant={variant}>
      {label}
    </Button>
  );
}
