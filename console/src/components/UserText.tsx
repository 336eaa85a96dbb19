import { Typography } from '@mui/material';
import type { ReactElement } from 'react';

/** Paragraphs that a person wrote. Each takes the direction of its own language. */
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
