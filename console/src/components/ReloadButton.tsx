import { Button } from '@mui/material';
import type { ReactElement } from 'react';

export function ReloadButton(): ReactElement {
  return (
    <Button color="inherit" onClick={() => window.location.reload()}>
      Reload
    </Button>
  );
}
