import { Box, Stack } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import { SubmitButton, type SubmitButtonProps } from '../ActionForm';

const BAR_STYLES = {
  position: 'sticky',
  bottom: 0,
  zIndex: 2,
  alignItems: 'center',
  paddingBlock: 1.5,
  backgroundColor: 'background.default',
};

/** Keeps a page's submit button in view while the form scrolls. */
export function SubmitBar({ notice, ...props }: SubmitButtonProps & { notice?: ReactNode }): ReactElement {
  return (
    <Stack direction="row" spacing={2} sx={BAR_STYLES}>
      <Box sx={{ flex: 1 }}>{notice}</Box>
      <SubmitButton {...props} />
    </Stack>
  );
}
