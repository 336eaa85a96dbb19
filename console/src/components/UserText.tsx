import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

/** Renders user-entered text, with the text direction resolved per paragraph. */
export function UserText({ text }: { text: string }): ReactElement {
  return (
    <Typography
      dir="auto"
      sx={{ whiteSpace: 'pre-wrap', unicodeBidi: 'plaintext', overflowWrap: 'anywhere' }}
    >
      {text}
    </Typography>
  );
}
